import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CERTIFICATE_LENGTH, MAX_LOT_LENGTH, type DraftLine } from '../../domain/deliveryDraft';
import type { CalendarDate } from '../../domain/types';
import { Button, ChipGroup, DateField, Sheet, TextField } from '../ui';
import { useSizeOptions } from './useSizeOptions';

interface DraftLineSheetProps {
  line: DraftLine;
  /** The date of the delivery. */
  date: CalendarDate;
  /** Called on every edit, so that dismissing the sheet loses nothing. */
  onChange: (changes: Partial<DraftLine>) => void;
  onRemove?: () => void;
  onClose: () => void;
  /** Controls above the size. */
  leadingFields?: ReactNode;
  /** Further fields of the same line. */
  children?: ReactNode;
}

/** Edits the size, lot, product expiry and certificate of one line. */
export function DraftLineSheet({
  line,
  date,
  onChange,
  onRemove,
  onClose,
  leadingFields,
  children,
}: DraftLineSheetProps) {
  const { t } = useTranslation(['deliveries', 'common']);
  const sizeOptions = useSizeOptions(line);

  return (
    <Sheet
      visible
      title={line.itemName}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common:actions.done')} onPress={onClose} />
          {onRemove && (
            <Button
              variant="dangerText"
              size="medium"
              label={t('details.remove')}
              onPress={onRemove}
            />
          )}
        </>
      }
    >
      {leadingFields}
      {sizeOptions.length > 0 && (
        <ChipGroup
          label={t('details.size')}
          options={sizeOptions}
          value={line.size}
          onChange={size => onChange({ size })}
        />
      )}
      <TextField
        optional
        label={t('details.lot')}
        value={line.lot}
        onChangeText={lot => onChange({ lot })}
        maxLength={MAX_LOT_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DateField
        optional
        clearable
        label={t('details.productExpiry')}
        value={line.productExpiry}
        minimumDate={date}
        onChange={productExpiry => onChange({ productExpiry })}
      />
      <TextField
        optional
        label={t('details.certificate')}
        hint={t('details.certificateHint')}
        value={line.certificateNo}
        onChangeText={certificateNo => onChange({ certificateNo })}
        maxLength={MAX_CERTIFICATE_LENGTH}
        autoCorrect={false}
        enterKeyHint="done"
      />
      {children}
    </Sheet>
  );
}

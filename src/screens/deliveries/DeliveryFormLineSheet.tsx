import { useTranslation } from 'react-i18next';

import { DraftLineSheet } from '../../components/deliveries/DraftLineSheet';
import { ClosingFields } from '../../components/returns/ClosingFields';
import { Button, ChipGroup } from '../../components/ui';
import { switchLineItem, type DraftLine } from '../../domain/deliveryDraft';
import { listInterchangeableItems } from '../../domain/deliverySuggestions';
import type { CalendarDate, PpeFile } from '../../domain/types';
import { selectEmployeeKit, selectPpeItemsById, useAppSelector } from '../../store';

interface DeliveryFormLineSheetProps {
  file: PpeFile;
  line: DraftLine;
  date: CalendarDate;
  closingQuantityError?: string;
  onChange: (changes: Partial<DraftLine>) => void;
  /** Offers "Already has it" for a line that replaces nothing. */
  onPriorRecordPress?: () => void;
  onRemove: () => void;
  onClose: () => void;
}

/** The details of a line, with the kit's alternatives and the fields of the line it replaces. */
export function DeliveryFormLineSheet(props: DeliveryFormLineSheetProps) {
  const { file, closingQuantityError, onPriorRecordPress, ...sheetProps } = props;
  const { line, onChange } = sheetProps;
  const { t } = useTranslation('deliveries');
  const kit = useAppSelector(state => selectEmployeeKit(state, file.employee.id));
  const items = listInterchangeableItems(line.ppeItemId, kit, useAppSelector(selectPpeItemsById));
  const otherItems = items.filter(({ id }) => id !== line.ppeItemId);

  function switchItem(ppeItemId: string) {
    const item = otherItems.find(({ id }) => id === ppeItemId);
    if (item) {
      onChange(switchLineItem(line, item, file));
    }
  }

  return (
    <DraftLineSheet
      {...sheetProps}
      leadingFields={
        <>
          {onPriorRecordPress && line.closing === null && (
            <Button
              variant="secondary"
              size="medium"
              icon="history"
              label={t('priorRecord.action')}
              onPress={onPriorRecordPress}
            />
          )}
          {otherItems.length > 0 && (
            <ChipGroup
              label={t('suggestion.alternatives')}
              options={items.map(({ id, name }) => ({ value: id, label: name }))}
              value={line.ppeItemId}
              onChange={switchItem}
            />
          )}
        </>
      }
    >
      {line.closing && (
        <ClosingFields
          kind="replacement"
          closing={line.closing}
          isOneOfSeveral={false}
          quantityError={closingQuantityError}
          onChange={closing => onChange({ closing })}
        />
      )}
    </DraftLineSheet>
  );
}

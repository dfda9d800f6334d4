import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DraftLineRow, type DraftLineRowProps } from '../../components/deliveries/DraftLineRow';
import { useSizeOptions } from '../../components/deliveries/useSizeOptions';
import { Checkbox, ChipGroup } from '../../components/ui';
import { getCalendarDate } from '../../domain/dates';
import { findReplaceableLine, type DraftLine } from '../../domain/deliveryDraft';
import { createLineClosing } from '../../domain/lineClosing';
import type { PpeFile } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDueContext, useAppSelector } from '../../store';
import { spacing } from '../../styles';

interface DeliveryFormLineProps extends Omit<
  DraftLineRowProps,
  'employeeId' | 'hasSizeChoice' | 'onQuantityChange' | 'children'
> {
  file: PpeFile;
  /** Shows the sizes under the row when the employee has no last size of the item. */
  isSuggested: boolean;
  canReplace: boolean;
  onChange: (changes: Partial<DraftLine>) => void;
}

/** A line of the form, with the offer to replace the same item that the employee already has. */
export function DeliveryFormLine(props: DeliveryFormLineProps) {
  const { file, isSuggested, canReplace, onChange, ...rowProps } = props;
  const { t } = useTranslation('deliveries');
  const { formatShortDate } = useFormatters();
  const dueContext = useAppSelector(selectDueContext);
  const { today, timeZone } = dueContext;
  const { line, date } = rowProps;
  const lineInUse =
    canReplace && (line.closing?.line ?? findReplaceableLine(file, line.ppeItemId, date, timeZone));
  const sizeOptions = useSizeOptions(line);
  const hasSizeChoice =
    isSuggested && sizeOptions.length > 0 && !(line.ppeItemId in file.lastSizes);

  return (
    <DraftLineRow
      {...rowProps}
      employeeId={file.employee.id}
      hasSizeChoice={hasSizeChoice}
      onQuantityChange={quantity => onChange({ quantity })}
    >
      {(hasSizeChoice || lineInUse) && (
        <>
          {hasSizeChoice && (
            <View style={styles.sizes}>
              <ChipGroup
                accessibilityLabel={t('suggestion.sizeOf', { item: line.itemName })}
                layout="scroll"
                options={sizeOptions}
                value={line.size}
                onChange={size => onChange({ size })}
              />
            </View>
          )}
          {lineInUse && (
            <Checkbox
              label={t('line.replaces', {
                date: formatShortDate(getCalendarDate(lineInUse.deliveredAt, timeZone), today),
              })}
              checked={line.closing !== null}
              onChange={isChecked =>
                onChange({
                  closing: isChecked
                    ? createLineClosing(lineInUse, file.employee.status, dueContext)
                    : null,
                })
              }
            />
          )}
        </>
      )}
    </DraftLineRow>
  );
}

const styles = StyleSheet.create({ sizes: { paddingVertical: spacing.xs } });

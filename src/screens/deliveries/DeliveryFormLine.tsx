import { useTranslation } from 'react-i18next';

import { DraftLineRow, type DraftLineRowProps } from '../../components/deliveries/DraftLineRow';
import { Checkbox } from '../../components/ui';
import { getCalendarDate } from '../../domain/dates';
import { findReplaceableLine, type DraftLine } from '../../domain/deliveryDraft';
import { createLineClosing } from '../../domain/lineClosing';
import type { PpeFile } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDueContext, useAppSelector } from '../../store';

interface DeliveryFormLineProps extends Omit<DraftLineRowProps, 'onQuantityChange' | 'children'> {
  file: PpeFile;
  onChange: (changes: Partial<DraftLine>) => void;
}

/** A line of the form, with the offer to replace the same item that the employee already has. */
export function DeliveryFormLine({ file, onChange, ...rowProps }: DeliveryFormLineProps) {
  const { t } = useTranslation('deliveries');
  const { formatShortDate } = useFormatters();
  const dueContext = useAppSelector(selectDueContext);
  const { today, timeZone } = dueContext;
  const { line, date } = rowProps;
  const lineInUse = line.closing?.line ?? findReplaceableLine(file, line.ppeItemId, date, timeZone);

  return (
    <DraftLineRow {...rowProps} onQuantityChange={quantity => onChange({ quantity })}>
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
    </DraftLineRow>
  );
}

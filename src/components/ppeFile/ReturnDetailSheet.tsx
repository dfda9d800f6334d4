import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnsentState } from '../../domain/history';
import type { PpeReturn } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { CardGroup, DetailRow, Sheet } from '../ui';
import { RecordBanner } from './RecordBanner';

interface ReturnDetailSheetProps {
  ppeReturn: PpeReturn;
  unsentState?: UnsentState;
  timeZone: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** The record of a return. It is open while it is mounted. */
export function ReturnDetailSheet({
  ppeReturn,
  unsentState,
  timeZone,
  ...sheetProps
}: ReturnDetailSheetProps) {
  const { t } = useTranslation(['ppeFile', 'domain']);
  const { formatNumber, formatTimestamp } = useFormatters();
  const { itemName, quantity, reason, condition, returnedAt, recordedAt, recordedBy } = ppeReturn;
  return (
    <Sheet visible title={t('history.returned', { item: itemName })} {...sheetProps}>
      <RecordBanner voiding={ppeReturn.voiding} unsentState={unsentState} timeZone={timeZone} />
      <CardGroup>
        <DetailRow label={t('field.quantity')} value={formatNumber(quantity)} />
        <DetailRow label={t('field.reason')} value={t(`domain:returnReason.${reason}`)} />
        {condition && (
          <DetailRow label={t('field.condition')} value={t(`domain:condition.${condition}`)} />
        )}
        <DetailRow label={t('field.returnedAt')} value={formatTimestamp(returnedAt, timeZone)} />
        <DetailRow label={t('field.recordedBy')} value={recordedBy.name} />
        <DetailRow label={t('field.recordedAt')} value={formatTimestamp(recordedAt, timeZone)} />
      </CardGroup>
    </Sheet>
  );
}

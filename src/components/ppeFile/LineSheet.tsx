import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLineDueState, type DueContext } from '../../domain/dueState';
import type { LineInUse } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { DUE_TONES } from '../ppe/dueTones';
import { Button, CardGroup, DetailRow, Sheet } from '../ui';

interface LineSheetProps {
  line: LineInUse;
  dueContext: DueContext;
  /** Buttons above "View delivery". */
  actions?: ReactNode;
  onOpenDelivery: () => void;
  onClose: () => void;
}

/** The details of a line in use. It is open while it is mounted. */
export function LineSheet({ line, dueContext, actions, onOpenDelivery, onClose }: LineSheetProps) {
  const { t } = useTranslation('ppeFile');
  const { formatDate, formatInlineDuePhrase, formatNumber, formatTimestampDate } = useFormatters();
  const dueState = getLineDueState(line, dueContext);
  return (
    <Sheet
      visible
      title={line.itemName}
      onClose={onClose}
      footer={
        <>
          {actions}
          <Button
            variant="text"
            size="medium"
            icon="file-document-outline"
            label={t('line.openDelivery')}
            onPress={onOpenDelivery}
          />
        </>
      }
    >
      <CardGroup>
        <DetailRow label={t('field.quantity')} value={formatNumber(line.remainingQuantity)} />
        {line.size ? <DetailRow label={t('field.size')} value={line.size} /> : null}
        {line.lot ? <DetailRow label={t('field.lot')} value={line.lot} /> : null}
        {line.certificateNo ? (
          <DetailRow label={t('field.certificate')} value={line.certificateNo} />
        ) : null}
        <DetailRow
          label={t('field.deliveredAt')}
          value={formatTimestampDate(line.deliveredAt, dueContext.timeZone)}
        />
        {dueState.status !== 'none' && (
          <DetailRow
            label={t('field.dueDate')}
            value={joinDetails(
              formatDate(dueState.dueDate),
              formatInlineDuePhrase(dueState.daysLeft),
            )}
            valueColor={DUE_TONES[dueState.status]}
          />
        )}
      </CardGroup>
    </Sheet>
  );
}

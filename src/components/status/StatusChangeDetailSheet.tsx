import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusChange } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner, CardGroup, DetailRow, Sheet } from '../ui';

interface StatusChangeDetailSheetProps {
  change: StatusChange;
  timeZone: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** The record of a status change. It is open while it is mounted. */
export function StatusChangeDetailSheet({
  change,
  timeZone,
  ...sheetProps
}: StatusChangeDetailSheetProps) {
  const { t } = useTranslation(['ppeFile', 'status', 'domain']);
  const { formatDate, formatTimestamp } = useFormatters();
  const { state, voiding } = change;
  const title = t('history.transition', {
    from: t(`domain:employeeStatus.${change.from}`),
    to: t(`domain:employeeStatus.${change.to}`),
  });
  const voidingMessage = voiding
    ? t('void.summary', {
        name: voiding.by.name,
        time: formatTimestamp(voiding.at, timeZone),
        reason: voiding.reason,
      })
    : t('status:detail.cancelledAutomatically');

  return (
    <Sheet visible title={title} {...sheetProps}>
      {state === 'scheduled' && <Banner icon="calendar-clock" title={t('mark.scheduled')} />}
      {(state === 'cancelled' || state === 'voided') && (
        <Banner tone="neutral" icon="cancel" title={t(`mark.${state}`)} message={voidingMessage} />
      )}
      <CardGroup>
        <DetailRow
          label={t('status:form.effectiveDate')}
          value={formatDate(change.effectiveDate)}
        />
        <DetailRow label={t('field.reason')} value={change.reason} />
        <DetailRow label={t('field.recordedBy')} value={change.recordedBy.name} />
        <DetailRow label={t('field.recordedAt')} value={formatTimestamp(change.at, timeZone)} />
      </CardGroup>
    </Sheet>
  );
}

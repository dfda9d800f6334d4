import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '../../domain/history';
import { Badge } from '../ui';

type RecordBadgeProps = Pick<HistoryEntry, 'delivery' | 'ppeReturn' | 'unsentState'>;

/** The state of a delivery or return. Renders nothing for a stored return that is not voided. */
export function RecordBadge({ delivery, ppeReturn, unsentState }: RecordBadgeProps) {
  const { t } = useTranslation(['ppeFile', 'domain']);
  if (unsentState?.status === 'failed') {
    return <Badge tone="danger" icon="alert-circle-outline" label={t('mark.failed')} />;
  }
  if (unsentState) {
    return <Badge icon="cloud-upload-outline" label={t('mark.queued')} />;
  }
  if ((delivery ?? ppeReturn)?.voiding) {
    return <Badge icon="cancel" label={t('mark.voided')} />;
  }
  switch (delivery?.confirmState) {
    case 'pending':
      return <Badge icon="clock-outline" label={t('domain:confirmState.pending')} />;
    case 'disputed':
      return <Badge tone="warning" label={t('domain:confirmState.disputed')} />;
    case 'confirmed':
      return delivery.confirmChannel === 'account' ? (
        <Badge tone="success" icon="check" label={t('domain:confirmState.confirmed')} />
      ) : (
        <Badge tone="success" icon="draw" label={t('mark.signed')} />
      );
    case 'not_required':
      return <Badge icon="history" label={t('domain:confirmState.not_required')} />;
    case undefined:
      return null;
  }
}

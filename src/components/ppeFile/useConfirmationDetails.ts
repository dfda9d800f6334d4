import { useTranslation } from 'react-i18next';

import type { Delivery } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that lists a delivery's edits, dispute and confirmation, oldest first. */
export function useConfirmationDetails(timeZone: string) {
  const { t } = useTranslation('confirmation');
  const { formatTimestamp } = useFormatters();
  const formatTime = (timestamp: string) => formatTimestamp(timestamp, timeZone);

  return (delivery: Delivery): (string | null)[] => {
    const { confirmChannel, confirmedAt, disputeNote, disputedAt, linkIssuedBy } = delivery;
    return [
      ...delivery.previousRevisions.flatMap(revision => [
        revision.disputeNote && t('revisions.previousNote', { note: revision.disputeNote }),
        t('revisions.editedBy', {
          name: revision.revisedBy.name,
          time: formatTime(revision.revisedAt),
        }),
      ]),
      disputeNote && t('dispute.quote', { note: disputeNote }),
      disputedAt && t('revisions.reportedAt', { time: formatTime(disputedAt) }),
      // The badge and the date already describe a delivery that was signed when it was recorded.
      delivery.confirmMethod === 'online' && confirmChannel && confirmedAt
        ? t(`record.channel.${confirmChannel}`, { time: formatTime(confirmedAt) })
        : null,
      linkIssuedBy && t('record.linkIssuedBy', { name: linkIssuedBy.name }),
      delivery.isBeforeTermination ? t('record.beforeTermination') : null,
    ];
  };
}

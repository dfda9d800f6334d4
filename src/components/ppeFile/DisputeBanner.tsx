import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../ui';

interface DisputeBannerProps {
  disputeNote: string | null;
  disputedAt?: string | null;
  timeZone: string;
}

/** The problem that the employee reported. Renders nothing when there is none. */
export function DisputeBanner({ disputeNote, disputedAt, timeZone }: DisputeBannerProps) {
  const { t } = useTranslation('confirmation');
  const { formatTimestamp } = useFormatters();
  if (disputeNote === null) {
    return null;
  }
  const summary = disputedAt
    ? t('revisions.reportedAt', { time: formatTimestamp(disputedAt, timeZone) })
    : t('dispute.title');
  return (
    <Banner
      tone="warning"
      icon="message-alert-outline"
      message={`${t('dispute.quote', { note: disputeNote })}\n${summary}`}
    />
  );
}

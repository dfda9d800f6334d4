import { useTranslation } from 'react-i18next';

import type { UnsentState } from '../../domain/history';
import type { Voiding } from '../../domain/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../ui';
import { getFailureMessage } from './recordTexts';

interface RecordBannerProps {
  voiding: Voiding | null;
  unsentState?: UnsentState;
  timeZone: string;
}

/** Explains why a record is queued, failed or voided. Renders nothing for any other record. */
export function RecordBanner({ voiding, unsentState, timeZone }: RecordBannerProps) {
  const { t } = useTranslation('ppeFile');
  const { formatTimestamp } = useFormatters();
  if (unsentState?.status === 'failed') {
    const message = getFailureMessage(t, unsentState.failure);
    return <Banner tone="danger" icon="alert-circle-outline" message={message} />;
  }
  if (unsentState) {
    return <Banner icon="cloud-upload-outline" message={t('queue.pending')} />;
  }
  if (voiding === null) {
    return null;
  }
  const message = t('void.summary', {
    name: voiding.by.name,
    time: formatTimestamp(voiding.at, timeZone),
    reason: voiding.reason,
  });
  return <Banner tone="neutral" icon="cancel" title={t('mark.voided')} message={message} />;
}

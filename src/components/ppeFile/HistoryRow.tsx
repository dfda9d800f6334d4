import { useTranslation } from 'react-i18next';

import type { HistoryEntry } from '../../domain/history';
import { Text, TimelineEntry } from '../ui';
import { RecordBadge } from './RecordBadge';
import { getFailureMessage } from './recordTexts';
import { useHistoryRowContent } from './useHistoryRowContent';

interface HistoryRowProps {
  entry: HistoryEntry;
  timeZone: string;
  isLast: boolean;
  onPress?: () => void;
}

export function HistoryRow({ entry, timeZone, isLast, onPress }: HistoryRowProps) {
  const { t } = useTranslation('ppeFile');
  const { t: translateStatus } = useTranslation('status');
  const content = useHistoryRowContent(entry, timeZone);
  if (content === undefined) {
    return null;
  }
  const { icon, tone, title, badge, voiding, details = [] } = content;
  const { delivery, ppeReturn, unsentState } = entry;
  const voidingText =
    voiding &&
    (entry.statusChange?.state === 'cancelled'
      ? translateStatus('cancelReason', { reason: voiding.reason })
      : t('history.voidReason', { reason: voiding.reason }));
  return (
    <TimelineEntry
      testID="history-entry"
      icon={icon}
      tone={voiding ? 'neutral' : tone}
      title={title}
      details={[...details, voidingText]}
      badge={badge || <RecordBadge {...{ delivery, ppeReturn, unsentState }} />}
      isStruckThrough={Boolean(voiding)}
      isLast={isLast}
      onPress={onPress}
    >
      {unsentState?.status === 'failed' && (
        <Text variant="label" color="danger">
          {getFailureMessage(t, unsentState.failure)}
        </Text>
      )}
    </TimelineEntry>
  );
}

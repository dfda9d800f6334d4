import { useTranslation } from 'react-i18next';

import { getUnsentState } from '../../domain/history';
import type { QueueEntry } from '../../domain/queueEntry';
import { joinDetails } from '../../utils/joinDetails';
import { RecordBadge } from '../ppeFile/RecordBadge';
import { IconTile, ListRow } from '../ui';
import { getDisplayedKind, getEntryDetails, getEntryTitle } from './entryTexts';
import { useRecentTimeFormatter } from './useRecentTimeFormatter';

const ICONS = {
  delivery: 'package-variant-closed-check',
  replacement: 'swap-horizontal',
  return: 'keyboard-return',
  signature: 'draw',
  employee: 'account-plus-outline',
} as const;

interface QueueEntryRowProps {
  entry: QueueEntry;
  /** Set for an entry outside the active company. */
  companyName?: string;
}

export function QueueEntryRow({ entry, companyName }: QueueEntryRowProps) {
  const { t } = useTranslation('sync');
  const formatRecentTime = useRecentTimeFormatter();
  const tone = entry.state.status === 'failed' ? 'danger' : 'primary';
  return (
    <ListRow
      testID="queue-entry"
      leading={<IconTile icon={ICONS[getDisplayedKind(entry)]} tone={tone} />}
      title={getEntryTitle(t, entry)}
      subtitle={joinDetails(
        companyName,
        ...getEntryDetails(t, entry),
        formatRecentTime(entry.recordedAt),
      )}
      badge={<RecordBadge unsentState={getUnsentState(entry)} />}
    />
  );
}

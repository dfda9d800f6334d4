import { useTranslation } from 'react-i18next';

import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Avatar,
  Badge,
  Button,
  CardGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  SummaryCard,
} from '../../components/ui';
import type { BatchEntry } from '../../domain/batchDelivery';
import { selectQueueEntry, useAppSelector } from '../../store';
import { EntryWarnings } from './EntryWarnings';
import type { BatchEntries } from './useBatchEntries';

interface BatchSummaryProps {
  batch: BatchEntries;
  onResume: () => void;
  onEdit: () => void;
  onClose: () => void;
}

function EntryRow({ entry }: { entry: BatchEntry }) {
  const { t } = useTranslation('batchDelivery');
  const status = useAppSelector(state => selectQueueEntry(state, entry.deliveryId)?.state.status);
  return (
    <ListRow
      title={entry.employeeName}
      subtitle={t('summary.itemCount', { count: entry.lines.length })}
      leading={<Avatar name={entry.employeeName} />}
      badge={
        (status === 'failed' && <Badge tone="danger" label={t('summary.failed')} />) ||
        (status === 'pending' && <Badge icon="cloud-upload-outline" label={t('summary.queued')} />)
      }
    />
  );
}

export function BatchSummary({ batch, onResume, onEdit, onClose }: BatchSummaryProps) {
  const { t } = useTranslation(['batchDelivery', 'common']);
  const { signedEntries, signableEntries: skippedEntries, unsignedEntries } = batch;
  const excludedEntries = unsignedEntries.filter(entry => !skippedEntries.includes(entry));
  const signedCount = signedEntries.length;
  const total = signedCount + skippedEntries.length;
  const hasSkipped = skippedEntries.length > 0;
  const renderRow = (entry: BatchEntry) => <EntryRow key={entry.deliveryId} entry={entry} />;

  return (
    <Screen
      header={<ScreenHeader title={t('title')} backVariant="close" onBack={onClose} />}
      banner={<SyncBanner />}
      footer={
        <>
          {hasSkipped && <Button label={t('summary.resume')} onPress={onResume} />}
          <Button
            variant={hasSkipped ? 'text' : 'primary'}
            size={hasSkipped ? 'medium' : 'large'}
            label={t('common:actions.done')}
            onPress={onClose}
          />
        </>
      }
    >
      <SummaryCard
        progress={signedCount / Math.max(total, 1)}
        title={t('summary.title', { signedCount, total })}
        subtitle={t('summary.skippedCount', { count: skippedEntries.length })}
      />
      {hasSkipped && (
        <>
          <SectionHeader
            title={t('summary.skipped')}
            action={{ label: t('summary.edit'), onPress: onEdit }}
          />
          <CardGroup testID="skipped-entries">{skippedEntries.map(renderRow)}</CardGroup>
        </>
      )}
      {excludedEntries.length > 0 && (
        <>
          <SectionHeader title={t('summary.leftOut')} />
          <CardGroup testID="excluded-entries">
            {excludedEntries.map(entry => (
              <ListRow
                key={entry.deliveryId}
                title={entry.employeeName}
                leading={<Avatar name={entry.employeeName} />}
              >
                <EntryWarnings entry={entry} />
              </ListRow>
            ))}
          </CardGroup>
        </>
      )}
      {signedCount > 0 && (
        <>
          <SectionHeader title={t('summary.signed')} />
          <CardGroup testID="signed-entries">{signedEntries.map(renderRow)}</CardGroup>
        </>
      )}
    </Screen>
  );
}

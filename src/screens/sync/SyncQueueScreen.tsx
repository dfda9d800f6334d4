import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueueEntryRow } from '../../components/sync/QueueEntryRow';
import { useFailedEntryActions } from '../../components/sync/useFailedEntryActions';
import { useStaleDataNotice } from '../../components/sync/useStaleDataNotice';
import { Banner, CardList, EmptyState, Screen, ScreenHeader, Text } from '../../components/ui';
import type { QueueEntry } from '../../domain/queueEntry';
import { useCompanies } from '../../hooks/useCompanies';
import { useRefresh } from '../../hooks/useRefresh';
import {
  selectActiveScope,
  selectFailedQueueEntries,
  selectIsOffline,
  selectUnsentQueueEntries,
  useAppSelector,
} from '../../store';
import { FailedEntryDetails } from './FailedEntryDetails';

const getEntryId = (entry: QueueEntry) => entry.id;

export function SyncQueueScreen() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { onRefresh } = useRefresh();
  const { handlers, sheet } = useFailedEntryActions();
  const staleDataNotice = useStaleDataNotice();
  const companies = useCompanies().items;
  const activeCompanyId = useAppSelector(selectActiveScope)?.companyId;
  const isOffline = useAppSelector(selectIsOffline);
  const failedEntries = useAppSelector(selectFailedQueueEntries);
  const pendingEntries = useAppSelector(selectUnsentQueueEntries).filter(
    entry => entry.state.status === 'pending',
  );

  function getOtherCompanyName({ companyId }: QueueEntry) {
    return companyId === activeCompanyId
      ? undefined
      : (companies.find(({ id }) => id === companyId)?.name ?? t('queue.otherCompany'));
  }

  const renderEntry = (entry: QueueEntry) => (
    <>
      <QueueEntryRow entry={entry} companyName={getOtherCompanyName(entry)} />
      <FailedEntryDetails entry={entry} handlers={handlers} />
    </>
  );

  return (
    <Screen
      testID="sync-queue"
      scrollable={false}
      header={<ScreenHeader title={t('queue.title')} onBack={navigation.goBack} />}
      banner={staleDataNotice && <Banner {...staleDataNotice} />}
    >
      <CardList
        sections={[
          // Each failed entry is a card of its own, under one heading.
          ...failedEntries.map((entry, index) => ({
            key: entry.id,
            title: index === 0 ? t('queue.failedSection') : undefined,
            items: [entry],
          })),
          {
            key: 'queued',
            title: t('queue.queuedSection'),
            detail: t('queue.queuedOrder'),
            items: pendingEntries,
          },
        ]}
        getItemKey={getEntryId}
        renderItem={renderEntry}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            satelliteIcons={['package-variant-closed-check', 'draw']}
            tone="success"
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
        footer={
          pendingEntries.length > 0 && (
            <Text variant="secondary" color="textSecondary" align="center">
              {t(isOffline ? 'queue.offlineNote' : 'queue.onlineNote')}
            </Text>
          )
        }
        onRefresh={onRefresh}
      />
      {sheet}
    </Screen>
  );
}

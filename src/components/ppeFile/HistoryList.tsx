import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '../../domain/history';
import type { PagedList } from '../../hooks/usePagedList';
import { isOfflineError } from '../../store/api';
import { sizes, spacing } from '../../styles';
import { Banner, CardGroup, IconTile, ListRow, Skeleton } from '../ui';
import { useRefreshControl, type RefreshHandler } from '../ui/useRefreshControl';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  history: PagedList<HistoryEntry>;
  timeZone: string;
  /** Scrolls with the list, above the first entry. */
  header?: ReactElement;
  /** Not called for a unit or job title change, which has no detail. */
  onEntryPress: (entry: HistoryEntry) => void;
  onRefresh: RefreshHandler;
}

/** The paged timeline with its loading, empty and error states, for a non-scrollable Screen. */
export function HistoryList({
  history,
  timeZone,
  header,
  onEntryPress,
  onRefresh,
}: HistoryListProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      testID="history"
      data={history.items}
      keyExtractor={entry => entry.id}
      getItemType={entry => entry.kind}
      renderItem={({ item: entry, index }) => (
        <HistoryRow
          entry={entry}
          timeZone={timeZone}
          isLast={index === history.items.length - 1 && !history.hasMore}
          onPress={entry.assignmentChange ? undefined : () => onEntryPress(entry)}
        />
      )}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={<HistoryFooter history={history} />}
      refreshControl={refreshControl}
      onEndReached={history.loadMore}
      // Anchoring to a visible row would scroll the header away when an entry is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function HistoryFooter({ history }: Pick<HistoryListProps, 'history'>) {
  const { t } = useTranslation(['ppeFile', 'common']);
  if (history.error !== undefined) {
    const isOffline = isOfflineError(history.error);
    return (
      <Banner
        tone={isOffline ? 'neutral' : 'danger'}
        icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
        message={t(isOffline ? 'history.offline' : 'history.error')}
        action={{
          label: t('common:actions.retry'),
          onPress: history.hasMore ? history.loadMore : history.retry,
        }}
      />
    );
  }
  if (history.isLoading || history.hasMore) {
    return <HistorySkeleton rowCount={history.isLoading ? 3 : 1} />;
  }
  return history.items.length > 0 ? null : (
    <CardGroup>
      <ListRow
        leading={<IconTile icon="history" tone="neutral" />}
        title={t('history.emptyTitle')}
        subtitle={t('history.emptyMessage')}
      />
    </CardGroup>
  );
}

function HistorySkeleton({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-busy aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width={sizes.timelineMarker} height={sizes.timelineMarker} shape="full" />
          <View style={styles.skeletonLines}>
            <Skeleton width="55%" />
            <Skeleton width="75%" />
            <Skeleton width="40%" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  skeletonRow: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xl },
  skeletonLines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
});

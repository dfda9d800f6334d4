import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, CardList, ListSkeleton, type CardListSection } from '../../components/ui';
import type { PagedList } from '../../hooks/usePagedList';
import { LoadErrorState } from './LoadErrorState';

interface PagedCardListProps<Item> {
  list: PagedList<Item>;
  /** Defaults to one untitled section of `list.items`. */
  sections?: CardListSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty?: ReactElement;
}

/** A CardList with the loading, error and paging states of a server list. */
export function PagedCardList<Item>({
  list,
  sections,
  header,
  empty,
  ...props
}: PagedCardListProps<Item>) {
  const { t } = useTranslation(['audit', 'common']);

  function renderEmptyState() {
    if (list.items.length > 0) {
      return undefined;
    }
    if (list.isLoading) {
      return <ListSkeleton rowCount={4} />;
    }
    return list.error ? <LoadErrorState error={list.error} onRetry={list.retry} /> : empty;
  }

  const errorBanner = list.items.length > 0 && Boolean(list.error) && (
    <Banner
      tone="warning"
      message={t('outdatedList')}
      action={{ label: t('common:actions.retry'), onPress: list.retry }}
    />
  );

  return (
    <CardList
      {...props}
      sections={sections ?? [{ key: 'all', items: list.items }]}
      header={
        (errorBanner || header) && (
          <>
            {errorBanner}
            {header}
          </>
        )
      }
      empty={renderEmptyState()}
      footer={list.isLoadingMore && <ListSkeleton rowCount={2} />}
      onRefresh={list.retry}
      onEndReached={list.loadMore}
    />
  );
}

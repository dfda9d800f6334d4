import { useMemo } from 'react';

/** A server list that loads page by page. */
export interface PagedList<Item> {
  items: Item[];
  /** The first page is loading and there is nothing to show yet. */
  isLoading: boolean;
  /** The last request's error; test it with isOfflineError and isApiError. `items` is kept. */
  error: unknown;
  hasMore: boolean;
  isLoadingMore: boolean;
  /** For `onEndReached`. Does nothing at the end of the list or during a request. */
  loadMore(): void;
  /** Resolves when the request settles, so it also serves pull to refresh. */
  retry(): Promise<void>;
}

interface InfiniteQueryResult<Item> {
  currentData?: { pages: { items: Item[] }[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

export function usePagedList<Item>(query: InfiniteQueryResult<Item>): PagedList<Item> {
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  return {
    items,
    isLoading: pages === undefined && query.isFetching,
    error: query.isFetching ? undefined : query.error,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) {
        query.fetchNextPage();
      }
    },
    async retry() {
      await query.refetch();
    },
  };
}

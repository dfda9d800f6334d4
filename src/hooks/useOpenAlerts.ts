import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';

import { countAlerts, filterAlerts, subtractClosedLines, type AlertFilter } from '../domain/alerts';
import type { Alert, AlertCounts, LineInUse } from '../domain/types';
import {
  selectActiveScope,
  selectDerivedAlerts,
  selectDueContext,
  selectIsOffline,
  selectQueueClosedLines,
  selectSnapshot,
  selectToday,
  useAppSelector,
} from '../store';
import { isOfflineError } from '../store/api';
import { api } from '../store/api/api';
import { usePagedList, type PagedList } from './usePagedList';

function useScopeFilter() {
  const scope = useAppSelector(selectActiveScope);
  return scope && { companyId: scope.companyId, unitId: scope.unitId ?? undefined };
}

/**
 * An entry leaves the queue before the refetch that reflects it completes. Its lines are retained
 * while `isFetching`, or their alerts would reappear for that time.
 */
function useClosedLines(isFetching: boolean): LineInUse[] {
  const currentLines = useAppSelector(selectQueueClosedLines);
  const [retainedLines, setRetainedLines] = useState(currentLines);
  const hasNewLine = currentLines.some(line => !retainedLines.some(({ id }) => id === line.id));
  if (hasNewLine || (!isFetching && retainedLines.length !== currentLines.length)) {
    setRetainedLines(currentLines);
  }
  return retainedLines;
}

/**
 * Offline, a cached response can be missing or older than the snapshot, so the alerts are derived
 * from the snapshot until a request succeeds. Returns null at any other time. The snapshot has no
 * documents, so their alerts are those of the cached response.
 */
function useOfflineAlerts(queryError: unknown): Alert[] | null {
  const scopeFilter = useScopeFilter();
  const { items: documentAlerts } = usePagedList(
    api.useListAlertPagesInfiniteQuery(
      scopeFilter === null ? skipToken : { ...scopeFilter, kind: 'document_expiry' },
    ),
  );
  const derivedAlerts = useAppSelector(state =>
    (selectIsOffline(state) || isOfflineError(queryError)) && selectSnapshot(state) !== null
      ? selectDerivedAlerts(state)
      : null,
  );
  return useMemo(
    () => derivedAlerts && [...derivedAlerts, ...documentAlerts],
    [derivedAlerts, documentAlerts],
  );
}

/** Returns the open alerts of the active scope by due date, except those that the queue resolves. */
export function useOpenAlerts(filter: AlertFilter = {}): PagedList<Alert> {
  const scopeFilter = useScopeFilter();
  const query = api.useListAlertPagesInfiniteQuery(
    scopeFilter === null ? skipToken : { ...scopeFilter, ...filter },
  );
  const list = usePagedList(query);
  const closedLines = useClosedLines(query.isFetching);
  const closedLineIds = new Set(closedLines.map(line => line.id));
  const offlineAlerts = useOfflineAlerts(query.error);
  const today = useAppSelector(selectToday);
  if (offlineAlerts !== null) {
    const items = filterAlerts(offlineAlerts, filter, today);
    return {
      ...list,
      items,
      isLoading: false,
      error: undefined,
      hasMore: false,
      isLoadingMore: false,
      loadMore: () => {},
    };
  }
  return { ...list, items: list.items.filter(alert => !closedLineIds.has(alert.refId)) };
}

/** Returns the counts that match useOpenAlerts, or undefined until they are loaded. */
export function useOpenAlertCounts(): AlertCounts | undefined {
  const { currentData, error, isFetching } = api.useGetAlertCountsQuery(
    useScopeFilter() ?? skipToken,
  );
  const closedLines = useClosedLines(isFetching);
  const dueContext = useAppSelector(selectDueContext);
  const offlineAlerts = useOfflineAlerts(error);
  return useMemo(
    () =>
      offlineAlerts
        ? countAlerts(offlineAlerts, dueContext.today)
        : currentData && subtractClosedLines(currentData, closedLines, dueContext),
    [offlineAlerts, currentData, closedLines, dueContext],
  );
}

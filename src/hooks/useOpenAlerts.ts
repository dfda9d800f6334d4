import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { subtractClosedLines } from '../domain/alerts';
import type { Alert, AlertCounts, AlertKind, AlertUrgency, LineInUse } from '../domain/types';
import {
  selectActiveScope,
  selectDueContext,
  selectIsOffline,
  selectPpeFile,
  selectQueueClosedLines,
  useAppSelector,
  type RootState,
} from '../store';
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

/** Offline, the cached alerts can be older than the snapshot, which then decides. */
function isAlertOutdated(state: RootState, { employee, refId }: Alert): boolean {
  const file = employee && selectIsOffline(state) ? selectPpeFile(state, employee.id) : undefined;
  return file !== undefined && !file.linesInUse.some(line => line.id === refId);
}

/** Returns the open alerts of the active scope by due date, except those that the queue resolves. */
export function useOpenAlerts(
  filter: { kind?: AlertKind; urgency?: AlertUrgency } = {},
): PagedList<Alert> {
  const scopeFilter = useScopeFilter();
  const query = api.useListAlertPagesInfiniteQuery(
    scopeFilter === null ? skipToken : { ...scopeFilter, ...filter },
  );
  const list = usePagedList(query);
  const closedLines = useClosedLines(query.isFetching);
  const closedLineIds = new Set(closedLines.map(line => line.id));
  const items = useAppSelector(
    state =>
      list.items.filter(alert => !closedLineIds.has(alert.refId) && !isAlertOutdated(state, alert)),
    shallowEqual,
  );
  return { ...list, items };
}

/** Returns the counts that match useOpenAlerts, or undefined until they are loaded. */
export function useOpenAlertCounts(): AlertCounts | undefined {
  const { currentData, isFetching } = api.useGetAlertCountsQuery(useScopeFilter() ?? skipToken);
  const closedLines = useClosedLines(isFetching);
  const dueContext = useAppSelector(selectDueContext);
  return useMemo(
    () => currentData && subtractClosedLines(currentData, closedLines, dueContext),
    [currentData, closedLines, dueContext],
  );
}

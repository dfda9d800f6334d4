import { skipToken } from '@reduxjs/toolkit/query';

import type { TimelineEntry } from '../domain/types';
import { selectActiveScope, useAppSelector } from '../store';
import { api } from '../store/api/api';
import { usePagedList, type PagedList } from './usePagedList';

/** Returns the history that the server holds for an employee of the active company, newest first. */
export function useTimeline(employeeId: string): PagedList<TimelineEntry> {
  const scope = useAppSelector(selectActiveScope);
  return usePagedList(
    api.useListTimelinePagesInfiniteQuery(
      scope === null ? skipToken : { companyId: scope.companyId, employeeId },
    ),
  );
}

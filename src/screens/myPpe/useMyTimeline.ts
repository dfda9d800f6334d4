import { skipToken } from '@reduxjs/toolkit/query';

import type { TimelineEntry } from '../../domain/types';
import { usePagedList, type PagedList } from '../../hooks/usePagedList';
import { selectEmployeeScope, useAppSelector } from '../../store';
import { api } from '../../store/api/api';

/** Returns the history of the employee scope, newest first. */
export function useMyTimeline(): PagedList<TimelineEntry> {
  const scope = useAppSelector(selectEmployeeScope);
  return usePagedList(api.useListTimelinePagesInfiniteQuery(scope ?? skipToken));
}

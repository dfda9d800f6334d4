import { useMemo } from 'react';

import { createSearchMatcher, getEmployeeSearchText } from '../domain/search';
import type { EmployeeStatus, PpeFile } from '../domain/types';
import { selectPpeFiles, useAppSelector } from '../store';

/** Returns the files whose name or registration number matches `query`, ordered by name. */
export function useEmployeeSearch(query: string, status: EmployeeStatus | 'all'): PpeFile[] {
  const files = useAppSelector(selectPpeFiles);
  return useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return files.filter(
      ({ employee }) =>
        (status === 'all' || employee.status === status) &&
        matchesQuery(getEmployeeSearchText(employee)),
    );
  }, [files, query, status]);
}

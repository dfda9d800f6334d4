import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { buildJobTitleOptions } from '../../domain/jobTitles';
import { selectActiveScope, selectKitIndex, selectKits, useAppSelector } from '../../store';
import { useListJobTitlesQuery } from '../../store/api';

/**
 * Returns the job titles of the company, of its kits and of `additionalNames`. A kit applies to
 * every unit and the snapshot may hold only one, so the headcounts come from the server.
 */
export function useJobTitleOptions(additionalNames?: readonly string[]) {
  const scope = useAppSelector(selectActiveScope);
  const kits = useAppSelector(selectKits);
  const kitIndex = useAppSelector(selectKitIndex);
  const { data, isError, refetch } = useListJobTitlesQuery(
    scope ? { companyId: scope.companyId } : skipToken,
  );
  const options = useMemo(
    () =>
      buildJobTitleOptions(
        data?.items ?? [],
        [...kits.flatMap(kit => kit.jobTitles), ...(additionalNames ?? [])],
        kitIndex,
      ),
    [data, kits, kitIndex, additionalNames],
  );
  return { options, isLoaded: data !== undefined, isError, refetch };
}

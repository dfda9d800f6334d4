import type { Company } from '../domain/types';
import { api } from '../store/api/api';
import { usePagedList, type PagedList } from './usePagedList';

/** Returns the user's companies with their units, archived ones included. */
export function useCompanies(): PagedList<Company> {
  return usePagedList(api.useListCompanyPagesInfiniteQuery());
}

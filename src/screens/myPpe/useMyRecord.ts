import { skipToken } from '@reduxjs/toolkit/query';

import type { Company, PpeFile } from '../../domain/types';
import { selectEmployeeScope, useAppSelector } from '../../store';
import { useGetCompanyQuery, useGetEmployeeQuery } from '../../store/api';

export interface MyRecord {
  company: Company;
  file: PpeFile;
}

export interface MyRecordQuery {
  /** Undefined until both parts have loaded, from the server or the response cache. */
  record: MyRecord | undefined;
  error: unknown;
  refetch(): Promise<void>;
}

/** Returns the company and the PPE file of the employee scope. */
export function useMyRecord(): MyRecordQuery {
  const scope = useAppSelector(selectEmployeeScope);
  const companyQuery = useGetCompanyQuery(scope ? { companyId: scope.companyId } : skipToken);
  const fileQuery = useGetEmployeeQuery(scope ?? skipToken);
  const company = companyQuery.currentData;
  const file = fileQuery.currentData;
  return {
    record: company && file && { company, file },
    error: companyQuery.error ?? fileQuery.error,
    async refetch() {
      await Promise.all([companyQuery.refetch(), fileQuery.refetch()]);
    },
  };
}

import { useEffect } from 'react';

import { auditApi } from '../../store/api/auditApi';

/** Starts a verification on mount, and requests each following step until it has a result. */
export function useAuditVerification(companyId: string) {
  const [requestStep, { data, error }] = auditApi.useLazyVerifyAuditLogQuery();
  const cursor = data?.nextCursor;

  useEffect(() => {
    requestStep({ companyId });
  }, [companyId, requestStep]);

  useEffect(() => {
    if (cursor) {
      requestStep({ companyId, cursor });
    }
  }, [companyId, cursor, requestStep]);

  return {
    verification: data,
    error,
    /** Repeats the step that failed. */
    retry: () => requestStep({ companyId, cursor: cursor ?? undefined }),
  };
}

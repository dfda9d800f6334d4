import { api } from '../api/api';
import { isApiError } from '../api/requestError';
import { selectEmployeeScope } from '../selectors/scope';
import { employeeScopeSynced } from '../slices/activeScope';
import { dropCompanyData } from './dropCompanyData';
import type { SyncContext } from './syncContext';

/**
 * Verifies that the user is still linked to the record of the employee scope, and refetches that
 * record. Does nothing without an employee scope.
 */
export async function refreshEmployeeScope(context: SyncContext): Promise<void> {
  const { dispatch, getState } = context;
  const scope = selectEmployeeScope(getState());
  if (scope === null) {
    return;
  }
  const { data: company, error } = await dispatch(
    api.endpoints.getCompany.initiate(
      { companyId: scope.companyId },
      { subscribe: false, forceRefetch: true },
    ),
  );
  // While offline, `company` comes from the response cache.
  if (selectEmployeeScope(getState()) !== scope || getState().connection.isOffline) {
    return;
  }
  if (error !== undefined && !(isApiError(error) && error.status === 403)) {
    throw error;
  }
  if (error !== undefined || company?.employeeId !== scope.employeeId) {
    await dropCompanyData(context);
    return;
  }
  dispatch(employeeScopeSynced(new Date().toISOString()));
  dispatch(api.util.invalidateTags(['History']));
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { isRegistrationNoTaken } from '../../domain/employeeRoster';
import type { ApiError, Employee } from '../../domain/types';
import {
  discardQueueEntry,
  enqueueEmployee,
  selectPpeFiles,
  useAppStore,
  waitForEntryFailure,
} from '../../store';
import { useUpdateEmployeeMutation, type ApiResponseError } from '../../store/api';
import type { EmployeeFormOutput } from './employeeSchema';

/** Gives a refusal the shape of a failed request, which the form displays under its fields. */
function createValidationError(refusal: ApiError): ApiResponseError {
  return { ...refusal, kind: 'api', status: 422 };
}

/**
 * Returns a function that updates `employeeId` on the server, or queues a new employee when it is
 * undefined. The new employee replaces the failed entry `failedEntryId`, if given.
 */
export function useSaveEmployee(
  companyId: string,
  employeeId: string | undefined,
  failedEntryId?: string,
) {
  const { t } = useTranslation('sync');
  const store = useAppStore();
  const [updateEmployee] = useUpdateEmployeeMutation();
  // One id per form, so a repeated submission does not create a second employee.
  const [newEmployeeId] = useState(() => failedEntryId ?? createUuid());

  async function addEmployee(values: EmployeeFormOutput) {
    const input = { id: newEmployeeId, ...values };
    if (isRegistrationNoTaken(selectPpeFiles(store.getState()), input)) {
      const message = t('registrationNoTaken');
      const fields = { registrationNo: message };
      throw createValidationError({ code: 'duplicate_registration_no', message, fields });
    }
    await store.dispatch(enqueueEmployee({ input }));
    const failure = await store.dispatch(waitForEntryFailure(input.id));
    if (failure?.reason === 'refused') {
      // An edited entry stays, because signed deliveries can depend on it.
      if (failedEntryId === undefined) {
        await store.dispatch(discardQueueEntry(input.id));
      }
      throw createValidationError(failure);
    }
    return input;
  }

  return ({
    inviteEmail,
    ...values
  }: EmployeeFormOutput): Promise<Pick<Employee, 'id' | 'name' | 'unitId'>> =>
    employeeId === undefined
      ? addEmployee({ ...values, inviteEmail })
      : updateEmployee({ companyId, employeeId, employeeUpdate: values }).unwrap();
}

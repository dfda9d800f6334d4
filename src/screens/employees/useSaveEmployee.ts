import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Employee } from '../../domain/types';
import { useCreateEmployeeMutation, useUpdateEmployeeMutation } from '../../store/api';
import type { EmployeeFormOutput } from './employeeSchema';

/** Returns a function that updates `employeeId`, or creates an employee when it is undefined. */
export function useSaveEmployee(companyId: string, employeeId: string | undefined) {
  const [createEmployee] = useCreateEmployeeMutation();
  const [updateEmployee] = useUpdateEmployeeMutation();
  // One id per form, so a retry after a lost response does not create a second employee.
  const [newEmployeeId] = useState(() => createUuid());

  return (values: EmployeeFormOutput): Promise<Employee> =>
    employeeId === undefined
      ? createEmployee({ companyId, employeeInput: { id: newEmployeeId, ...values } }).unwrap()
      : updateEmployee({ companyId, employeeId, employeeUpdate: values }).unwrap();
}

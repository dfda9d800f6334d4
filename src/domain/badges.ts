import type { Employee, PpeFile } from './types';

/** Returns the employee whose `badgeCode` is `code`, or else whose registration number is. */
export function findEmployeeByCode(files: PpeFile[], code: string): Employee | undefined {
  const registrationKey = code.toLowerCase();
  const file =
    files.find(({ employee }) => employee.badgeCode === code) ??
    files.find(({ employee }) => employee.registrationNo.toLowerCase() === registrationKey);
  return file?.employee;
}

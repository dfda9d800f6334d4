import type { Employee, EmployeeUpdate, Unit } from '../../src/domain/types';
import type { ApiClient } from './ApiClient';
import { jobs } from './jobs';
import { addEmployee, recordRoutine, type SeedScope } from './workforce';

export function updateEmployee(
  companyApi: ApiClient,
  { id, name, registrationNo, jobTitle, unitId, phone, hireDate, badgeCode }: Employee,
  changes: Partial<EmployeeUpdate>,
): Promise<Employee> {
  const fields = { name, registrationNo, jobTitle, unitId, phone, hireDate, badgeCode };
  return companyApi.put(`/employees/${id}`, { ...fields, ...changes });
}

async function seedScheduledLeave(scope: SeedScope): Promise<void> {
  const job = jobs.welder;
  const file = await addEmployee(scope, { name: 'Renata Furtado', registrationNo: 1141, job });
  await updateEmployee(scope.companyApi, file.employee, { badgeCode: 'ACME-7F31' });
  await recordRoutine(file, job, -20);
  await file.changeStatus(14, 'on_leave', 'Parental leave');
}

async function seedRehire(scope: SeedScope): Promise<void> {
  const job = jobs.machinist;
  const file = await addEmployee(scope, { name: 'Wagner Tavares', registrationNo: 1142, job });
  await updateEmployee(scope.companyApi, file.employee, { badgeCode: 'ACME-2C84' });
  await file.changeStatus(-200, 'terminated', 'End of contract');
  await file.changeStatus(-10, 'active', 'New contract');
  await recordRoutine(file, job, -10);
}

async function seedTransfer(scope: SeedScope, previousUnit: Unit): Promise<void> {
  const details = { name: 'Sílvia Prado', registrationNo: 1143, job: jobs.machinist };
  const file = await addEmployee({ ...scope, unit: previousUnit }, details);
  await updateEmployee(scope.companyApi, file.employee, {
    unitId: scope.unit.id,
    jobTitle: jobs.maintenanceTechnician.titles[scope.company.locale],
    badgeCode: 'ACME-9A05',
  });
  await file.deliverItems(0, jobs.maintenanceTechnician.itemKeys);
}

/** Adds employees with badge codes: a scheduled leave, a rehire and a move from `previousUnit`. */
export async function seedStatusScenarios(scope: SeedScope, previousUnit: Unit): Promise<void> {
  await Promise.all([
    seedScheduledLeave(scope),
    seedRehire(scope),
    seedTransfer(scope, previousUnit),
  ]);
}

import { fakerPT_BR as faker } from '@faker-js/faker';
import type { Company, Employee, Unit } from '../../src/domain/types';
import type { ApiClient } from './ApiClient';
import type { SeededCatalog } from './catalog';
import { getCalendarDate } from './dates';
import { type Job, jobs } from './jobs';
import { PpeFileBuilder } from './PpeFileBuilder';

export interface SeedScope {
  companyApi: ApiClient;
  company: Company;
  unit: Unit;
  catalog: SeededCatalog;
}

interface EmployeeDetails {
  name: string;
  registrationNo: number;
  job: Job;
  hireDayOffset?: number;
}

const CONCURRENT_EMPLOYEE_COUNT = 8;
const REPLACEMENT_MARGIN_DAYS = 3;

export async function addEmployee(
  { companyApi, company, unit, catalog }: SeedScope,
  { name, registrationNo, job, hireDayOffset = -400 - (registrationNo % 97) * 23 }: EmployeeDetails,
): Promise<PpeFileBuilder> {
  const employee = await companyApi.post<Employee>('/employees', {
    name,
    registrationNo: String(registrationNo),
    jobTitle: job.titles[company.locale],
    unitId: unit.id,
    hireDate: getCalendarDate(hireDayOffset),
    phone: registrationNo % 3 === 0 ? null : `+551198765${registrationNo}`,
  });
  return new PpeFileBuilder(companyApi, catalog, employee);
}

/** Delivers the job's items on `firstDayOffset`, then replaces each shortly before it is due. */
export async function recordRoutine(
  file: PpeFileBuilder,
  job: Job,
  firstDayOffset: number,
  lastDayOffset = -1,
): Promise<void> {
  await file.deliverItems(firstDayOffset, job.itemKeys);
  for (let dayOffset = firstDayOffset + 1; dayOffset <= lastDayOffset; dayOffset++) {
    const dueItemKeys = job.itemKeys.filter(itemKey => {
      const intervalDays = file.catalog[itemKey].replaceIntervalDays;
      return (
        intervalDays !== null &&
        (dayOffset - firstDayOffset) % (intervalDays - REPLACEMENT_MARGIN_DAYS) === 0
      );
    });
    if (dueItemKeys.length > 0) {
      await file.deliverItems(dayOffset, dueItemKeys);
    }
  }
}

async function recordHistory(file: PpeFileBuilder, job: Job, index: number): Promise<void> {
  const firstDayOffset = -70 - ((index * 37) % 290);
  if (index % 17 === 5) {
    await recordRoutine(file, job, firstDayOffset, -45);
    for (const itemKey of job.itemKeys) {
      await file.returnItem(-40, itemKey, 'termination');
    }
    await file.changeStatus(-40, 'terminated', 'End of contract');
    return;
  }
  const hasMissedReplacements = index % 11 === 3;
  await recordRoutine(file, job, firstDayOffset, hasMissedReplacements ? -25 : -1);
  if (index % 23 === 7) {
    await file.changeStatus(-9, 'on_leave', 'Medical leave');
  }
}

/** Adds `employeeCount` generated employees, each with up to a year of signed history. */
export async function seedWorkforce(
  scope: SeedScope,
  firstRegistrationNo: number,
  employeeCount: number,
): Promise<void> {
  faker.seed(firstRegistrationNo);
  const weightedJobs = Object.values<Job>(jobs).map(job => ({ value: job, weight: job.weight }));
  const remainingEmployees = Array.from({ length: employeeCount }, (_, index) => ({
    name: `${faker.person.firstName()} ${faker.person.lastName()}`,
    registrationNo: firstRegistrationNo + index,
    job: faker.helpers.weightedArrayElement(weightedJobs),
  })).entries();

  // The workers share one iterator, so each employee is added once.
  const workers = Array.from({ length: CONCURRENT_EMPLOYEE_COUNT }, async () => {
    for (const [index, details] of remainingEmployees) {
      await recordHistory(await addEmployee(scope, details), details.job, index);
    }
  });
  await Promise.all(workers);
}

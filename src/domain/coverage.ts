import {
  findKit,
  getEmployeeCoverage,
  type CoverageStatus,
  type EmployeeCoverage,
  type KitIndex,
} from './kits';
import type { CalendarDate, Employee, Kit, PpeFile } from './types';

export interface CoverageRecord {
  employee: Employee;
  coverage: EmployeeCoverage;
}

export type CoverageLists = Record<CoverageStatus, CoverageRecord[]>;

/** Partitions the active employees of `files` by coverage status, keeping their order. */
export function buildCoverageLists(
  files: PpeFile[],
  kitIndex: KitIndex,
  today: CalendarDate,
): CoverageLists {
  const lists: CoverageLists = { equipped: [], unequipped: [], no_kit: [] };
  // Unicode normalization is slow, so it runs once per distinct job title.
  const kitsByJobTitle = new Map<string, Kit | undefined>();
  for (const file of files) {
    const { employee } = file;
    if (employee.status !== 'active') {
      continue;
    }
    if (!kitsByJobTitle.has(employee.jobTitle)) {
      kitsByJobTitle.set(employee.jobTitle, findKit(kitIndex, employee.jobTitle));
    }
    const coverage = getEmployeeCoverage(file, kitsByJobTitle.get(employee.jobTitle), today);
    lists[coverage.status].push({ employee, coverage });
  }
  return lists;
}

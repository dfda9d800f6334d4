import {
  findKit,
  getEmployeeCoverage,
  type CoverageStatus,
  type EmployeeCoverage,
  type KitIndex,
} from './kits';
import type { CalendarDate, Employee, PpeFile } from './types';

export interface CoverageRecord {
  employee: Employee;
  coverage: EmployeeCoverage;
}

export type CoverageLists = Record<CoverageStatus, CoverageRecord[]>;

/**
 * Returns a function that partitions the active employees of `files` by coverage status, keeping
 * their order. It caches by file identity, so a save or a pull evaluates only the changed files.
 */
export function createCoverageClassifier(kitIndex: KitIndex, today: CalendarDate) {
  const recordCache = new WeakMap<PpeFile, CoverageRecord>();

  function getRecord(file: PpeFile): CoverageRecord {
    let record = recordCache.get(file);
    if (record === undefined) {
      const { employee } = file;
      record = {
        employee,
        coverage: getEmployeeCoverage(file, findKit(kitIndex, employee.jobTitle), today),
      };
      recordCache.set(file, record);
    }
    return record;
  }

  return (files: PpeFile[]): CoverageLists => {
    const lists: CoverageLists = { equipped: [], unequipped: [], no_kit: [] };
    for (const file of files) {
      if (file.employee.status === 'active') {
        const record = getRecord(file);
        lists[record.coverage.status].push(record);
      }
    }
    return lists;
  };
}

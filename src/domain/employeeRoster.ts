import { compareText, createSearchMatcher, normalizeSearchText } from './search';
import type { Employee, EmployeeStatus, PpeFile } from './types';

export type StatusFilter = EmployeeStatus | 'all';

export function countEmployeesByStatus(files: PpeFile[]): Record<StatusFilter, number> {
  const counts = { all: files.length, active: 0, on_leave: 0, terminated: 0 };
  files.forEach(file => counts[file.employee.status]++);
  return counts;
}

/** Returns the distinct job titles of `files`, the most frequent first. */
export function listJobTitles(files: PpeFile[]): string[] {
  const countsByTitle = new Map<string, number>();
  for (const { employee } of files) {
    countsByTitle.set(employee.jobTitle, (countsByTitle.get(employee.jobTitle) ?? 0) + 1);
  }
  return [...countsByTitle]
    .sort((first, second) => second[1] - first[1] || compareText(first[0], second[0]))
    .map(([title]) => title);
}

/** Returns the `jobTitles` that match `query`, or none when `query` is already one of them. */
export function suggestJobTitles(jobTitles: string[], query: string): string[] {
  const matchesQuery = createSearchMatcher(query);
  return jobTitles.includes(query.trim())
    ? []
    : jobTitles.filter(title => matchesQuery(normalizeSearchText(title)));
}

/** Returns the employee other than `id` who has `registrationNo`, regardless of case. */
export function findRegistrationNoOwner(
  files: PpeFile[],
  { id, registrationNo }: { id: string; registrationNo: string },
): Employee | undefined {
  const key = registrationNo.toLowerCase();
  return files.find(
    ({ employee }) => employee.id !== id && employee.registrationNo.toLowerCase() === key,
  )?.employee;
}

export function isRegistrationNoTaken(
  files: PpeFile[],
  employee: { id: string; registrationNo: string },
): boolean {
  return findRegistrationNoOwner(files, employee) !== undefined;
}

import type { DueContext } from './dueState';
import { getOutstandingLines } from './employeeSummary';
import type { EmployeeStatus, LineInUse, PpeFile, StatusChange, TimelineEntry } from './types';

export type TransitionKind = 'leave' | 'resumption' | 'termination' | 'rehire';

/** The statuses that each status can change to, the most likely first. */
export const TARGET_STATUSES = {
  active: ['on_leave', 'terminated'],
  on_leave: ['active', 'terminated'],
  terminated: ['active', 'on_leave'],
} as const satisfies Record<EmployeeStatus, EmployeeStatus[]>;

export function getTransitionKind(from: EmployeeStatus, to: EmployeeStatus): TransitionKind {
  if (to === 'active') {
    return from === 'terminated' ? 'rehire' : 'resumption';
  }
  return to === 'terminated' ? 'termination' : 'leave';
}

/** Returns the only applied change of `entries` that can be voided. */
export function findLatestAppliedChange(
  entries: readonly TimelineEntry[],
): StatusChange | undefined {
  return entries
    .flatMap(({ statusChange }) => (statusChange?.state === 'applied' ? statusChange : []))
    .sort(
      (first, second) =>
        Date.parse(second.effectiveDate) - Date.parse(first.effectiveDate) ||
        Date.parse(second.at) - Date.parse(first.at),
    )[0];
}

export interface UnreturnedLines {
  employee: PpeFile['employee'];
  lines: LineInUse[];
}

/** Returns the terminated employees who still have lines to return, in the order of `files`. */
export function listUnreturnedLines(files: PpeFile[], context: DueContext): UnreturnedLines[] {
  return files
    .filter(file => file.employee.status === 'terminated')
    .map(file => ({ employee: file.employee, lines: getOutstandingLines(file, context) }))
    .filter(({ lines }) => lines.length > 0);
}

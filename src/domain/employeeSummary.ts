import { getLineDueStatus, type DueContext, type DueStatus } from './dueState';
import { findKitGaps } from './kits';
import type { ConfirmState, Kit, LineInUse, PpeFile } from './types';

export type EmployeeSummaryKind =
  'disputed' | 'notReturned' | 'overdue' | 'missing' | 'pending' | 'dueSoon' | 'upToDate' | 'noPpe';

/** The most urgent fact about an employee, and the number of lines, gaps or deliveries it covers. */
export interface EmployeeSummary {
  kind: EmployeeSummaryKind;
  count: number;
}

/** Returns the lines in use that are due back at a termination. */
export function getReturnableLines(file: PpeFile, context: DueContext): LineInUse[] {
  return file.linesInUse.filter(line => !context.disposableItemIds.has(line.ppeItemId));
}

/** Returns the lines in use, except a terminated employee's disposables, which are never due back. */
export function getOutstandingLines(file: PpeFile, context: DueContext): LineInUse[] {
  return file.employee.status === 'terminated'
    ? getReturnableLines(file, context)
    : file.linesInUse;
}

export function getEmployeeSummary(file: PpeFile, context: DueContext, kit?: Kit): EmployeeSummary {
  const lines = getOutstandingLines(file, context);
  const countLines = (status: DueStatus) =>
    lines.filter(line => getLineDueStatus(line, context) === status).length;
  const countDeliveries = (state: ConfirmState) =>
    file.unconfirmedDeliveries.filter(delivery => delivery.confirmState === state).length;

  const summariesByUrgency: EmployeeSummary[] = [
    { kind: 'disputed', count: countDeliveries('disputed') },
    { kind: 'notReturned', count: file.employee.status === 'terminated' ? lines.length : 0 },
    { kind: 'overdue', count: countLines('overdue') },
    {
      kind: 'missing',
      count: file.employee.status === 'active' ? findKitGaps(file, kit).length : 0,
    },
    { kind: 'pending', count: countDeliveries('pending') },
    { kind: 'dueSoon', count: countLines('dueSoon') },
    { kind: 'upToDate', count: lines.length },
  ];
  return summariesByUrgency.find(summary => summary.count > 0) ?? { kind: 'noPpe', count: 0 };
}

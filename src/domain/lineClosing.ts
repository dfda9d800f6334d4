import { v4 as createUuid } from 'uuid';

import { getLineDueStatus, type DueContext } from './dueState';
import type {
  EmployeeStatus,
  LineInUse,
  ReplacedLineInput,
  ReturnCondition,
  ReturnReason,
} from './types';

/** An unsaved return of all or part of `line`, on its own or within a replacement. */
export interface LineClosing {
  returnId: string;
  line: LineInUse;
  quantity: number;
  reason: ReturnReason;
  /** Kept while `reason` is lost, so that choosing another reason restores it. */
  condition: ReturnCondition;
}

export function isLineDue(line: LineInUse, context: DueContext): boolean {
  const status = getLineDueStatus(line, context);
  return status === 'overdue' || status === 'dueSoon';
}

/** Returns a closing of all that remains of `line`, with the most likely reason. */
export function createLineClosing(
  line: LineInUse,
  employeeStatus: EmployeeStatus,
  context: DueContext,
): LineClosing {
  const hasExpired = line.dueReplaceDate !== null && line.dueReplaceDate <= context.today;
  const wearReason = hasExpired ? 'expired' : 'worn';
  return {
    returnId: createUuid(),
    line,
    quantity: line.remainingQuantity,
    reason: employeeStatus === 'terminated' ? 'termination' : wearReason,
    condition: 'worn',
  };
}

/** Returns the request fields that a return and a replaced line have in common. */
export function getClosingFields({
  line,
  quantity,
  reason,
  condition,
}: LineClosing): Required<Omit<ReplacedLineInput, 'returnId'>> {
  return { lineId: line.id, quantity, reason, condition: reason === 'lost' ? null : condition };
}

/** Returns the latest `deliveredAt` of the lines, which no closing may precede. */
export function findLatestDeliveredAt(closings: readonly LineClosing[]): string | undefined {
  return closings
    .map(({ line }) => line.deliveredAt)
    .sort((first, second) => Date.parse(first) - Date.parse(second))
    .at(-1);
}

import { getLineDueStatus, type DueContext } from './dueState';
import type { AlertCounts, LineInUse } from './types';

/** Removes from the server's `counts` the alerts of `closedLines`, which it still holds as open. */
export function subtractClosedLines(
  counts: AlertCounts,
  closedLines: LineInUse[],
  context: DueContext,
): AlertCounts {
  const statuses = closedLines.map(line => getLineDueStatus(line, context));
  const overdueCount = statuses.filter(status => status === 'overdue').length;
  const dueSoonCount = statuses.filter(status => status === 'dueSoon').length;
  return {
    ...counts,
    replacementDue: {
      overdue: Math.max(0, counts.replacementDue.overdue - overdueCount),
      upcoming: Math.max(0, counts.replacementDue.upcoming - dueSoonCount),
    },
  };
}

import { addCalendarDays, getCalendarDate } from './dates';
import type { CalendarDate, LineInUse } from './types';

interface DueDateOptions {
  deliveredAt: string;
  timeZone: string;
  replaceIntervalDays: number | null;
  productExpiry?: CalendarDate | null;
}

/** Returns the earlier of the end of the interval and `productExpiry`; null when both are unset. */
export function calculateDueDate({
  deliveredAt,
  timeZone,
  replaceIntervalDays,
  productExpiry = null,
}: DueDateOptions): CalendarDate | null {
  if (replaceIntervalDays === null) {
    return productExpiry;
  }
  const intervalEnd = addCalendarDays(getCalendarDate(deliveredAt, timeZone), replaceIntervalDays);
  return productExpiry !== null && productExpiry < intervalEnd ? productExpiry : intervalEnd;
}

/**
 * Subtracts `quantity` (default: all that remains) from the line `lineId`. The line closes, and
 * leaves the result, when nothing remains.
 */
export function deductLineQuantity(
  lines: LineInUse[],
  lineId: string,
  quantity?: number,
): LineInUse[] {
  return lines.flatMap(line => {
    if (line.id !== lineId) {
      return line;
    }
    const remainingQuantity = line.remainingQuantity - (quantity ?? line.remainingQuantity);
    return remainingQuantity > 0 ? { ...line, remainingQuantity } : [];
  });
}

/** Returns a copy of `lines` with the earliest due date first and lines without one last. */
export function sortLinesByDueDate(lines: readonly LineInUse[]): LineInUse[] {
  const getDueTime = ({ dueReplaceDate }: LineInUse) =>
    dueReplaceDate === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueReplaceDate);
  return [...lines].sort((first, second) => getDueTime(first) - getDueTime(second));
}

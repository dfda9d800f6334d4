import { getCalendarDate, getNoonTime } from './dates';
import type { NotificationTarget } from './notifications';
import type { CalendarDate, Company, PpeFile } from './types';

/** iOS keeps 64 scheduled notifications per app, and some Android phones 50. */
export const MAX_REMINDER_COUNT = 20;
/** Reminders appear at 08:00 in the company's time zone. */
const REMINDER_OFFSET_FROM_NOON_MS = -4 * 3_600_000;

export interface Reminder {
  date: CalendarDate;
  timestamp: number;
  lineCount: number;
  target: NotificationTarget;
}

/** Returns one reminder for each of the next days on which lines in use fall due, in date order. */
export function listReminders(
  { timeZone, archived }: Pick<Company, 'timeZone' | 'archived'>,
  files: readonly PpeFile[],
  now: number,
  target: NotificationTarget,
): Reminder[] {
  if (archived) {
    return [];
  }
  const today = getCalendarDate(now, timeZone);
  const lineCountsByDate = new Map<CalendarDate, number>();
  for (const { employee, linesInUse } of files) {
    // The lines of a terminated employee are returned, not replaced.
    for (const { dueReplaceDate: date } of employee.status === 'terminated' ? [] : linesInUse) {
      if (date !== null && date >= today) {
        lineCountsByDate.set(date, (lineCountsByDate.get(date) ?? 0) + 1);
      }
    }
  }
  return [...lineCountsByDate]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1))
    .slice(0, MAX_REMINDER_COUNT)
    .map(([date, lineCount]) => ({
      date,
      lineCount,
      target,
      timestamp: getNoonTime(date, timeZone) + REMINDER_OFFSET_FROM_NOON_MS,
    }));
}

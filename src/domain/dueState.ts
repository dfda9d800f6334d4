import { addCalendarDays, countDaysBetween, getCalendarDate } from './dates';
import type { CalendarDate, LineInUse, PpeItem } from './types';

export type DueStatus = 'overdue' | 'dueSoon' | 'fine' | 'none';

export type LineDueState =
  | { status: 'none' }
  | {
      status: Exclude<DueStatus, 'none'>;
      dueDate: CalendarDate;
      /** Negative when the line is overdue. */
      daysLeft: number;
      /** The elapsed fraction of the time from delivery to due date, from 0 to 1. */
      lifeUsedFraction: number;
    };

/** The date and company settings that classify lines, precomputed once for all lines. */
export interface DueContext {
  today: CalendarDate;
  timeZone: string;
  /** The latest due date that counts as due soon under the company's lead days. */
  dueSoonLimit: CalendarDate;
  /** The same limit for the items that override the lead days. */
  dueSoonLimitsByItemId: ReadonlyMap<string, CalendarDate>;
  disposableItemIds: ReadonlySet<string>;
}

export function createDueContext(options: {
  today: CalendarDate;
  timeZone: string;
  alertLeadDays: number;
  ppeItems: readonly PpeItem[];
}): DueContext {
  const { today, timeZone, alertLeadDays, ppeItems } = options;
  const dueSoonLimitsByItemId = new Map<string, CalendarDate>();
  for (const item of ppeItems) {
    if (item.alertLeadDays !== null) {
      dueSoonLimitsByItemId.set(item.id, addCalendarDays(today, item.alertLeadDays));
    }
  }
  return {
    today,
    timeZone,
    dueSoonLimit: addCalendarDays(today, alertLeadDays),
    dueSoonLimitsByItemId,
    disposableItemIds: new Set(ppeItems.filter(item => item.disposable).map(item => item.id)),
  };
}

/** Returns the latest due date that counts as due soon for the item of `line`. */
export function getDueSoonLimit(line: LineInUse, context: DueContext): CalendarDate {
  return context.dueSoonLimitsByItemId.get(line.ppeItemId) ?? context.dueSoonLimit;
}

export function getLineDueStatus(line: LineInUse, context: DueContext): DueStatus {
  if (line.dueReplaceDate === null) {
    return 'none';
  }
  if (line.dueReplaceDate < context.today) {
    return 'overdue';
  }
  return line.dueReplaceDate <= getDueSoonLimit(line, context) ? 'dueSoon' : 'fine';
}

/** Costs a time zone conversion. Use getLineDueStatus to classify many lines. */
export function getLineDueState(line: LineInUse, context: DueContext): LineDueState {
  const status = getLineDueStatus(line, context);
  const dueDate = line.dueReplaceDate;
  if (status === 'none' || dueDate === null) {
    return { status: 'none' };
  }
  const daysLeft = countDaysBetween(context.today, dueDate);
  const lifeDays = countDaysBetween(getCalendarDate(line.deliveredAt, context.timeZone), dueDate);
  const lifeUsedFraction = lifeDays > 0 ? Math.min(1, Math.max(0, 1 - daysLeft / lifeDays)) : 1;
  return { status, dueDate, daysLeft, lifeUsedFraction };
}

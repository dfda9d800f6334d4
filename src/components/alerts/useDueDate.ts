import { countDaysBetween } from '../../domain/dates';
import type { CalendarDate } from '../../domain/types';
import { selectToday, useAppSelector } from '../../store';
import { DUE_TONES } from '../ppe/dueTones';

/** Classifies the `dueDate` of a record that is already known to need attention. */
export function useDueDate(dueDate: CalendarDate) {
  const daysLeft = countDaysBetween(useAppSelector(selectToday), dueDate);
  const status = daysLeft < 0 ? 'overdue' : 'dueSoon';
  return { daysLeft, status, tone: DUE_TONES[status] } as const;
}

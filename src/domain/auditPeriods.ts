import { format, parseISO, subMonths } from 'date-fns';

import { addCalendarDays } from './dates';
import type { CalendarDate } from './types';

/** Both dates are inclusive. */
export interface DateRange {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

export const AUDIT_PERIODS = ['last12Months', 'thisYear', 'lastYear', 'last5Years'] as const;
export type AuditPeriod = (typeof AUDIT_PERIODS)[number];

function getTrailingMonths(today: CalendarDate, monthCount: number): DateRange {
  const previousEndDate = format(subMonths(parseISO(today), monthCount), 'yyyy-MM-dd');
  return { fromDate: addCalendarDays(previousEndDate, 1), toDate: today };
}

export function getPeriodRange(period: AuditPeriod, today: CalendarDate): DateRange {
  const year = parseISO(today).getFullYear();
  switch (period) {
    case 'last12Months':
      return getTrailingMonths(today, 12);
    case 'thisYear':
      return { fromDate: `${year}-01-01`, toDate: today };
    case 'lastYear':
      return { fromDate: `${year - 1}-01-01`, toDate: `${year - 1}-12-31` };
    case 'last5Years':
      return getTrailingMonths(today, 60);
  }
}

/** Returns the first preset that equals `range`, or undefined for custom dates. */
export function findPeriod(range: DateRange, today: CalendarDate): AuditPeriod | undefined {
  return AUDIT_PERIODS.find(period => {
    const { fromDate, toDate } = getPeriodRange(period, today);
    return fromDate === range.fromDate && toDate === range.toDate;
  });
}

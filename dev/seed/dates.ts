import { TZDate } from '@date-fns/tz';
import { addDays, format, min, set } from 'date-fns';

export const SEED_TIME_ZONE = 'America/Sao_Paulo';

function getDay(dayOffset: number): TZDate {
  return addDays(TZDate.tz(SEED_TIME_ZONE), dayOffset);
}

/** Returns the calendar date `dayOffset` days from today; negative offsets are in the past. */
export function getCalendarDate(dayOffset: number): string {
  return format(getDay(dayOffset), 'yyyy-MM-dd');
}

/** Returns a timestamp in the morning shift of that day, never later than now. */
export function getShiftTimestamp(dayOffset: number, minutesIntoShift = 0): string {
  const time = set(getDay(dayOffset), { hours: 7, minutes: minutesIntoShift, seconds: 0 });
  return new Date(min([time, new Date()]).getTime()).toISOString();
}

import { addDays, format, parseISO } from 'date-fns';

import type { CalendarDate } from './types';

const DAY_MS = 86_400_000;

/** An ISO 8601 timestamp, milliseconds since the epoch, or a Date. */
export type Timestamp = string | number | Date;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/**
 * Returns the wall-clock time in `timeZone`, encoded as the UTC instant with the same fields.
 * It reads numeric fields only, because Hermes does not format UTC offsets on every platform.
 */
function getWallClockTime(timestamp: Timestamp, timeZone: string): number {
  let dateFormat = formatsByTimeZone.get(timeZone);
  if (dateFormat === undefined) {
    dateFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
      hour12: false,
    });
    formatsByTimeZone.set(timeZone, dateFormat);
  }
  const fields = dateFormat.format(new Date(timestamp)).split(/\D+/).map(Number);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = fields;
  // With hour12 disabled, en-US formats midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second);
}

/** Returns the date of `timestamp` in `timeZone`. With the current time, that is today. */
export function getCalendarDate(timestamp: Timestamp, timeZone: string): CalendarDate {
  return new Date(getWallClockTime(timestamp, timeZone)).toISOString().slice(0, 10);
}

/** Groups `records` by the date of `at` in `timeZone`, keeping their order. */
export function groupByCalendarDate<Item extends { at: Timestamp }>(
  records: readonly Item[],
  timeZone: string,
): Map<CalendarDate, Item[]> {
  const groups = new Map<CalendarDate, Item[]>();
  for (const record of records) {
    const date = getCalendarDate(record.at, timeZone);
    const group = groups.get(date) ?? [];
    group.push(record);
    groups.set(date, group);
  }
  return groups;
}

/** Returns a Date whose local fields are the wall-clock time in `timeZone`, for formatting only. */
export function getWallClockDate(timestamp: Timestamp, timeZone: string): Date {
  return parseISO(new Date(getWallClockTime(timestamp, timeZone)).toISOString().slice(0, -1));
}

/** Returns the wall-clock milliseconds from `now` to the next midnight in `timeZone`. */
export function getMillisecondsUntilMidnight(now: number, timeZone: string): number {
  return DAY_MS - (getWallClockTime(now, timeZone) % DAY_MS);
}

/** Returns the time of noon on `date` in `timeZone`, in milliseconds since the epoch. */
export function getNoonTime(date: CalendarDate, timeZone: string): number {
  const utcNoon = Date.parse(date) + DAY_MS / 2;
  const offset = getWallClockTime(utcNoon, timeZone) - utcNoon;
  return utcNoon - offset;
}

/** Returns the ISO timestamp to record for a chosen `date`: `now` for today, otherwise local noon. */
export function getTimestampForDate(date: CalendarDate, timeZone: string, now: number): string {
  if (date === getCalendarDate(now, timeZone)) {
    return new Date(now).toISOString();
  }
  return new Date(getNoonTime(date, timeZone)).toISOString();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

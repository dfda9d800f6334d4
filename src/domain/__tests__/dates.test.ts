import { getCalendarDate, getMillisecondsUntilMidnight, getTimestampForDate } from '../dates';
import { NOW } from './builders';

it.each([
  ['2026-03-02T02:59:59Z', '2026-03-01'],
  ['2026-03-02T03:00:00Z', '2026-03-02'],
])('dates %s as %s in São Paulo', (timestamp, expected) => {
  expect(getCalendarDate(timestamp, 'America/Sao_Paulo')).toBe(expected);
});

it('measures the time until the local midnight', () => {
  expect(getMillisecondsUntilMidnight(Date.parse(NOW), 'America/Sao_Paulo')).toBe(12 * 3_600_000);
});

it.each([
  ['the current time for today', '2026-03-01', 'America/Sao_Paulo', NOW],
  ['local noon for a past date', '2026-02-10', 'America/Sao_Paulo', '2026-02-10T15:00:00.000Z'],
  ['local noon at UTC+14', '2026-02-10', 'Pacific/Kiritimati', '2026-02-09T22:00:00.000Z'],
])('records %s', (_name, date, timeZone, expected) => {
  expect(getTimestampForDate(date, timeZone, Date.parse(NOW))).toBe(expected);
});

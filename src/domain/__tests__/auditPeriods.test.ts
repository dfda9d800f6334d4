import { findPeriod, getPeriodRange } from '../auditPeriods';

it.each([
  ['last12Months', '2027-01-11', '2026-01-12', '2027-01-11'],
  ['last12Months', '2028-02-29', '2027-03-01', '2028-02-29'],
  ['thisYear', '2027-01-11', '2027-01-01', '2027-01-11'],
  ['lastYear', '2027-01-11', '2026-01-01', '2026-12-31'],
  ['last5Years', '2027-01-11', '2022-01-12', '2027-01-11'],
] as const)('resolves %s on %s to the range %s to %s', (period, today, fromDate, toDate) => {
  expect(getPeriodRange(period, today)).toEqual({ fromDate, toDate });
});

it('finds the preset that equals a range', () => {
  expect(findPeriod({ fromDate: '2026-01-01', toDate: '2026-12-31' }, '2027-01-11')).toBe(
    'lastYear',
  );
});

it('finds no preset for custom dates', () => {
  expect(
    findPeriod({ fromDate: '2026-01-02', toDate: '2026-12-31' }, '2027-01-11'),
  ).toBeUndefined();
});

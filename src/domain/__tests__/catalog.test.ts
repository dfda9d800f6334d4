import { filterCatalog, getCertificateState, suggestLeadDays } from '../catalog';
import { createDueContext } from '../dueState';
import { buildPpeItem } from './builders';

describe('filterCatalog', () => {
  const items = [
    buildPpeItem({ id: 'goggles', name: 'Óculos', category: 'eyes', certificateNo: '34082' }),
    buildPpeItem({ id: 'gloves', name: 'Luva', category: 'hands', certificateNo: '41207' }),
    buildPpeItem({ id: 'archived', name: 'Luva de látex', category: 'hands', archived: true }),
  ];

  it.each([
    ['all', '', ['goggles', 'gloves']],
    ['hands', '', ['gloves']],
    ['archived', '', ['archived']],
    ['all', 'oculos', ['goggles']],
    ['all', '41207', ['gloves']],
  ] as const)('applies the filter %s and the query "%s"', (filter, query, expectedIds) => {
    expect(filterCatalog(items, filter, query).map(item => item.id)).toEqual(expectedIds);
  });
});

it.each([
  [null, null, 'none'],
  ['2026-02-28', null, 'overdue'],
  ['2026-03-01', null, 'dueSoon'],
  ['2026-03-31', null, 'dueSoon'],
  ['2026-04-01', null, 'fine'],
  ['2026-03-31', 7, 'fine'],
])(
  'classifies certificateExpiry %s with alertLeadDays %s as %s',
  (certificateExpiry, alertLeadDays, expectedStatus) => {
    const item = buildPpeItem({ certificateExpiry, alertLeadDays });
    const context = createDueContext({
      today: '2026-03-01',
      timeZone: 'UTC',
      alertLeadDays: 30,
      ppeItems: [item],
    });

    expect(getCertificateState(item, context).status).toBe(expectedStatus);
  },
);

it.each([
  [30, 7],
  [3, 0],
  [31, null],
])('suggests for an interval of %s days and a lead of 30 days: %s', (intervalDays, expected) => {
  expect(suggestLeadDays(intervalDays, 30)).toBe(expected);
});

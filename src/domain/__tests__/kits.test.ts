import { createCoverageClassifier } from '../coverage';
import { createDueContext } from '../dueState';
import { getEmployeeSummary } from '../employeeSummary';
import { buildJobTitleOptions } from '../jobTitles';
import { createKitIndex, findKit, getReplaceIntervalDays } from '../kits';
import { buildKit, buildKitEntry, buildLine, buildPpeFile, buildPpeItem } from './builders';

const TODAY = '2026-03-01';

describe('findKit', () => {
  it('ignores case, accents and repeated whitespace', () => {
    const kit = buildKit({ jobTitles: ['Torneiro Mecânico'] });
    expect(findKit(createKitIndex([kit]), ' torneiro  MECANICO')).toBe(kit);
  });

  it('ignores an archived kit', () => {
    expect(findKit(createKitIndex([buildKit({ archived: true })]), 'Welder')).toBeUndefined();
  });
});

it.each([
  ['boots', 90],
  ['shoes', 90],
  ['gloves', 30],
  ['hardHat', 30],
])('getReplaceIntervalDays of %s is %i', (id, expected) => {
  const entries = [
    buildKitEntry({
      ppeItemId: 'boots',
      alternativePpeItemIds: ['shoes'],
      replaceIntervalDays: 90,
    }),
    buildKitEntry({ ppeItemId: 'gloves' }),
  ];
  expect(getReplaceIntervalDays(buildPpeItem({ id }), buildKit({ entries }))).toBe(expected);
});

it('partitions only the active employees by coverage', () => {
  const files = [
    buildPpeFile({ id: 'equipped' }, { linesInUse: [buildLine()] }),
    buildPpeFile({ id: 'missing' }),
    buildPpeFile({ id: 'painter', jobTitle: 'Painter' }),
    buildPpeFile({ id: 'onLeave', status: 'on_leave' }),
    buildPpeFile({ id: 'terminated', status: 'terminated' }),
  ];
  expect(createCoverageClassifier(createKitIndex([buildKit()]), TODAY)(files)).toMatchObject({
    equipped: [{ employee: { id: 'equipped' } }],
    unequipped: [{ employee: { id: 'missing' } }],
    no_kit: [{ employee: { id: 'painter' } }],
  });
});

it.each([
  ['active', { kind: 'missing', count: 1 }],
  ['on_leave', { kind: 'noPpe', count: 0 }],
  ['terminated', { kind: 'noPpe', count: 0 }],
] as const)('summarizes a kit gap for the status %s as %j', (status, expected) => {
  const context = createDueContext({
    today: TODAY,
    timeZone: 'UTC',
    alertLeadDays: 0,
    ppeItems: [],
  });
  expect(getEmployeeSummary(buildPpeFile({ status }), context, buildKit())).toEqual(expected);
});

it('merges job titles by normalized name, largest headcount first', () => {
  const kit = buildKit();
  const companyTitles = [
    { name: 'Painter', employeeCount: 2 },
    { name: 'WELDER', employeeCount: 5 },
  ];
  expect(buildJobTitleOptions(companyTitles, ['Welder', 'Diver'], createKitIndex([kit]))).toEqual([
    { key: 'welder', name: 'WELDER', employeeCount: 5, kit },
    { key: 'painter', name: 'Painter', employeeCount: 2, kit: undefined },
    { key: 'diver', name: 'Diver', employeeCount: 0, kit: undefined },
  ]);
});

import { buildDashboardLists } from '../dashboard';
import { createDueContext, getLineDueState, getLineDueStatus } from '../dueState';
import { getEmployeeSummary } from '../employeeSummary';
import { buildLine, buildPpeFile, buildPpeItem, buildUnconfirmedDelivery } from './builders';

const context = createDueContext({
  today: '2026-03-01',
  timeZone: 'America/Sao_Paulo',
  alertLeadDays: 10,
  ppeItems: [buildPpeItem(), buildPpeItem({ id: 'mask', alertLeadDays: 0, disposable: true })],
});
const buildLineDue = (dueReplaceDate: string | null) => buildLine({ dueReplaceDate });
const overdueLine = buildLineDue('2026-02-28');
const overdueMask = { ...overdueLine, ppeItemId: 'mask' };
const pending = buildUnconfirmedDelivery();
const disputed = buildUnconfirmedDelivery({ id: 'disputed', confirmState: 'disputed' });

describe('due state', () => {
  it.each([
    ['2026-02-28', 'overdue'],
    ['2026-03-01', 'dueSoon'],
    ['2026-03-11', 'dueSoon'],
    ['2026-03-12', 'fine'],
    [null, 'none'],
  ])('classifies the due date %s as %s', (dueDate, expected) => {
    expect(getLineDueStatus(buildLineDue(dueDate), context)).toBe(expected);
  });

  it("prefers the item's lead days to the company's", () => {
    expect(getLineDueStatus(buildLine({ ppeItemId: 'mask' }), context)).toBe('fine');
  });

  it('reports the days left and the fraction of life used', () => {
    expect(getLineDueState(buildLineDue('2026-03-29'), context)).toEqual({
      status: 'fine',
      dueDate: '2026-03-29',
      daysLeft: 28,
      lifeUsedFraction: 0.5,
    });
  });

  it('caps the fraction of an overdue line at 1', () => {
    expect(getLineDueState(overdueLine, context)).toMatchObject({
      daysLeft: -1,
      lifeUsedFraction: 1,
    });
  });
});

describe('employee summary', () => {
  it.each([
    ['disputed', 1, { linesInUse: [overdueLine], unconfirmedDeliveries: [pending, disputed] }],
    ['overdue', 2, { linesInUse: [overdueLine, overdueMask], unconfirmedDeliveries: [pending] }],
    ['pending', 1, { linesInUse: [buildLine()], unconfirmedDeliveries: [pending] }],
    ['dueSoon', 1, { linesInUse: [buildLine(), buildLineDue(null)] }],
    ['upToDate', 1, { linesInUse: [buildLineDue(null)] }],
    ['noPpe', 0, {}],
  ])('reports %s as the most urgent fact', (kind, count, contents) => {
    expect(getEmployeeSummary(buildPpeFile({}, contents), context)).toEqual({ kind, count });
  });

  it("leaves disposables out of a terminated employee's unreturned lines", () => {
    const file = buildPpeFile({ status: 'terminated' }, { linesInUse: [overdueLine, overdueMask] });
    expect(getEmployeeSummary(file, context)).toEqual({ kind: 'notReturned', count: 1 });
  });
});

describe('dashboard lists', () => {
  it('splits lines at today and at 30 days, earliest first', () => {
    const dueDates = ['2026-04-01', '2026-03-31', '2026-03-01', '2026-02-28', '2026-01-05', null];
    const file = buildPpeFile({}, { linesInUse: dueDates.map(buildLineDue) });
    const { dueLines, overdueLines } = buildDashboardLists([file], context);
    expect(dueLines.map(({ line }) => line.dueReplaceDate)).toEqual(['2026-03-01', '2026-03-31']);
    expect(overdueLines.map(({ line }) => line.dueReplaceDate)).toEqual([
      '2026-01-05',
      '2026-02-28',
    ]);
  });

  it('separates pending from disputed deliveries', () => {
    const file = buildPpeFile({}, { unconfirmedDeliveries: [pending, disputed] });
    expect(buildDashboardLists([file], context)).toMatchObject({
      pendingDeliveries: [{ delivery: pending }],
      disputedDeliveries: [{ delivery: disputed }],
    });
  });

  it('lists only active employees', () => {
    const files = [buildPpeFile(), buildPpeFile({ id: 'ana', status: 'on_leave' })];
    expect(buildDashboardLists(files, context).activeEmployees).toEqual([files[0]]);
  });
});

import { countAlerts, deriveOpenAlerts } from '../alerts';
import { createDueContext } from '../dueState';
import type { PpeFile, PpeItem } from '../types';
import { buildLine, buildPpeFile, buildPpeItem } from './builders';

const TODAY = '2026-03-01';

function deriveAlerts(file: PpeFile, itemOverrides: Partial<PpeItem> = {}) {
  const ppeItems = [buildPpeItem(itemOverrides)];
  const context = createDueContext({ today: TODAY, timeZone: 'UTC', alertLeadDays: 10, ppeItems });
  return deriveOpenAlerts([file], ppeItems, context);
}

const linesInUse = ['2026-03-12', '2026-03-11', '2026-02-28', TODAY].map(dueReplaceDate =>
  buildLine({ id: dueReplaceDate, dueReplaceDate }),
);
const file = buildPpeFile({}, { linesInUse });

it('lists the lines within the lead days by due date', () => {
  expect(deriveAlerts(file).map(alert => alert.refId)).toEqual(['2026-02-28', TODAY, '2026-03-11']);
});

it('counts a line that is due today as upcoming', () => {
  expect(countAlerts(deriveAlerts(file), TODAY).replacementDue).toEqual({
    overdue: 1,
    upcoming: 2,
  });
});

it("omits a terminated employee's disposables", () => {
  const terminatedFile = buildPpeFile({ status: 'terminated' }, { linesInUse });
  expect(deriveAlerts(terminatedFile, { disposable: true })).toEqual([]);
});

it('reports an expiring certificate only while its item is in use', () => {
  const item = { certificateExpiry: '2026-01-01' };
  expect(deriveAlerts(file, item)[0]).toMatchObject({
    kind: 'certificate_expiry',
    refId: 'gloves',
  });
  expect(deriveAlerts(buildPpeFile(), item)).toEqual([]);
});

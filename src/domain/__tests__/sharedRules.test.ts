import sharedRules from '../../../testdata/shared-rules.json';
import { getEmployeeCoverage } from '../kits';
import { calculateDueDate, deductLineQuantity } from '../lines';
import { createSearchMatcher, getEmployeeSearchText, normalizeSearchText } from '../search';
import {
  buildKit,
  buildKitEntry,
  buildLine,
  buildPpeFile,
  buildUnconfirmedDelivery,
} from './builders';

it.each(sharedRules.dueDate)('due date: $name', ({ expected, ...options }) => {
  expect(calculateDueDate(options)).toBe(expected);
});

it.each(sharedRules.lineClosing)('line closing: $name', testCase => {
  const { remainingQuantity, returnedQuantity, expected } = testCase;
  const [line] = deductLineQuantity([buildLine({ remainingQuantity })], 'line', returnedQuantity);
  expect(line?.remainingQuantity ?? 0).toBe(expected.remainingQuantity);
  expect(line !== undefined).toBe(expected.state === 'in_use');
});

it.each(sharedRules.searchNormalization)('search normalization: $name', ({ text, expected }) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it.each(sharedRules.searchMatch)('search match: $name', testCase => {
  const { query, employeeName, registrationNo, expected } = testCase;
  const { employee } = buildPpeFile({ name: employeeName, registrationNo });
  expect(createSearchMatcher(query)(getEmployeeSearchText(employee))).toBe(expected);
});

it.each(sharedRules.kitGaps)('kit gaps: $name', ({ today, entries, linesInUse, expected }) => {
  const file = buildPpeFile(
    {},
    {
      linesInUse: linesInUse.map(({ confirmState, ...line }) =>
        buildLine({ ...line, deliveryId: confirmState }),
      ),
      unconfirmedDeliveries: (['pending', 'disputed'] as const).map(confirmState =>
        buildUnconfirmedDelivery({ id: confirmState, confirmState }),
      ),
    },
  );
  const kit = entries === null ? undefined : buildKit({ entries: entries.map(buildKitEntry) });
  const { status, missingEntries } = getEmployeeCoverage(file, kit, today);
  expect(missingEntries.map(entry => entry.ppeItemId)).toEqual(expected.missingPpeItemIds);
  expect(status).toBe(expected.coverage);
});

import sharedRules from '../../../testdata/shared-rules.json';
import { calculateDueDate, deductLineQuantity } from '../lines';
import { createSearchMatcher, getEmployeeSearchText, normalizeSearchText } from '../search';
import { buildLine, buildPpeFile } from './builders';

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

import { getDefaultTitle, getDocumentStatus } from '../documents';

it.each([
  ['Noise_survey 2026.PDF', 'Noise survey 2026'],
  ['NR-35 v1.2.jpeg', 'NR-35 v1.2'],
  ['Report 1.5', 'Report 1.5'],
])('derives a title from %s', (fileName, expectedTitle) => {
  expect(getDefaultTitle(fileName)).toBe(expectedTitle);
});

it.each([
  [null, false, 'valid'],
  ['2027-01-26', false, 'valid'],
  ['2027-01-25', false, 'expiring'],
  ['2027-01-10', false, 'expiring'],
  ['2027-01-09', false, 'expired'],
  ['2027-01-09', true, 'archived'],
])('classifies expiryDate %s with archived %s as %s', (expiryDate, archived, expectedStatus) => {
  const context = { today: '2027-01-10', dueSoonLimit: '2027-01-25' };
  expect(getDocumentStatus({ expiryDate, archived }, context)).toBe(expectedStatus);
});

import { renderHook } from '@testing-library/react-native';
import { initializeI18n } from '../i18n';
import { useFormatters } from './useFormatters';

function getFormatters(languageTag: string) {
  initializeI18n(languageTag);
  return renderHook(useFormatters).result.current;
}

it.each([
  ['en-US', '7 Dec 2026'],
  ['pt-PT', '7 dez 2026'],
  ['fr-FR', '7 Dec 2026'],
])('formats a calendar date for %s', (languageTag, expected) => {
  expect(getFormatters(languageTag).formatDate('2026-12-07')).toBe(expected);
});

it('omits only the current year from a short date', () => {
  const { formatShortDate } = getFormatters('en');

  expect(formatShortDate('2027-01-29', '2027-01-11')).toBe('29 Jan');
  expect(formatShortDate('2028-01-11', '2027-01-11')).toBe('11 Jan 2028');
});

it('formats a timestamp in the given time zone', () => {
  const { formatTimestamp } = getFormatters('en');

  expect(formatTimestamp('2027-03-02T01:30:00Z', 'America/Sao_Paulo')).toBe('1 Mar 2027, 22:30');
});

it('groups digits by language', () => {
  expect(getFormatters('pt-BR').formatNumber(12500)).toBe('12.500');
});

it.each([
  ['en', -120, '4 months overdue'],
  ['en', -5, '5 days overdue'],
  ['en', -1, '1 day overdue'],
  ['en', 0, 'Due today'],
  ['en', 18, 'In 18 days'],
  ['en', 330, 'In 11 months'],
  ['pt-BR', -1, 'Vencido há 1 dia'],
  ['pt-BR', 330, 'Em 11 meses'],
])('formats a due phrase in %s for %i days', (languageTag, dayCount, expected) => {
  expect(getFormatters(languageTag).formatDuePhrase(dayCount)).toBe(expected);
});

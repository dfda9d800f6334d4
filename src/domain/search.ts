import type { Employee } from './types';

/** Lowercases `text`, removes its diacritics and collapses its whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a predicate over normalized text: it must contain every word of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return normalizedText => words.every(word => normalizedText.includes(word));
}

const searchTextCache = new WeakMap<Employee, string>();

/** Returns the normalized name and registration number, which is also the sort key. */
export function getEmployeeSearchText(employee: Employee): string {
  let searchText = searchTextCache.get(employee);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${employee.name} ${employee.registrationNo}`);
    searchTextCache.set(employee, searchText);
  }
  return searchText;
}

/** Orders by code unit, which suits normalized text and calendar dates. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

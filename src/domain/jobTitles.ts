import type { KitIndex } from './kits';
import { compareText, normalizeSearchText } from './search';
import type { JobTitle, Kit } from './types';

export interface JobTitleOption {
  /** The normalized name. */
  key: string;
  name: string;
  employeeCount: number;
  kit: Kit | undefined;
}

/**
 * Merges `companyTitles` with `additionalNames`, which count as titles without employees. Returns
 * one option per normalized name, largest headcount first.
 */
export function buildJobTitleOptions(
  companyTitles: readonly Pick<JobTitle, 'name' | 'employeeCount'>[],
  additionalNames: readonly string[],
  kitIndex: KitIndex,
): JobTitleOption[] {
  const optionsByKey = new Map<string, JobTitleOption>();
  const titles = [...companyTitles, ...additionalNames.map(name => ({ name, employeeCount: 0 }))];
  for (const { name, employeeCount } of titles) {
    const key = normalizeSearchText(name);
    if (!optionsByKey.has(key)) {
      optionsByKey.set(key, { key, name, employeeCount, kit: kitIndex.get(key) });
    }
  }
  return [...optionsByKey.values()].sort(
    (first, second) =>
      second.employeeCount - first.employeeCount || compareText(first.key, second.key),
  );
}

/** Returns the `options` that match one of `names`. */
export function filterJobTitleOptions(
  options: JobTitleOption[],
  names: readonly string[],
): JobTitleOption[] {
  const keys = new Set(names.map(normalizeSearchText));
  return options.filter(option => keys.has(option.key));
}

export function sumEmployeeCounts(options: JobTitleOption[]): number {
  return options.reduce((total, option) => total + option.employeeCount, 0);
}

import { countDaysBetween } from './dates';
import type { DueContext, DueStatus } from './dueState';
import { createSearchMatcher, normalizeSearchText } from './search';
import type { PpeCategory, PpeFile, PpeItem } from './types';

/** In display order, from head to feet. */
export const PPE_CATEGORIES = [
  'head',
  'eyes',
  'hearing',
  'respiratory',
  'hands',
  'feet',
  'body',
  'fall',
  'other',
] as const satisfies readonly PpeCategory[];

export type CatalogFilter = 'all' | 'archived' | PpeCategory;

/** Only the filter "archived" includes archived items. */
export function filterCatalog(
  items: readonly PpeItem[],
  filter: CatalogFilter,
  query = '',
): PpeItem[] {
  const matchesQuery = createSearchMatcher(query);
  return items.filter(
    item =>
      item.archived === (filter === 'archived') &&
      (filter === 'all' || filter === 'archived' || filter === item.category) &&
      matchesQuery(
        normalizeSearchText(`${item.name} ${item.certificateNo} ${item.manufacturer ?? ''}`),
      ),
  );
}

/** Classifies `certificateExpiry` by the item's lead days. `daysLeft` is negative after expiry. */
export function getCertificateState(
  item: PpeItem,
  context: DueContext,
): { status: DueStatus; daysLeft: number } {
  if (item.certificateExpiry === null) {
    return { status: 'none', daysLeft: Infinity };
  }
  const daysLeft = countDaysBetween(context.today, item.certificateExpiry);
  if (daysLeft < 0) {
    return { status: 'overdue', daysLeft };
  }
  const limit = context.dueSoonLimitsByItemId.get(item.id) ?? context.dueSoonLimit;
  return { status: item.certificateExpiry <= limit ? 'dueSoon' : 'fine', daysLeft };
}

/**
 * Returns a quarter of `intervalDays` when `companyLeadDays` would raise an alert on the day of
 * the delivery, and null otherwise.
 */
export function suggestLeadDays(intervalDays: number, companyLeadDays: number): number | null {
  return intervalDays <= companyLeadDays ? Math.floor(intervalDays / 4) : null;
}

/** Returns the total remaining quantity by ppeItemId. */
export function sumQuantitiesInUse(files: readonly PpeFile[]): ReadonlyMap<string, number> {
  const quantities = new Map<string, number>();
  for (const { ppeItemId, remainingQuantity } of files.flatMap(file => file.linesInUse)) {
    quantities.set(ppeItemId, (quantities.get(ppeItemId) ?? 0) + remainingQuantity);
  }
  return quantities;
}

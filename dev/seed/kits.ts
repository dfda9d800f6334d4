import type { Kit, KitInput } from '../../src/domain/types';
import type { ItemKey } from './catalog';
import type { SeedScope } from './workforce';

export interface KitDetails {
  name: string;
  jobTitles: string[];
  itemKeys: ItemKey[];
  /** By the key of the entry's item. */
  alternatives?: Partial<Record<ItemKey, ItemKey[]>>;
  /** By the key of the entry's item. */
  intervalOverrides?: Partial<Record<ItemKey, number>>;
}

export function createKit(
  { companyApi, catalog }: Pick<SeedScope, 'companyApi' | 'catalog'>,
  { name, jobTitles, itemKeys, alternatives, intervalOverrides }: KitDetails,
): Promise<Kit> {
  const input: KitInput = {
    name,
    jobTitles,
    entries: itemKeys.map(itemKey => ({
      ppeItemId: catalog[itemKey].id,
      alternativePpeItemIds: (alternatives?.[itemKey] ?? []).map(key => catalog[key].id),
      quantity: catalog[itemKey].usualQuantity,
      replaceIntervalDays: intervalOverrides?.[itemKey] ?? null,
    })),
  };
  return companyApi.post('/kits', input);
}

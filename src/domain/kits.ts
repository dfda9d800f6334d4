import { normalizeSearchText } from './search';
import type { CalendarDate, Kit, KitEntry, LineInUse, PpeFile, PpeItem } from './types';

/** Kits by normalized job title. */
export type KitIndex = ReadonlyMap<string, Kit>;

export type CoverageStatus = 'equipped' | 'unequipped' | 'no_kit';

export interface EmployeeCoverage {
  status: CoverageStatus;
  missingEntries: KitEntry[];
  /** Includes lines of items outside the kit. Empty when the status is `no_kit`. */
  overdueLines: LineInUse[];
}

export function createKitIndex(kits: readonly Kit[]): KitIndex {
  return new Map(
    kits
      .filter(kit => !kit.archived)
      .flatMap(kit => kit.jobTitles.map(title => [normalizeSearchText(title), kit] as const)),
  );
}

/** Matches `jobTitle` regardless of case, accents and repeated whitespace. */
export function findKit(kitIndex: KitIndex, jobTitle: string): Kit | undefined {
  return kitIndex.get(normalizeSearchText(jobTitle));
}

export function listEntryItemIds(entry: KitEntry): string[] {
  return [entry.ppeItemId, ...entry.alternativePpeItemIds];
}

/** True when `ppeItemId` is the item of `entry` or one of its alternatives. */
export function isEntryItem(entry: KitEntry, ppeItemId: string): boolean {
  return entry.ppeItemId === ppeItemId || entry.alternativePpeItemIds.includes(ppeItemId);
}

/** Returns the entries of `kit` that have no undisputed line in use. Quantities are not compared. */
export function findKitGaps(file: PpeFile, kit: Kit | undefined): KitEntry[] {
  const isDisputed = (line: LineInUse) =>
    file.unconfirmedDeliveries.some(
      ({ id, confirmState }) => id === line.deliveryId && confirmState === 'disputed',
    );
  return (kit?.entries ?? []).filter(
    entry => !file.linesInUse.some(line => isEntryItem(entry, line.ppeItemId) && !isDisputed(line)),
  );
}

/** Returns the interval override of the entry of `kit` that has `item`, or else the item's own. */
export function getReplaceIntervalDays(
  item: Pick<PpeItem, 'id' | 'replaceIntervalDays'>,
  kit: Kit | undefined,
): number | null {
  const entry = kit?.entries.find(candidate => isEntryItem(candidate, item.id));
  return entry?.replaceIntervalDays ?? item.replaceIntervalDays;
}

/** Ignores the employee's status: the caller decides which employees count. */
export function getEmployeeCoverage(
  file: PpeFile,
  kit: Kit | undefined,
  today: CalendarDate,
): EmployeeCoverage {
  if (kit === undefined) {
    return { status: 'no_kit', missingEntries: [], overdueLines: [] };
  }
  const missingEntries = findKitGaps(file, kit);
  const overdueLines = file.linesInUse.filter(
    line => line.dueReplaceDate !== null && line.dueReplaceDate < today,
  );
  const isEquipped = missingEntries.length === 0 && overdueLines.length === 0;
  return { status: isEquipped ? 'equipped' : 'unequipped', missingEntries, overdueLines };
}

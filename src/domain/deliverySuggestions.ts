import { getCalendarDate } from './dates';
import { createDraftLine, MAX_LINE_COUNT, type DraftLine } from './deliveryDraft';
import type { DueContext } from './dueState';
import { findKitGaps, isEntryItem } from './kits';
import { createLineClosing, isLineDue } from './lineClosing';
import { sortLinesByDueDate } from './lines';
import type { Kit, KitEntry, LineInUse, PpeFile, PpeItem } from './types';

type PpeItemsById = ReadonlyMap<string, PpeItem>;

function listEntryItems(entry: KitEntry, itemsById: PpeItemsById): PpeItem[] {
  return [entry.ppeItemId, ...entry.alternativePpeItemIds]
    .flatMap(id => itemsById.get(id) ?? [])
    .filter(item => !item.archived);
}

/** Returns the unarchived items that satisfy the same entry of `kit` as `ppeItemId`, inclusive. */
export function listInterchangeableItems(
  ppeItemId: string,
  kit: Kit | undefined,
  itemsById: PpeItemsById,
): PpeItem[] {
  const entry = kit?.entries.find(candidate => isEntryItem(candidate, ppeItemId));
  return entry ? listEntryItems(entry, itemsById) : [];
}

/** `lastSizes` is the snapshot's only trace of an item whose lines are all closed. */
function choosePreferredItem(items: PpeItem[], file: PpeFile): PpeItem | undefined {
  return items.find(item => item.id in file.lastSizes) ?? items[0];
}

/**
 * Returns the lines that the employee needs today: a replacement of each due line, then the
 * missing entries of `kit`. Never suggests an archived item, nor anything after a termination.
 */
export function suggestDeliveryLines(
  file: PpeFile,
  kit: Kit | undefined,
  itemsById: PpeItemsById,
  context: DueContext,
): DraftLine[] {
  const { status } = file.employee;
  if (status === 'terminated') {
    return [];
  }

  // An interval within the lead days makes a line due soon from the day of its delivery.
  const needsReplacement = (line: LineInUse) =>
    isLineDue(line, context) && getCalendarDate(line.deliveredAt, context.timeZone) < context.today;

  const replacements = sortLinesByDueDate(file.linesInUse.filter(needsReplacement)).flatMap(
    line => {
      const sameItem = itemsById.get(line.ppeItemId);
      const item = sameItem?.archived
        ? choosePreferredItem(listInterchangeableItems(line.ppeItemId, kit, itemsById), file)
        : sameItem;
      return item ? createDraftLine(item, file, createLineClosing(line, status, context)) : [];
    },
  );

  const missingLines = findKitGaps(file, kit)
    // A disputed line can be both due and a gap.
    .filter(entry => !replacements.some(line => isEntryItem(entry, line.ppeItemId)))
    .flatMap(entry => {
      const item = choosePreferredItem(listEntryItems(entry, itemsById), file);
      return item ? { ...createDraftLine(item, file, null), quantity: entry.quantity } : [];
    });

  return [...replacements, ...missingLines].slice(0, MAX_LINE_COUNT);
}

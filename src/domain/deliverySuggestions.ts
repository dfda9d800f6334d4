import { countDaysBetween, getCalendarDate } from './dates';
import { createDraftLine, MAX_LINE_COUNT, type DraftLine } from './deliveryDraft';
import { getDueSoonLimit, type DueContext } from './dueState';
import { findKitGaps, isEntryItem } from './kits';
import { createLineClosing, isLineDue } from './lineClosing';
import { sortLinesByDueDate } from './lines';
import type { Kit, KitEntry, LineInUse, PpeFile, PpeItem } from './types';

const REPLACEMENT_LIFETIME_FRACTION = 1 / 4;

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
 * A line whose lifetime does not exceed the lead days is due soon from its delivery date, so it
 * qualifies only in the last REPLACEMENT_LIFETIME_FRACTION of that lifetime, or when overdue.
 */
function needsReplacement(line: LineInUse, context: DueContext): boolean {
  if (line.dueReplaceDate === null || !isLineDue(line, context)) {
    return false;
  }
  const deliveryDate = getCalendarDate(line.deliveredAt, context.timeZone);
  const lifetimeDays = countDaysBetween(deliveryDate, line.dueReplaceDate);
  const leadDays = countDaysBetween(context.today, getDueSoonLimit(line, context));
  const daysLeft = countDaysBetween(context.today, line.dueReplaceDate);
  return (
    deliveryDate < context.today &&
    (lifetimeDays > leadDays || daysLeft <= lifetimeDays * REPLACEMENT_LIFETIME_FRACTION)
  );
}

/**
 * Returns a line that replaces `line` with the same item or, when that is archived, with an
 * alternative from `kit`. Returns undefined when no unarchived item qualifies.
 */
export function createReplacementLine(
  line: LineInUse,
  file: PpeFile,
  kit: Kit | undefined,
  itemsById: PpeItemsById,
  context: DueContext,
): DraftLine | undefined {
  const sameItem = itemsById.get(line.ppeItemId);
  const item = sameItem?.archived
    ? choosePreferredItem(listInterchangeableItems(line.ppeItemId, kit, itemsById), file)
    : sameItem;
  return (
    item && createDraftLine(item, file, createLineClosing(line, file.employee.status, context))
  );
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
  if (file.employee.status === 'terminated') {
    return [];
  }

  const dueLines = file.linesInUse.filter(line => needsReplacement(line, context));
  const replacements = sortLinesByDueDate(dueLines).flatMap(
    line => createReplacementLine(line, file, kit, itemsById, context) ?? [],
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

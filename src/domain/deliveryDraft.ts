import { v4 as createUuid } from 'uuid';

import { getCalendarDate } from './dates';
import type { DueContext } from './dueState';
import { createLineClosing, getClosingFields, isLineDue, type LineClosing } from './lineClosing';
import type {
  CalendarDate,
  DeliveryLineInput,
  LineInUse,
  PpeCategory,
  PpeFile,
  PpeItem,
} from './types';

export const MIN_QUANTITY = 1;
export const MAX_QUANTITY = 99;
export const MAX_LINE_COUNT = 50;
export const MAX_LOT_LENGTH = 200;
export const MAX_CERTIFICATE_LENGTH = 50;

/** An unsaved delivery line. It holds its own copy of the values that are displayed and sent. */
export interface DraftLine {
  id: string;
  ppeItemId: string;
  itemName: string;
  category: PpeCategory;
  certificateNo: string;
  quantity: number;
  size: string | null;
  lot: string;
  productExpiry: CalendarDate | null;
  closing: LineClosing | null;
}

/** Returns a line of `item` in the employee's last size, in the quantity that `closing` closes. */
export function createDraftLine(
  item: PpeItem,
  file: PpeFile,
  closing: LineClosing | null,
): DraftLine {
  return {
    id: createUuid(),
    ppeItemId: item.id,
    itemName: item.name,
    category: item.category,
    certificateNo: item.certificateNo,
    quantity: closing?.quantity ?? MIN_QUANTITY,
    size: file.lastSizes[item.id] ?? null,
    lot: '',
    productExpiry: null,
    closing,
  };
}

/** Returns `line` for another item. Its id, quantity and closing stay; the item's details reset. */
export function switchLineItem(line: DraftLine, item: PpeItem, file: PpeFile): DraftLine {
  return { ...createDraftLine(item, file, line.closing), id: line.id, quantity: line.quantity };
}

/** A line cannot be replaced on a date before its own delivery. */
export function isReplaceableOn(line: LineInUse, date: CalendarDate, timeZone: string): boolean {
  return getCalendarDate(line.deliveredAt, timeZone) <= date;
}

/** Returns the oldest line in use of the item that a delivery dated `date` can replace. */
export function findReplaceableLine(
  file: PpeFile,
  ppeItemId: string,
  date: CalendarDate,
  timeZone: string,
): LineInUse | undefined {
  return file.linesInUse
    .filter(line => line.ppeItemId === ppeItemId && isReplaceableOn(line, date, timeZone))
    .sort((first, second) => Date.parse(first.deliveredAt) - Date.parse(second.deliveredAt))[0];
}

/** Returns a line of `item` that replaces the one in use when that is due or `item` is disposable. */
export function suggestDraftLine(
  item: PpeItem,
  file: PpeFile,
  date: CalendarDate,
  context: DueContext,
): DraftLine {
  const lineInUse = findReplaceableLine(file, item.id, date, context.timeZone);
  const closing =
    lineInUse && (item.disposable || isLineDue(lineInUse, context))
      ? createLineClosing(lineInUse, file.employee.status, context)
      : null;
  return createDraftLine(item, file, closing);
}

/** False when the line carries another certificate than the item's, whose expiry is unknown. */
export function hasExpiredCertificate(line: DraftLine, item: PpeItem, date: CalendarDate): boolean {
  return (
    line.certificateNo.trim() === item.certificateNo &&
    item.certificateExpiry !== null &&
    item.certificateExpiry < date
  );
}

export function createLineInput(line: DraftLine): DeliveryLineInput {
  const { id, ppeItemId, itemName, quantity, size, productExpiry, closing } = line;
  return {
    id,
    ppeItemId,
    itemName,
    quantity,
    // An empty size means none. A null would default to the employee's last size.
    size: size ?? '',
    productExpiry,
    certificateNo: line.certificateNo.trim(),
    lot: line.lot.trim() || null,
    ...(closing && { replacedLine: { returnId: closing.returnId, ...getClosingFields(closing) } }),
  };
}

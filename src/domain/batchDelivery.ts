import { v4 as createUuid } from 'uuid';

import { MAX_LINE_COUNT, suggestDraftLine, type DraftLine } from './deliveryDraft';
import { createReplacementLine } from './deliverySuggestions';
import type { DueContext } from './dueState';
import type { Alert, Employee, Kit, PpeFile, PpeItem } from './types';

export const MAX_BATCH_EMPLOYEE_COUNT = 50;

/** A selected employee or, with `lineId`, one of their lines in use to replace. */
export interface BatchTarget {
  employeeId: string;
  lineId?: string;
}

/** One employee's unsaved delivery within a batch. */
export interface BatchEntry {
  deliveryId: string;
  employeeId: string;
  /** A copy, because the employee can leave the snapshot during the batch. */
  employeeName: string;
  lines: DraftLine[];
}

export type ItemTotal = Pick<DraftLine, 'ppeItemId' | 'itemName' | 'category'> & {
  quantity: number;
  /** In the catalog's order. A null `size`, which sorts last, counts the lines without one. */
  sizes: { size: string | null; quantity: number }[];
};

/** Returns null for a terminated employee. */
export function getEmployeeTarget(employee: Pick<Employee, 'id' | 'status'>): BatchTarget | null {
  return employee.status === 'terminated' ? null : { employeeId: employee.id };
}

/** Returns null for a certificate alert and for a terminated employee's line. */
export function getAlertTarget({ kind, employee, refId }: Alert): BatchTarget | null {
  const target = kind === 'replacement_due' && employee ? getEmployeeTarget(employee) : null;
  return target && { ...target, lineId: refId };
}

export function isSameTarget(first: BatchTarget, second: BatchTarget): boolean {
  return first.employeeId === second.employeeId && first.lineId === second.lineId;
}

export function listEmployeeIds(targets: readonly BatchTarget[]): string[] {
  return [...new Set(targets.map(target => target.employeeId))];
}

/** Appends the new `candidates`, except those of employees past MAX_BATCH_EMPLOYEE_COUNT. */
export function addTargets(targets: BatchTarget[], candidates: BatchTarget[]): BatchTarget[] {
  const employeeIds = new Set(
    listEmployeeIds([...targets, ...candidates]).slice(0, MAX_BATCH_EMPLOYEE_COUNT),
  );
  const newTargets = candidates.filter(
    candidate =>
      employeeIds.has(candidate.employeeId) &&
      !targets.some(target => isSameTarget(target, candidate)),
  );
  return [...targets, ...newTargets];
}

export function canReceiveDelivery(file: PpeFile | undefined): file is PpeFile {
  return file !== undefined && file.employee.status !== 'terminated';
}

interface BatchSource {
  getFile: (employeeId: string) => PpeFile | undefined;
  getKit: (employeeId: string) => Kit | undefined;
  suggestLines: (file: PpeFile) => DraftLine[];
  itemsById: ReadonlyMap<string, PpeItem>;
  context: DueContext;
}

function createReplacementLines(file: PpeFile, lineIds: string[], source: BatchSource) {
  const kit = source.getKit(file.employee.id);
  return file.linesInUse
    .filter(line => lineIds.includes(line.id))
    .flatMap(
      line => createReplacementLine(line, file, kit, source.itemsById, source.context) ?? [],
    );
}

/** Returns one entry per employee, which replaces the targeted lines or holds the suggested ones. */
export function createBatchEntries(targets: BatchTarget[], source: BatchSource): BatchEntry[] {
  return listEmployeeIds(targets).flatMap(employeeId => {
    const file = source.getFile(employeeId);
    if (file === undefined) {
      return [];
    }
    const lineIds = targets.flatMap(target =>
      target.employeeId === employeeId ? (target.lineId ?? []) : [],
    );
    const lines =
      lineIds.length > 0
        ? createReplacementLines(file, lineIds, source)
        : source.suggestLines(file);
    return { deliveryId: createUuid(), employeeId, employeeName: file.employee.name, lines };
  });
}

/** Appends a line for each of `items` that `lines` lacks, up to MAX_LINE_COUNT lines. */
export function addItemLines(
  lines: DraftLine[],
  items: PpeItem[],
  file: PpeFile,
  context: DueContext,
): DraftLine[] {
  const newLines = items
    .filter(item => !lines.some(line => line.ppeItemId === item.id))
    .slice(0, Math.max(MAX_LINE_COUNT - lines.length, 0))
    .map(item => suggestDraftLine(item, file, context.today, context));
  return [...lines, ...newLines];
}

/** Limits each closing to what `file` still has in use. A closed line leaves a plain delivery. */
export function reconcileClosings(lines: DraftLine[], file: PpeFile): DraftLine[] {
  return lines.map(line => {
    const { closing } = line;
    const lineInUse = file.linesInUse.find(({ id }) => id === closing?.line.id);
    if (closing === null || lineInUse === undefined) {
      return { ...line, closing: null };
    }
    const quantity = Math.min(closing.quantity, lineInUse.remainingQuantity);
    return { ...line, closing: { ...closing, line: lineInUse, quantity } };
  });
}

// An empty quantity input is NaN.
const sumQuantities = (lines: DraftLine[]) =>
  lines.reduce((sum, line) => sum + (line.quantity || 0), 0);

/** Sums `lines` by item and size, in order of item name. */
export function calculateItemTotals(
  lines: DraftLine[],
  itemsById: ReadonlyMap<string, PpeItem>,
): ItemTotal[] {
  return [...new Map(lines.map(line => [line.ppeItemId, line])).values()]
    .map(({ ppeItemId, itemName, category }) => {
      const itemLines = lines.filter(line => line.ppeItemId === ppeItemId);
      const knownSizes = new Set([
        ...(itemsById.get(ppeItemId)?.sizes ?? []),
        ...itemLines.flatMap(line => line.size ?? []),
      ]);
      const sizes = (knownSizes.size === 0 ? [] : [...knownSizes, null])
        .map(size => ({
          size,
          quantity: sumQuantities(itemLines.filter(line => line.size === size)),
        }))
        .filter(({ quantity }) => quantity > 0);
      return { ppeItemId, itemName, category, quantity: sumQuantities(itemLines), sizes };
    })
    .sort((first, second) => first.itemName.localeCompare(second.itemName));
}

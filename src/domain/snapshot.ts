import { compareText, getEmployeeSearchText } from './search';
import type { PpeFile, SnapshotPage, SnapshotReferenceData } from './types';

export interface Scope {
  companyId: string;
  /** Null means all units. */
  unitId: string | null;
}

/** The local copy of one scope, as of `cursor`. */
export interface Snapshot {
  scope: Scope;
  cursor: string;
  /** Increases with every pull that advances the cursor. */
  revision: number;
  referenceData: SnapshotReferenceData;
  /** Ordered by employee name. */
  ppeFiles: PpeFile[];
}

export function isSameScope(first: Scope | null, second: Scope | null): boolean {
  return first?.companyId === second?.companyId && first?.unitId === second?.unitId;
}

export function comparePpeFiles(first: PpeFile, second: PpeFile): number {
  return compareText(getEmployeeSearchText(first.employee), getEmployeeSearchText(second.employee));
}

/** Merges two ordered lists in linear time. */
export function mergeOrderedFiles(first: PpeFile[], second: PpeFile[]): PpeFile[] {
  const merged: PpeFile[] = [];
  let secondIndex = 0;
  for (const file of first) {
    let candidate = second[secondIndex];
    while (candidate !== undefined && comparePpeFiles(candidate, file) < 0) {
      merged.push(candidate);
      candidate = second[++secondIndex];
    }
    merged.push(file);
  }
  return merged.concat(second.slice(secondIndex));
}

/**
 * Applies the `pages` of one complete pull of `scope`. Unchanged files keep their identity, and a
 * pull without changes returns `previous` itself.
 */
export function applySnapshotPages(
  previous: Snapshot | null,
  scope: Scope,
  pages: SnapshotPage[],
): Snapshot {
  let base = previous !== null && isSameScope(previous.scope, scope) ? previous : null;
  let referenceData = base?.referenceData;
  let cursor = base?.cursor;
  // Null marks an employee who left the scope.
  const changes = new Map<string, PpeFile | null>();

  for (const page of pages) {
    if (page.isReset) {
      base = null;
      changes.clear();
    }
    cursor = page.cursor;
    referenceData = page.referenceData ?? referenceData;
    page.removedEmployeeIds.forEach(employeeId => changes.set(employeeId, null));
    page.ppeFiles.forEach(file => changes.set(file.employee.id, file));
  }
  if (cursor === undefined || referenceData === undefined) {
    throw new Error(
      `The snapshot feed of company ${scope.companyId} has no cursor or referenceData`,
    );
  }

  if (base?.cursor === cursor && base.referenceData === referenceData && changes.size === 0) {
    return base;
  }
  let ppeFiles = base?.ppeFiles ?? [];
  if (changes.size > 0) {
    ppeFiles = mergeOrderedFiles(
      ppeFiles.filter(file => !changes.has(file.employee.id)),
      [...changes.values()].filter(file => file !== null).sort(comparePpeFiles),
    );
  }
  return { scope, cursor, revision: (previous?.revision ?? 0) + 1, referenceData, ppeFiles };
}

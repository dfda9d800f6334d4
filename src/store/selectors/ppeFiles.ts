import { createSelector } from '@reduxjs/toolkit';

import { deriveOpenAlerts } from '../../domain/alerts';
import { sumQuantitiesInUse } from '../../domain/catalog';
import { buildDashboardLists, type EmployeeLine } from '../../domain/dashboard';
import {
  countEmployeesByStatus,
  findRegistrationNoOwner,
  listJobTitles,
} from '../../domain/employeeRoster';
import { isRefusedWithCode, type QueueEntry } from '../../domain/queueEntry';
import { applyQueueEntry, createEmptyPpeFile } from '../../domain/queueOperations';
import { comparePpeFiles, mergeOrderedFiles, type Scope } from '../../domain/snapshot';
import type { PpeFile } from '../../domain/types';
import type { RootState } from '../types';
import { selectQueueEntriesByEmployeeId, selectQueueEntry } from './queue';
import { selectCatalog, selectDueContext, selectIsCompanyArchived, selectSnapshot } from './scope';

const NO_FILES: PpeFile[] = [];

const selectServerFiles = (state: RootState) => selectSnapshot(state)?.ppeFiles ?? NO_FILES;

const selectServerFilesById = createSelector([selectServerFiles], files => {
  const filesById = new Map<string, PpeFile>();
  files.forEach(file => filesById.set(file.employee.id, file));
  return filesById;
});

/** Returns the file of the employee that one of `entries` adds to `scope`. */
function createAddedFile(entries: QueueEntry[], scope: Scope | undefined): PpeFile | undefined {
  const employee = entries.find(entry => entry.kind === 'employee')?.employee;
  const isInScope =
    employee !== undefined &&
    employee.companyId === scope?.companyId &&
    (scope.unitId === null || scope.unitId === employee.unitId);
  return isInScope ? createEmptyPpeFile(employee) : undefined;
}

/** Holds only the employees with queue entries, so a save does not copy the other files. */
const selectQueuedFilesById = createSelector(
  [
    selectServerFilesById,
    selectQueueEntriesByEmployeeId,
    (state: RootState) => selectSnapshot(state)?.scope,
  ],
  (serverFilesById, entriesByEmployeeId, scope) => {
    const filesById = new Map<string, PpeFile>();
    entriesByEmployeeId.forEach((entries, employeeId) => {
      const appliedEntries = entries.filter(entry => entry.state.status !== 'failed');
      const baseFile = serverFilesById.get(employeeId) ?? createAddedFile(appliedEntries, scope);
      if (baseFile !== undefined) {
        filesById.set(employeeId, appliedEntries.reduce(applyQueueEntry, baseFile));
      }
    });
    return filesById;
  },
);

/** The file with its queue entries applied. Undefined for an employee outside the active scope. */
export const selectPpeFile = (state: RootState, employeeId: string) =>
  selectQueuedFilesById(state).get(employeeId) ?? selectServerFilesById(state).get(employeeId);

/** Every file of the active scope with its queue entries applied, ordered by employee name. */
export const selectPpeFiles = createSelector(
  [selectServerFiles, selectServerFilesById, selectQueuedFilesById],
  (files, serverFilesById, queuedFilesById) =>
    queuedFilesById.size === 0
      ? files
      : mergeOrderedFiles(
          files.map(file => queuedFilesById.get(file.employee.id) ?? file),
          [...queuedFilesById.values()]
            .filter(file => !serverFilesById.has(file.employee.id))
            .sort(comparePpeFiles),
        ),
);

/** The snapshot's employee whose registration number caused the refusal of the entry `entryId`. */
export function selectExistingEmployee(state: RootState, entryId: string) {
  const entry = selectQueueEntry(state, entryId);
  return entry?.kind === 'employee' &&
    entry.companyId === selectSnapshot(state)?.scope.companyId &&
    isRefusedWithCode(entry, 'duplicate_registration_no')
    ? findRegistrationNoOwner(selectServerFiles(state), entry.input)
    : undefined;
}

export const selectEmployeeCounts = createSelector([selectPpeFiles], countEmployeesByStatus);

export const selectJobTitles = createSelector([selectPpeFiles], listJobTitles);

export const selectDashboardLists = createSelector(
  [selectPpeFiles, selectDueContext],
  buildDashboardLists,
);

/** The open alerts according to the snapshot and the queue. An archived company has none. */
export const selectDerivedAlerts = createSelector(
  [selectPpeFiles, selectCatalog, selectDueContext, selectIsCompanyArchived],
  (files, items, context, isArchived) =>
    isArchived ? [] : deriveOpenAlerts(files, items, context),
);

/** The lines in use of one item with their employees, ordered by employee name. */
export const selectAssignedEmployees = createSelector(
  [selectPpeFiles, (_state: RootState, ppeItemId: string) => ppeItemId],
  (files, ppeItemId): EmployeeLine[] =>
    files.flatMap(({ employee, linesInUse }) =>
      linesInUse.filter(line => line.ppeItemId === ppeItemId).map(line => ({ employee, line })),
    ),
);

/** The lines that are in use in the snapshot and closed by a queue entry. */
export const selectQueueClosedLines = createSelector(
  [selectServerFilesById, selectQueuedFilesById],
  (serverFilesById, queuedFilesById) =>
    [...queuedFilesById].flatMap(([employeeId, { linesInUse }]) =>
      (serverFilesById.get(employeeId)?.linesInUse ?? []).filter(
        serverLine => !linesInUse.some(line => line.id === serverLine.id),
      ),
    ),
);

/** The quantity in use in the active scope, by ppeItemId. */
export const selectQuantitiesInUse = createSelector([selectPpeFiles], sumQuantitiesInUse);

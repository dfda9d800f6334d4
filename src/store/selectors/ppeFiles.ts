import { createSelector } from '@reduxjs/toolkit';

import { sumQuantitiesInUse } from '../../domain/catalog';
import { buildDashboardLists, type EmployeeLine } from '../../domain/dashboard';
import { countEmployeesByStatus, listJobTitles } from '../../domain/employeeRoster';
import { applyQueueEntry } from '../../domain/queueOperations';
import type { PpeFile } from '../../domain/types';
import type { RootState } from '../types';
import { selectQueueEntriesByEmployeeId } from './queue';
import { selectDueContext, selectSnapshot } from './scope';

const NO_FILES: PpeFile[] = [];

const selectServerFiles = (state: RootState) => selectSnapshot(state)?.ppeFiles ?? NO_FILES;

const selectServerFilesById = createSelector([selectServerFiles], files => {
  const filesById = new Map<string, PpeFile>();
  files.forEach(file => filesById.set(file.employee.id, file));
  return filesById;
});

/** Holds only the employees with queue entries, so a save does not copy the other files. */
const selectQueuedFilesById = createSelector(
  [selectServerFilesById, selectQueueEntriesByEmployeeId],
  (serverFilesById, entriesByEmployeeId) => {
    const filesById = new Map<string, PpeFile>();
    entriesByEmployeeId.forEach((entries, employeeId) => {
      const serverFile = serverFilesById.get(employeeId);
      if (serverFile !== undefined) {
        const appliedEntries = entries.filter(entry => entry.state.status !== 'failed');
        filesById.set(employeeId, appliedEntries.reduce(applyQueueEntry, serverFile));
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
  [selectServerFiles, selectQueuedFilesById],
  (files, queuedFilesById) =>
    queuedFilesById.size === 0
      ? files
      : files.map(file => queuedFilesById.get(file.employee.id) ?? file),
);

export const selectEmployeeCounts = createSelector([selectServerFiles], countEmployeesByStatus);

export const selectJobTitles = createSelector([selectServerFiles], listJobTitles);

export const selectDashboardLists = createSelector(
  [selectPpeFiles, selectDueContext],
  buildDashboardLists,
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

import { createSelector } from '@reduxjs/toolkit';

import { createCoverageClassifier } from '../../domain/coverage';
import { createKitIndex, findKit } from '../../domain/kits';
import type { Kit } from '../../domain/types';
import type { RootState } from '../types';
import { selectPpeFile, selectPpeFiles } from './ppeFiles';
import { selectSnapshot, selectToday } from './scope';

const NO_KITS: Kit[] = [];

/** Archived kits included. */
export const selectKits = (state: RootState) =>
  selectSnapshot(state)?.referenceData.kits ?? NO_KITS;

/** The argument of findKit. */
export const selectKitIndex = createSelector([selectKits], createKitIndex);

/** Undefined when the job title has no kit, or the employee is outside the active scope. */
export function selectEmployeeKit(state: RootState, employeeId: string) {
  const file = selectPpeFile(state, employeeId);
  return file && findKit(selectKitIndex(state), file.employee.jobTitle);
}

const selectCoverageClassifier = createSelector(
  [selectKitIndex, selectToday],
  createCoverageClassifier,
);

/** The dashboard's ring counts the lengths of these lists. */
export const selectCoverageLists = createSelector(
  [selectCoverageClassifier, selectPpeFiles],
  (classifyFiles, files) => classifyFiles(files),
);

import { createSelector } from '@reduxjs/toolkit';

import { listUnreturnedLines } from '../../domain/statusChanges';
import { selectPpeFiles } from './ppeFiles';
import { selectDueContext } from './scope';

export const selectUnreturnedLines = createSelector(
  [selectPpeFiles, selectDueContext],
  listUnreturnedLines,
);

export const selectUnreturnedLineCount = createSelector([selectUnreturnedLines], groups =>
  groups.reduce((lineCount, { lines }) => lineCount + lines.length, 0),
);

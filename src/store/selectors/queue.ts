import { createSelector } from '@reduxjs/toolkit';

import { getRecordId, type QueueEntry } from '../../domain/queueEntry';
import { queueAdapter } from '../slices/syncQueue';
import type { RootState } from '../types';

const NO_ENTRIES: QueueEntry[] = [];

/** The user's entries of every company, oldest first, acknowledged ones included. */
export const selectAllQueueEntries = queueAdapter.getSelectors(
  (state: RootState) => state.syncQueue,
).selectAll;

export const selectQueueEntry = (state: RootState, entryId: string): QueueEntry | undefined =>
  state.syncQueue.entities[entryId];

/** The pending and failed entries, oldest first. */
export const selectUnsentQueueEntries = createSelector([selectAllQueueEntries], entries =>
  entries.filter(entry => entry.state.status !== 'acknowledged'),
);

export const selectFailedQueueEntries = createSelector([selectAllQueueEntries], entries =>
  entries.filter(entry => entry.state.status === 'failed'),
);

/** The failed entry that creates or signs the record `recordId`. */
export const selectFailedEntry = (state: RootState, recordId: string) =>
  selectFailedQueueEntries(state).find(entry => getRecordId(entry) === recordId);

export const selectQueueEntriesByEmployeeId = createSelector([selectAllQueueEntries], entries => {
  const entriesByEmployeeId = new Map<string, QueueEntry[]>();
  for (const entry of entries) {
    const earlierEntries = entriesByEmployeeId.get(entry.employeeId) ?? [];
    entriesByEmployeeId.set(entry.employeeId, [...earlierEntries, entry]);
  }
  return entriesByEmployeeId;
});

/** Oldest first. An acknowledged entry can also be in the timeline, under the same id. */
export const selectEmployeeQueueEntries = (state: RootState, employeeId: string) =>
  selectQueueEntriesByEmployeeId(state).get(employeeId) ?? NO_ENTRIES;

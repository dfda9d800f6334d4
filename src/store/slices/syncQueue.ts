import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import type { QueueEntry } from '../../domain/queueEntry';
import { signedOut } from './auth';
import { snapshotPulled } from './snapshot';

export const queueAdapter = createEntityAdapter<QueueEntry>({
  sortComparer: (first, second) => first.sequence - second.sequence,
});

/** Mirrors the signed-in user's entries in QueueStorage. */
export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState: queueAdapter.getInitialState(),
  reducers: {
    entriesAdded: queueAdapter.addMany,
    entryUpdated: queueAdapter.setOne,
    entriesRemoved: queueAdapter.removeMany,
  },
  extraReducers: builder => {
    builder
      // Sends and pulls never overlap, so a pull includes every acknowledged entry. Removing them
      // in the same action leaves no state in which one is applied twice or not at all.
      .addCase(snapshotPulled, state => {
        const ids = state.ids.filter(id => state.entities[id]?.state.status === 'acknowledged');
        queueAdapter.removeMany(state, ids);
      })
      .addCase(signedOut, () => queueAdapter.getInitialState());
  },
});

export const { entriesAdded, entryUpdated, entriesRemoved } = syncQueueSlice.actions;

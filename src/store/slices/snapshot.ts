import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Snapshot } from '../../domain/snapshot';
import type { RequestError } from '../api/requestError';
import { isAccessEnded, scopeSelected } from './activeScope';

export interface SyncTimes {
  /** The server's time at the end of the last pull. */
  lastSyncedAt: string;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

export interface SyncedSnapshot extends SyncTimes {
  snapshot: Snapshot;
}

interface SnapshotState {
  /** Keeps the previous scope until the first pull of a newly selected scope completes. */
  snapshot: Snapshot | null;
  lastSyncedAt: string | null;
  clockOffsetMs: number;
  /** A corrected time within the company's current date. It is not a running clock. */
  referenceTime: number;
  syncError: RequestError | null;
}

const createInitialState = (): SnapshotState => ({
  snapshot: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
  referenceTime: Date.now(),
  syncError: null,
});

function prepareSnapshot(synced: SyncedSnapshot) {
  // Immer does not traverse a frozen object, which keeps its cost independent of the employee count.
  Object.freeze(synced.snapshot);
  return { payload: { ...synced, referenceTime: Date.now() + synced.clockOffsetMs } };
}

function replaceSnapshot(
  _state: unknown,
  { payload }: PayloadAction<SyncedSnapshot & { referenceTime: number }>,
): SnapshotState {
  return { ...payload, syncError: null };
}

export const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState: createInitialState,
  reducers: {
    snapshotRestored: { prepare: prepareSnapshot, reducer: replaceSnapshot },
    snapshotPulled: { prepare: prepareSnapshot, reducer: replaceSnapshot },
    syncFailed(state, { payload }: PayloadAction<RequestError>) {
      state.syncError = payload;
    },
    clockTicked(state, { payload }: PayloadAction<number>) {
      state.referenceTime = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(scopeSelected, state => {
        state.syncError = null;
      })
      .addMatcher(isAccessEnded, state => ({
        ...state,
        snapshot: null,
        lastSyncedAt: null,
        syncError: null,
      }));
  },
});

export const { snapshotRestored, snapshotPulled, syncFailed, clockTicked } = snapshotSlice.actions;

import { createSelector } from '@reduxjs/toolkit';

import type { RequestError } from '../api/requestError';
import type { RootState } from '../types';
import { selectUnsentQueueEntries } from './queue';
import { selectSnapshot } from './scope';

export interface SyncStatus {
  /** The first load of the active scope. Once "ready", a failed sync leaves it "ready". */
  loadState: 'loading' | 'failed' | 'ready';
  /** Why the last sync failed. */
  error: RequestError | null;
  isOffline: boolean;
  lastSyncedAt: string | null;
  pendingCount: number;
  failedCount: number;
}

export const selectIsOffline = (state: RootState) => state.connection.isOffline;

const selectSyncError = (state: RootState) => state.snapshot.syncError;

export function selectLoadState(state: RootState): SyncStatus['loadState'] {
  if (selectSnapshot(state) !== null) {
    return 'ready';
  }
  return selectSyncError(state) === null ? 'loading' : 'failed';
}

const selectLastSyncedAt = (state: RootState) =>
  selectSnapshot(state) === null ? state.activeScope.employeeSyncedAt : state.snapshot.lastSyncedAt;

export const selectSyncStatus = createSelector(
  [selectLoadState, selectSyncError, selectIsOffline, selectLastSyncedAt, selectUnsentQueueEntries],
  (loadState, error, isOffline, lastSyncedAt, entries): SyncStatus => {
    const failedCount = entries.filter(entry => entry.state.status === 'failed').length;
    return {
      loadState,
      error,
      isOffline,
      lastSyncedAt,
      pendingCount: entries.length - failedCount,
      failedCount,
    };
  },
);

import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { KeyValueStore } from '../services/KeyValueStore';
import { baseApi } from './api/baseApi';
import { activeScopeSlice } from './slices/activeScope';
import { authSlice } from './slices/auth';
import { connectionSlice } from './slices/connection';
import { notificationsSlice } from './slices/notifications';
import { preferencesSlice } from './slices/preferences';
import { privacyModeSlice } from './slices/privacyMode';
import { createResponseCacheReducer } from './slices/responseCache';
import { snapshotSlice } from './slices/snapshot';
import { syncQueueSlice } from './slices/syncQueue';

const PERSISTED_STATE_VERSION = 1;

/**
 * redux-persist stores the small slices, one row each. The session, the snapshot and the queue
 * need acknowledged writes or several rows, and use the modules in storage/.
 */
export function createRootReducer(storage: KeyValueStore) {
  function persistSlice<State>(key: string, reducer: Reducer<State>) {
    // Without timeout 0, a slow read rehydrates the initial state and overwrites the stored one.
    return persistReducer({ key, storage, version: PERSISTED_STATE_VERSION, timeout: 0 }, reducer);
  }

  return combineReducers({
    api: baseApi.reducer,
    auth: authSlice.reducer,
    connection: connectionSlice.reducer,
    notifications: notificationsSlice.reducer,
    privacyMode: privacyModeSlice.reducer,
    snapshot: snapshotSlice.reducer,
    syncQueue: syncQueueSlice.reducer,
    activeScope: persistSlice('activeScope', activeScopeSlice.reducer),
    preferences: persistSlice('preferences', preferencesSlice.reducer),
    responseCache: combineReducers({
      lists: persistSlice('listResponses', createResponseCacheReducer('lists')),
      history: persistSlice('historyResponses', createResponseCacheReducer('history')),
    }),
  });
}

import { getBackoffDelay } from '../../utils/getBackoffDelay';
import { api } from '../api/api';
import { TAG_TYPES } from '../api/baseApi';
import { isApiError, isOfflineError, isRefusal } from '../api/requestError';
import { selectActiveScope } from '../selectors/scope';
import { reloadUser, synchronizeLocale } from '../session/userThunks';
import { syncFailed } from '../slices/snapshot';
import type { AppDispatch } from '../types';
import { createDateTimer } from './dateTimer';
import { pullSnapshot } from './pullSnapshot';
import { refreshEmployeeScope } from './refreshEmployeeScope';
import { sendQueue } from './sendQueue';
import type { SyncContext } from './syncContext';

export const SYNC_INTERVAL_MS = 60_000;
const BACKOFF = { initialMs: 2_000, maxMs: SYNC_INTERVAL_MS };

/** Runs one pass at a time: send the queue, pull the snapshot, invalidate the queries. */
export interface SyncEngine {
  start(): void;
  /** Resolves when a pass that started after this call has ended. Never rejects. */
  synchronize(): Promise<void>;
  /** As synchronize, and refetches every query even when the pull finds no change. */
  refresh(): Promise<void>;
  handleConnectionChange(isOffline: boolean): void;
  /** Stores the last-synced time, which a pull without changes does not write. */
  saveSyncTimes(): void;
  /** Call after aborting the context's signal. Resolves when the current pass has ended. */
  stop(): Promise<void>;
}

export function createSyncEngine(sessionContext: SyncContext): SyncEngine {
  const { getState, signal, snapshotStorage } = sessionContext;
  // A step that outlives its session must not change the next user's state or use their token.
  const dispatch: AppDispatch = (action: Parameters<AppDispatch>[0]) => {
    if (signal.aborted) {
      throw new Error('dispatch was called after the session ended');
    }
    return sessionContext.dispatch(action);
  };
  const context = { ...sessionContext, dispatch };
  const dateTimer = createDateTimer(context);

  let lastTask = Promise.resolve();
  let waitingPass: Promise<void> | null = null;
  let passTimer: ReturnType<typeof setTimeout> | undefined;
  let isPassRunning = false;
  let failureCount = 0;
  let isUserStale = true;
  let areQueriesStale = false;

  function schedulePass(delay: number): void {
    clearTimeout(passTimer);
    passTimer = setTimeout(synchronize, delay);
  }

  async function runSteps(): Promise<void> {
    await sendQueue(context);
    const scope = selectActiveScope(getState());
    if (scope !== null) {
      await pullSnapshot(scope, context);
    }
    // Without a scope, this request is also the probe that ends the offline state.
    if (isUserStale || scope === null) {
      await dispatch(reloadUser());
      isUserStale = false;
    }
    await refreshEmployeeScope(context);
    await dispatch(synchronizeLocale());
  }

  async function runPass(): Promise<void> {
    waitingPass = null;
    clearTimeout(passTimer);
    if (signal.aborted) {
      return;
    }
    isPassRunning = true;
    try {
      await runSteps();
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      failureCount = isRefusal(error) ? 0 : failureCount + 1;
      if (isApiError(error) || isOfflineError(error)) {
        dispatch(syncFailed(error));
      } else {
        console.warn(error);
      }
    } finally {
      isPassRunning = false;
    }
    if (signal.aborted) {
      return;
    }
    if (areQueriesStale && !getState().connection.isOffline) {
      areQueriesStale = false;
      dispatch(api.util.invalidateTags([...TAG_TYPES]));
    }
    dateTimer.restart();
    schedulePass(failureCount === 0 ? SYNC_INTERVAL_MS : getBackoffDelay(failureCount, BACKOFF));
  }

  function appendTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task).catch(console.warn);
    return lastTask;
  }

  function synchronize(): Promise<void> {
    waitingPass ??= appendTask(runPass);
    return waitingPass;
  }

  return {
    synchronize,
    start() {
      dateTimer.restart();
      synchronize();
    },
    refresh() {
      isUserStale = true;
      areQueriesStale = true;
      dateTimer.restart();
      return synchronize();
    },
    handleConnectionChange(isOffline) {
      // Queries that failed or were served from the response cache need a refetch.
      areQueriesStale = true;
      if (!isPassRunning && !signal.aborted) {
        schedulePass(isOffline ? getBackoffDelay(1, BACKOFF) : 0);
      }
    },
    saveSyncTimes() {
      appendTask(async () => {
        const { snapshot, lastSyncedAt, clockOffsetMs } = getState().snapshot;
        if (!signal.aborted && snapshot !== null && lastSyncedAt !== null) {
          await snapshotStorage.saveSnapshot({ snapshot, lastSyncedAt, clockOffsetMs });
        }
      });
    },
    stop() {
      clearTimeout(passTimer);
      dateTimer.stop();
      return lastTask;
    },
  };
}

import type { User } from '../../domain/types';
import type { AuthTokens } from '../../services/TokenStore';
import { api } from '../api/api';
import { startLiveUpdates } from '../push/liveUpdates';
import { createNotifier } from '../push/notifier';
import { signedOut, userLoaded } from '../slices/auth';
import { snapshotRestored } from '../slices/snapshot';
import { entriesAdded } from '../slices/syncQueue';
import { createNotificationStorage } from '../storage/notificationStorage';
import { createQueueStorage } from '../storage/queueStorage';
import { clearStoredSnapshot, createSnapshotStorage } from '../storage/snapshotStorage';
import { createUserStorage } from '../storage/userStorage';
import { deleteStoredEntries } from '../sync/entryPersistence';
import { createSyncEngine } from '../sync/syncEngine';
import { subscribeToSyncTriggers } from '../sync/syncTriggers';
import type { AppThunk, Session } from '../types';

/** Loads the stored snapshot and queue of `user`, signs in, and starts the sync engine. */
export function startSession(user: User, tokens: AuthTokens): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const { keyValueStore } = context.services;
    const queueStorage = createQueueStorage(keyValueStore, user.id);
    const snapshotStorage = createSnapshotStorage(keyValueStore, user.id);
    const [entries, synced] = await Promise.all([
      queueStorage.loadEntries(),
      snapshotStorage.loadSnapshot(),
    ]);
    // A crash can leave the row of an entry that the stored snapshot already includes.
    const includedEntries = entries.filter(
      ({ state }) =>
        state.status === 'acknowledged' &&
        (synced === null || synced.snapshot.revision > state.snapshotRevision),
    );
    await deleteStoredEntries(includedEntries, queueStorage, context.services);
    if (context.isDisposed) {
      return;
    }

    const controller = new AbortController();
    const { signal } = controller;
    const resources = { signal, queueStorage, snapshotStorage };
    const syncEngine = createSyncEngine({
      ...resources,
      dispatch,
      getState,
      services: context.services,
    });
    const notifier = createNotifier({ dispatch, getState, signal, services: context.services });
    const unsubscribe = subscribeToSyncTriggers(syncEngine, context.services.networkMonitor);
    const session: Session = {
      ...resources,
      tokens,
      tokenRefresh: null,
      syncEngine,
      notifier,
      expire() {
        if (!signal.aborted) {
          dispatch(endSession({ hasSessionExpired: true }));
        }
      },
      async stop() {
        unsubscribe();
        stopLiveUpdates();
        controller.abort();
        await Promise.all([syncEngine.stop(), notifier.waitUntilIdle()]);
      },
    };
    context.session = session;
    const stopLiveUpdates = dispatch(startLiveUpdates(session));

    if (synced !== null) {
      dispatch(snapshotRestored(synced));
    }
    dispatch(entriesAdded(entries.filter(entry => !includedEntries.includes(entry))));
    dispatch(userLoaded(user));
    syncEngine.start();
  };
}

/** Signs out at once, then deletes the tokens, the user, the snapshot, the notifications and the downloads. Queue entries stay stored. */
export function endSession(reason: { hasSessionExpired: boolean }): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) => {
    const { tokenStore, keyValueStore, pushGateway, fileDownloader } = context.services;
    const stopping = context.session?.stop();
    context.session = null;
    dispatch(signedOut(reason));
    dispatch(api.util.resetApiState());

    context.sessionCleanup = Promise.all([context.sessionCleanup, stopping]).then(async () => {
      await Promise.all([
        tokenStore.clearTokens().catch(console.warn),
        createUserStorage(keyValueStore).clearUser().catch(console.warn),
        clearStoredSnapshot(keyValueStore).catch(console.warn),
        createNotificationStorage(keyValueStore).clearHandledIds().catch(console.warn),
        pushGateway.cancelNotifications().catch(console.warn),
        fileDownloader.deleteDownloads().catch(console.warn),
      ]);
    });
    return context.sessionCleanup;
  };
}

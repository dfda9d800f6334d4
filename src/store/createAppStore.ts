import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { AppServices } from '../services/AppServices';
import { api } from './api/api';
import { handleSystemNotificationPress } from './push/notificationThunks';
import { createRootReducer } from './rootReducer';
import { restoreSession } from './session/authThunks';
import { employeeScopeSelected, scopeSelected } from './slices/activeScope';
import { connectionChanged } from './slices/connection';
import { languageSelected } from './slices/preferences';
import type { StoreContext } from './types';

/**
 * Creates the store and starts restoring the stored session. The auth status leaves "restoring"
 * once preferences, scope, snapshot and queue are loaded, so no PersistGate is needed.
 */
export function createAppStore(services: AppServices) {
  const context: StoreContext = {
    services,
    session: null,
    sessionRestoration: Promise.resolve(),
    sessionCleanup: Promise.resolve(),
    isDisposed: false,
  };

  const listener = createListenerMiddleware();
  listener.startListening({
    matcher: isAnyOf(scopeSelected, employeeScopeSelected, languageSelected),
    effect: () => context.session?.syncEngine.synchronize(),
  });
  listener.startListening({
    actionCreator: connectionChanged,
    effect: ({ payload }) => context.session?.syncEngine.handleConnectionChange(payload.isOffline),
  });

  const store = configureStore({
    reducer: createRootReducer(services.keyValueStore),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks traverse the whole snapshot on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, listener.middleware),
  });
  let handleRehydration = () => {};
  context.sessionRestoration = new Promise(resolve => {
    handleRehydration = () => resolve(store.dispatch(restoreSession()));
  });
  const persistor = persistStore(store, null, handleRehydration);
  store.subscribe(() => {
    context.session?.notifier.updateReminders();
    context.session?.notifier.displayDeferredNotifications();
  });
  const unsubscribeFromPresses = services.pushGateway.onNotificationPress(data =>
    store.dispatch(handleSystemNotificationPress(data)),
  );

  /** Stops every request and timer without signing out, and completes the pending writes. */
  async function dispose(): Promise<void> {
    context.isDisposed = true;
    unsubscribeFromPresses();
    await context.session?.stop();
    await context.sessionCleanup;
    store.dispatch(api.util.resetApiState());
    await persistor.flush();
  }

  return Object.assign(store, { dispose });
}

export type AppStore = ReturnType<typeof createAppStore>;

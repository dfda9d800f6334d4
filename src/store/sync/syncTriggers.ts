import { AppState } from 'react-native';

import type { NetworkMonitor } from '../../services/NetworkMonitor';
import type { SyncEngine } from './syncEngine';

/** Connects the device's events to `engine`. Returns the unsubscribe function. */
export function subscribeToSyncTriggers(engine: SyncEngine, networkMonitor: NetworkMonitor) {
  const unsubscribeFromNetwork = networkMonitor.onReconnect(() => engine.synchronize());
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      engine.refresh();
    } else if (appState === 'background') {
      engine.saveSyncTimes();
    }
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}

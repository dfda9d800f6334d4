import { AppState } from 'react-native';

import type { NetworkMonitor } from '../../services/NetworkMonitor';
import type { SyncEngine } from './syncEngine';

/** Connects the device's events to `engine`. Returns the unsubscribe function. */
export function subscribeToSyncTriggers(engine: SyncEngine, networkMonitor: NetworkMonitor) {
  const unsubscribeFromReconnect = networkMonitor.onReconnect(() => engine.synchronize());
  // Only a failed request sets the offline state, so a reported loss starts one.
  const unsubscribeFromDisconnect = networkMonitor.onDisconnect(() => engine.synchronize());
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      engine.refresh();
    } else if (appState === 'background') {
      engine.saveSyncTimes();
    }
  });
  return () => {
    unsubscribeFromReconnect();
    unsubscribeFromDisconnect();
    appStateSubscription.remove();
  };
}

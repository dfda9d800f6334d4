import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../NetworkMonitor';

// Request outcomes decide whether the app is offline, so NetInfo need not probe a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

function subscribeToTransitions(targetState: boolean, listener: () => void) {
  let wasConnected = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    // null means unknown.
    if (isConnected === null) {
      return;
    }
    if (isConnected === targetState && wasConnected !== targetState) {
      listener();
    }
    wasConnected = isConnected;
  });
}

export const nativeNetworkMonitor: NetworkMonitor = {
  onReconnect: listener => subscribeToTransitions(true, listener),
  onDisconnect: listener => subscribeToTransitions(false, listener),
};

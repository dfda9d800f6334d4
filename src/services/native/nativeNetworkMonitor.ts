import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../NetworkMonitor';

// Request outcomes decide whether the app is offline, so NetInfo need not probe a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeNetworkMonitor: NetworkMonitor = {
  onReconnect(listener) {
    let wasOffline = false;
    return NetInfo.addEventListener(({ isConnected }) => {
      // null means unknown.
      if (isConnected === null) {
        return;
      }
      if (wasOffline && isConnected) {
        listener();
      }
      wasOffline = !isConnected;
    });
  },
};

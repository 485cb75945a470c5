import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server on iOS. Without that, `isInternetReachable` is
  // always false there, so only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        // Null means unknown, and a request is then worth trying.
        const isConnected = state.isConnected !== false;
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}

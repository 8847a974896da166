import { addNetworkStateListener } from 'expo-network';

import type { Network } from './Network';

export function createDeviceNetwork(): Network {
  return {
    watchConnections(listener) {
      let previousStateKey = '';
      const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
        // Android repeats the state whenever the signal's strength or bandwidth changes.
        const stateKey = [type, isConnected, isInternetReachable].join();
        const hasChanged = stateKey !== previousStateKey;
        previousStateKey = stateKey;
        if (isConnected && hasChanged) listener();
      });
      return () => subscription.remove();
    },
  };
}

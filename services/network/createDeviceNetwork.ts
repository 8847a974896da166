import { addNetworkStateListener } from 'expo-network';

import type { Network } from './Network';

export function createDeviceNetwork(): Network {
  return {
    watchConnections(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
      return () => subscription.remove();
    },
  };
}

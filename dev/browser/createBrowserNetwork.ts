import type { Network } from '@/services/network/Network';

export function createBrowserNetwork(): Network {
  return {
    watchConnections(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  };
}

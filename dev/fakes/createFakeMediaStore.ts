import { ApiError } from '@/core/api/ApiError';
import type { MediaStore } from '@/services/media/MediaStore';

/** Read on every call, so a test can change it at any time. */
export interface MediaFaults {
  isMediaFailing: boolean;
  mediaDelayMs: number;
}

function createMemoryMediaStore(): MediaStore {
  const contents = new Map<string, Uint8Array>();
  return {
    async put(assetId, bytes) {
      contents.set(assetId, bytes.slice());
      return assetId;
    },
    get: async (remoteKey) => contents.get(remoteKey) ?? Promise.reject(new ApiError('notFound')),
    remove: async (remoteKey) => void contents.delete(remoteKey),
  };
}

/** Delays or fails the calls to `backingStore`, which by default keeps its bytes in memory. */
export function createFakeMediaStore(
  faults: MediaFaults,
  backingStore = createMemoryMediaStore(),
): MediaStore {
  async function applyFaults(): Promise<void> {
    if (faults.mediaDelayMs > 0)
      await new Promise((resolve) => setTimeout(resolve, faults.mediaDelayMs));
    if (faults.isMediaFailing) throw new ApiError('unreachable');
  }

  return {
    put: (assetId, bytes, mime) => applyFaults().then(() => backingStore.put(assetId, bytes, mime)),
    get: (remoteKey) => applyFaults().then(() => backingStore.get(remoteKey)),
    remove: (remoteKey) => applyFaults().then(() => backingStore.remove(remoteKey)),
  };
}

import { bytesToHex } from '@noble/hashes/utils.js';

import type { Hashing } from '@/services/hashing/Hashing';

export function createBrowserHashing(): Hashing {
  return {
    async computeSha256(bytes) {
      const buffer = await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>);
      return bytesToHex(new Uint8Array(buffer));
    },
  };
}

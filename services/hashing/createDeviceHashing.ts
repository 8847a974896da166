import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Hashing } from './Hashing';

export function createDeviceHashing(): Hashing {
  return {
    async computeSha256(bytes) {
      const buffer = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
      return bytesToHex(new Uint8Array(buffer));
    },
  };
}

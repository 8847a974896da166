import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import Joi from 'joi';

export const HASH_PATTERN = /^[0-9a-f]{64}$/;

export const hashSchema = Joi.string().pattern(HASH_PATTERN);

/** Returns the SHA-256 that names a blob, in hexadecimal. */
export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

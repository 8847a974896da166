export interface Hashing {
  /** Returns the digest in hexadecimal. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

/** One account's remote copies of asset files. The local files remain the source of truth. */
export interface MediaStore {
  /**
   * Resolves to the remote key. The store is content-addressed: the key equals `assetId`, which is
   * how another device finds the asset. Repeating a call is safe.
   */
  put(assetId: string, bytes: Uint8Array, mime: string): Promise<string>;
  /** Rejects with a "notFound" ApiError until the asset has been stored. */
  get(remoteKey: string): Promise<Uint8Array>;
  remove(remoteKey: string): Promise<void>;
}

export interface NormalizedImage {
  readonly bytes: Uint8Array;
  readonly widthPx: number;
  readonly heightPx: number;
}

export interface ImageDecoder {
  /**
   * Decodes any format that the platform reads, and encodes it upright, without metadata and at
   * most `maxSidePx` on its long side.
   */
  normalizeImage(uri: string, maxSidePx: number, format: 'jpeg' | 'png'): Promise<NormalizedImage>;
}

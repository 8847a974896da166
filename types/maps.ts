/** WGS 84, in degrees. */
export interface GeoPoint {
  readonly latitude: number;
  readonly longitude: number;
}

/** The center in Web Mercator, where the world spans 0..1 eastward and southward. */
export interface MapCamera {
  readonly x: number;
  readonly y: number;
  /** The world is 256 × 2^zoom points wide. */
  readonly zoom: number;
}

/** The center and tile zoom of a captured map. */
export interface SavedMap extends GeoPoint {
  readonly zoom: number;
  readonly attribution: string;
}

export interface Place extends GeoPoint {
  readonly name: string;
  /** Such as "France" or "TX, United States". */
  readonly region: string;
}

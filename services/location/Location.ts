import type { GeoPoint } from '@/types/maps';

export interface Location {
  /** Needs the "location" permission. Rejects with a UserFacingError when there is no fix. */
  getPosition(): Promise<GeoPoint>;
}

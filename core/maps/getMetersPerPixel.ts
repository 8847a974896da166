import { getWorldSize } from './mercator';

const EQUATOR_LENGTH_METERS = 2 * Math.PI * 6_378_137;

/** Web Mercator, with 256 px tiles. */
export function getMetersPerPixel(latitudeDegrees: number, zoom: number): number {
  return (EQUATOR_LENGTH_METERS * Math.cos((latitudeDegrees * Math.PI) / 180)) / getWorldSize(zoom);
}

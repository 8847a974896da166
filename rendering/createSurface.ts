import { Skia, type SkSurface } from '@shopify/react-native-skia';

/** Larger surfaces can crash a phone. */
export const MAX_SURFACE_SIDE_PX = 8192;

/** A CPU surface, whose snapshots any thread can draw. The caller disposes of it. */
export function createSurface(width: number, height: number): SkSurface {
  const isAllowed = Math.max(width, height) <= MAX_SURFACE_SIDE_PX;
  const surface = isAllowed ? Skia.Surface.Make(width, height) : null;
  if (!surface) throw new RangeError(`Cannot create a surface of ${width} × ${height} px`);
  return surface;
}

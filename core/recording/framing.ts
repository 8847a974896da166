import type { Bounds, Placement, Size } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

const LONG_SIDE_PX = 1280;
const MAX_ASPECT_RATIO = 16 / 9;
/** Hardware H.264 encoders work in macroblocks of this size. */
const MACROBLOCK_PX = 16;
const MARGIN_FRACTION = 0.06;
/** Keeps a single dot from filling the frame. */
const MIN_SPAN_PX = 300;

export interface Framing {
  readonly size: Size;
  /** Maps sheet pixels to frame pixels. Its angle is 0. */
  readonly placement: Placement;
}

/** Centers `bounds` in a frame of about the same shape. */
export function getFraming({ minX, minY, maxX, maxY }: Bounds): Framing {
  const [spanX, spanY] = [maxX - minX, maxY - minY].map(
    (span) => Math.max(span, MIN_SPAN_PX) * (1 + 2 * MARGIN_FRACTION),
  );
  const aspectRatio = clamp(spanX / spanY, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const [width, height] = [aspectRatio, 1 / aspectRatio].map(
    (ratio) => Math.round((LONG_SIDE_PX * Math.min(1, ratio)) / MACROBLOCK_PX) * MACROBLOCK_PX,
  );
  const scale = Math.min(width / spanX, height / spanY);
  const x = (width - (minX + maxX) * scale) / 2;
  const y = (height - (minY + maxY) * scale) / 2;
  return { size: { width, height }, placement: { x, y, scale, angleRadians: 0 } };
}

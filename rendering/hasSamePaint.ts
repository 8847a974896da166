import type { PathPrimitive } from './drawPath';

/** Whether one Skia paint draws both. A dashed line shares its paint with no other. */
export function hasSamePaint(first: PathPrimitive, second: PathPrimitive): boolean {
  const hasSameInk =
    first.color === second.color &&
    first.opacity === second.opacity &&
    first.blend === second.blend;
  if (!hasSameInk) return false;
  if (first.type === 'fill') return second.type === 'fill' && first.grain === second.grain;
  if (second.type === 'fill' || first.dashPx || second.dashPx) return false;
  return first.widthPx === second.widthPx && first.cap === second.cap;
}

import type { Point } from '@/types/geometry';

/** An interval of fractions along a segment. */
type Interval = readonly [from: number, to: number];

/** Solves low < value + slope · t < high for t. */
function getSlabInterval(value: number, slope: number, low: number, high: number): Interval | null {
  if (slope === 0) return value > low && value < high ? [-Infinity, Infinity] : null;
  const atLow = (low - value) / slope;
  const atHigh = (high - value) / slope;
  return slope > 0 ? [atLow, atHigh] : [atHigh, atLow];
}

function getCircleInterval(from: Point, to: Point, center: Point, radius: number): Interval | null {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const offsetX = from.x - center.x;
  const offsetY = from.y - center.y;
  const a = dx * dx + dy * dy;
  const halfB = dx * offsetX + dy * offsetY;
  const c = offsetX * offsetX + offsetY * offsetY - radius * radius;
  if (a === 0) return c < 0 ? [0, 1] : null;
  const discriminant = halfB * halfB - a * c;
  if (discriminant <= 0) return null;
  const root = Math.sqrt(discriminant);
  return [(-halfB - root) / a, (-halfB + root) / a];
}

function getRectangleInterval(
  from: Point,
  to: Point,
  start: Point,
  end: Point,
  radius: number,
): Interval | null {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  if (length === 0) return null;
  const axisX = (end.x - start.x) / length;
  const axisY = (end.y - start.y) / length;
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const offsetX = from.x - start.x;
  const offsetY = from.y - start.y;
  const along = offsetX * axisX + offsetY * axisY;
  const across = offsetY * axisX - offsetX * axisY;
  const alongInterval = getSlabInterval(along, dx * axisX + dy * axisY, 0, length);
  const acrossInterval = getSlabInterval(across, dy * axisX - dx * axisY, -radius, radius);
  if (!alongInterval || !acrossInterval) return null;
  const entry = Math.max(alongInterval[0], acrossInterval[0]);
  const exit = Math.min(alongInterval[1], acrossInterval[1]);
  return entry < exit ? [entry, exit] : null;
}

/**
 * Returns the part of the segment `from`–`to` within `radius` of the segment `start`–`end`, as
 * fractions in 0..1, or null when there is none. A capsule is convex, so it is one interval.
 */
export function getCapsuleInterval(
  from: Point,
  to: Point,
  start: Point,
  end: Point,
  radius: number,
): Interval | null {
  const isApart =
    Math.min(from.x, to.x) > Math.max(start.x, end.x) + radius ||
    Math.max(from.x, to.x) < Math.min(start.x, end.x) - radius ||
    Math.min(from.y, to.y) > Math.max(start.y, end.y) + radius ||
    Math.max(from.y, to.y) < Math.min(start.y, end.y) - radius;
  if (isApart) return null;
  const intervals = [
    getCircleInterval(from, to, start, radius),
    getCircleInterval(from, to, end, radius),
    getRectangleInterval(from, to, start, end, radius),
  ].filter((interval) => interval !== null);
  const entry = Math.max(0, Math.min(...intervals.map((interval) => interval[0])));
  const exit = Math.min(1, Math.max(...intervals.map((interval) => interval[1])));
  return entry < exit ? [entry, exit] : null;
}

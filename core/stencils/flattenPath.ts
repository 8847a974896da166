import svgpath from 'svgpath';

import type { Coordinates } from '@/types/primitives';

const MAX_CURVE_SEGMENT_COUNT = 16;

/** Appends a Bézier curve that starts at the polyline's last point, within `tolerance` of it. */
function appendCurve(polyline: number[], controlValues: number[], tolerance: number): void {
  const values = [...polyline.slice(-2), ...controlValues];
  let bend = 0;
  for (let index = 0; index + 4 < values.length; index += 2) {
    const x = values[index] - 2 * values[index + 2] + values[index + 4];
    const y = values[index + 1] - 2 * values[index + 3] + values[index + 5];
    bend = Math.max(bend, Math.hypot(x, y));
  }
  const segmentCount = Math.min(MAX_CURVE_SEGMENT_COUNT, Math.ceil(Math.sqrt(bend / tolerance)));
  for (let step = 1; step < segmentCount; step++) {
    // De Casteljau's algorithm.
    const points = values.slice();
    for (let length = points.length - 2; length > 0; length -= 2) {
      for (let index = 0; index < length; index++) {
        points[index] += ((points[index + 2] - points[index]) * step) / segmentCount;
      }
    }
    polyline.push(points[0], points[1]);
  }
  polyline.push(...values.slice(-2));
}

/** Returns one polyline for each subpath of SVG path data. A closed one ends at its first point. */
export function flattenPath(pathData: string, tolerance: number): Coordinates[] {
  const polylines: number[][] = [];
  svgpath(pathData)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, x, y) => {
      const [command, ...values] = segment as [string, ...number[]];
      const polyline = polylines[polylines.length - 1];
      if (command === 'M') polylines.push(values);
      else if (command === 'L') polyline.push(...values);
      else if (command === 'H') polyline.push(values[0], y);
      else if (command === 'V') polyline.push(x, values[0]);
      else if (command === 'Z') polyline.push(polyline[0], polyline[1]);
      else appendCurve(polyline, values, tolerance);
    });
  return polylines;
}

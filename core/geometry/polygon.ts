import type { Point } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';

/** How often the closed `contour` winds around `point`; 0 outside. */
export function getWindingNumber(contour: Coordinates, point: Point): number {
  let winding = 0;
  for (let index = 0; index < contour.length; index += 2) {
    const next = (index + 2) % contour.length;
    const fromY = contour[index + 1] - point.y;
    const toY = contour[next + 1] - point.y;
    if (fromY <= 0 === toY <= 0) continue;
    const crossingX = contour[index] + ((contour[next] - contour[index]) * fromY) / (fromY - toY);
    if (crossingX > point.x) winding += toY > fromY ? 1 : -1;
  }
  return winding;
}

export function getCircleContour(center: Point, radius: number, segmentCount = 48): number[] {
  const contour: number[] = [];
  for (let index = 0; index < segmentCount; index++) {
    const angle = (2 * Math.PI * index) / segmentCount;
    contour.push(center.x + Math.cos(angle) * radius, center.y + Math.sin(angle) * radius);
  }
  return contour;
}

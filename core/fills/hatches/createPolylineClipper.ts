import RBush from 'rbush';

import { getContourPoints } from '@/core/fills/contours';
import { getCoordinateBounds, getPointBounds } from '@/core/geometry/bounds';
import { flattenPoints, getDistance, interpolatePoint } from '@/core/geometry/points';
import { getSegmentIntersection, getSegments, type LineSegment } from '@/core/geometry/segments';
import type { Bounds, Point } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';

/**
 * Returns a function that keeps the parts of a polyline inside `contours`, by the even-odd rule.
 * Most of a hatch is far from any edge, and costs two index lookups.
 */
export function createPolylineClipper(
  contours: readonly Coordinates[],
): (polyline: Coordinates) => Coordinates[] {
  const edges = contours.flatMap((contour) =>
    getSegments(getContourPoints([...contour, contour[0], contour[1]])),
  );
  const index = new RBush<Bounds & { edge: LineSegment }>().load(
    edges.map((edge) => ({ ...getPointBounds(edge), edge })),
  );

  function isInside({ x, y }: Point): boolean {
    let crossingCount = 0;
    for (const { edge } of index.search({ minX: x, minY: y, maxX: Infinity, maxY: y })) {
      const [from, to] = edge;
      if (from.y <= y === to.y <= y) continue;
      if (from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y) > x) crossingCount++;
    }
    return crossingCount % 2 === 1;
  }

  function clipSegment(segment: LineSegment): Coordinates[] {
    const [from, to] = segment;
    const crossings = index
      .search(getPointBounds(segment))
      .flatMap(({ edge }) => getSegmentIntersection(segment, edge) ?? [])
      .sort((first, second) => getDistance(from, first) - getDistance(from, second));
    return getSegments([from, ...crossings, to])
      .filter(([start, end]) => getDistance(start, end) > 1e-6)
      .filter(([start, end]) => isInside(interpolatePoint(start, end, 0.5)))
      .map(flattenPoints);
  }

  return (polyline) => {
    if (index.collides(getCoordinateBounds(polyline))) {
      return getSegments(getContourPoints(polyline)).flatMap(clipSegment);
    }
    return isInside({ x: polyline[0], y: polyline[1] }) ? [polyline] : [];
  };
}

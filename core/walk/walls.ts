import simplify from 'simplify-js';

import { POINT_STRIDE, PX_PER_MM } from '@/constants/sheet';
import { getElementPrimitives } from '@/core/elements/elements';
import { transformPoint } from '@/core/geometry/matrix';
import { getDistance, readPoints } from '@/core/geometry/points';
import { getSolidFaces } from '@/core/rooms/openings';
import { getWallLayouts } from '@/core/rooms/wallLayout';
import type { Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';
import type { Matrix, Point } from '@/types/geometry';

/** Bounds the cost of a frame. The lines beyond it stay flat on the ground. */
export const MAX_WALL_COUNT = 300;
/** A hand-drawn line that wavers less than this is one straight wall. */
const TOLERANCE_PX = PX_PER_MM;
/** Shorter marks are dots, ticks and handwriting. */
const MIN_LENGTH_PX = 3 * PX_PER_MM;

/** The foot of a wall, in meters on the ground. */
export type WallFoot = readonly [start: Point, end: Point];

/** Dimensions, annotations, stencils and fills are not walls. */
function getWallLines(element: SheetElement, sheet: Sheet): Point[][] {
  if (element.kind === 'stroke') return [readPoints(element.points, POINT_STRIDE)];
  if (element.kind === 'room') return getSolidFaces(element.walls, getWallLayouts(element));
  if (element.kind !== 'shape' || ['arrow', 'cloud'].includes(element.form)) return [];
  return getElementPrimitives(element, sheet)
    .filter((primitive) => primitive.type === 'line')
    .flatMap(({ polylines, isClosed }) =>
      polylines.map((values) =>
        readPoints(isClosed ? [...values, values[0], values[1]] : values, 2),
      ),
    );
}

/** Returns the longest straight runs of the visible lines. Yields after each element. */
export function* findWalls(sheet: Sheet, sheetToGround: Matrix): Generator<void, WallFoot[]> {
  const runs: { start: Point; end: Point; lengthPx: number }[] = [];
  const visibleLayers = sheet.layers.filter((layer) => layer.visible);
  for (const element of visibleLayers.flatMap((layer) => layer.elements.flat())) {
    for (const line of getWallLines(element, sheet)) {
      const points = simplify(line, TOLERANCE_PX);
      for (let index = 1; index < points.length; index++) {
        const [start, end] = [points[index - 1], points[index]];
        const lengthPx = getDistance(start, end);
        if (lengthPx >= MIN_LENGTH_PX) runs.push({ start, end, lengthPx });
      }
    }
    yield;
  }
  return runs
    .sort((first, second) => second.lengthPx - first.lengthPx)
    .slice(0, MAX_WALL_COUNT)
    .map(({ start, end }) => [
      transformPoint(start, sheetToGround),
      transformPoint(end, sheetToGround),
    ]);
}

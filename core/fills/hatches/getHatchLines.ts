import { transformCoordinates } from '@/core/geometry/transformCoordinates';
import { getCoordinateBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix, invertMatrix } from '@/core/geometry/matrix';
import { getPxPerUnit, isImperial } from '@/core/units/scale';
import type { HatchKind } from '@/types/fills';
import type { Bounds, Size } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';
import type { SheetScale } from '@/types/units';
import { createRandom } from '@/utils/createRandom';

import { createPolylineClipper } from './createPolylineClipper';
import { HATCHES } from './patterns';

/** Sizes the pattern on a sheet that is not to scale. No number is derived from it. */
const NOMINAL_RATIO = 50;

/** Closer lines would print as a solid tone. */
const MIN_CELL_SIZE_PX = 6;

const MAX_CELL_COUNT = 6000;

/** The real size, doubled until the pattern is legible and its cost is bounded. */
function getCellSize(hatch: HatchKind, area: Bounds, { scaleRatio, units }: SheetScale): Size {
  const { metricCellMm, imperialCellMm, drawCell } = HATCHES[hatch];
  const pxPerMm = getPxPerUnit(scaleRatio ?? NOMINAL_RATIO, 'mm');
  const [widthMm, heightMm] = isImperial(units) ? imperialCellMm : metricCellMm;
  for (let factor = pxPerMm; ; factor *= 2) {
    const [width, height] = [widthMm * factor, heightMm * factor];
    const columnCount = drawCell ? (area.maxX - area.minX) / width + 3 : 1;
    const rowCount = (area.maxY - area.minY) / height + 3;
    if (height >= MIN_CELL_SIZE_PX && columnCount * rowCount <= MAX_CELL_COUNT) {
      return { width, height };
    }
  }
}

/**
 * The pattern's polylines inside `contours`. Cells count from the sheet's origin and seed their own
 * randomness, so neighboring fills line up and erasing part of one leaves the rest in place.
 */
export function getHatchLines(
  hatch: HatchKind,
  hatchAngleRadians: number,
  contours: readonly Coordinates[],
  scale: SheetScale,
): Coordinates[] {
  const { hasRowLines, drawCell, angleRadians: patternAngle = 0 } = HATCHES[hatch];
  const angleRadians = hatchAngleRadians + patternAngle;
  const toSheet = getPlacementMatrix({ x: 0, y: 0, scale: 1, angleRadians });
  const patternContours = contours.map((values) =>
    transformCoordinates(values, invertMatrix(toSheet)),
  );
  const area = getCoordinateBounds(patternContours.flat());
  const { width, height } = getCellSize(hatch, area, scale);
  const clipPolyline = createPolylineClipper(patternContours);
  const lines: Coordinates[] = [];

  // A motif can reach into the next cell, so each range starts one cell early.
  for (let row = Math.floor(area.minY / height) - 1; row * height <= area.maxY; row++) {
    const y = row * height;
    if (hasRowLines) lines.push(...clipPolyline([area.minX, y, area.maxX, y]));
    if (!drawCell) continue;
    for (
      let column = Math.floor(area.minX / width) - 1;
      (column - 1) * width <= area.maxX;
      column++
    ) {
      const random = createRandom(Math.imul(column, 73856093) ^ Math.imul(row, 19349663));
      const cellMatrix = [width, 0, 0, height, column * width, y] as const;
      for (const polyline of drawCell(random, row)) {
        lines.push(...clipPolyline(transformCoordinates(polyline, cellMatrix)));
      }
    }
  }
  return angleRadians === 0 ? lines : lines.map((line) => transformCoordinates(line, toSheet));
}

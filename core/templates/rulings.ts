import { PX_PER_MM } from '@/constants/sheet';
import { COLORS } from '@/constants/theme';
import { formatRoundLength, getGraduation } from '@/core/units/graduation';
import type { Bounds } from '@/types/geometry';
import type { Coordinates, LinePrimitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

const MIN_MAJOR_STEP_PX = 15 * PX_PER_MM;

export interface Ruling {
  readonly majorStepPx: number;
  readonly minorStepPx: number;
  /** The real length of a minor step, or null while the sheet is not to scale. */
  readonly minorStepLabel: string | null;
}

/** Steps of a round real length, a few millimeters apart on paper. */
export function getRuling({ scaleRatio, units }: SheetScale): Ruling {
  if (scaleRatio === null) return { majorStepPx: 250, minorStepPx: 50, minorStepLabel: null };
  const { step, stepPx, subdivisionCount } = getGraduation(MIN_MAJOR_STEP_PX, scaleRatio, units);
  const minorStep = step / subdivisionCount;
  // A label in meters has two decimals, which would round a smaller step.
  const minorStepLabel =
    units === 'm' && minorStep < 0.1
      ? formatRoundLength(minorStep * 1000, 'mm')
      : formatRoundLength(minorStep, units);
  return { majorStepPx: stepPx, minorStepPx: stepPx / subdivisionCount, minorStepLabel };
}

/** Steps count from the sheet's origin, as those of the snapping grid do. */
function getMultiples(min: number, max: number, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

function createLines(polylines: Coordinates[], widthPx: number, opacity: number): LinePrimitive {
  return { type: 'line', polylines, widthPx, opacity, color: COLORS.grid, blend: 'normal' };
}

function getColumns({ minX, minY, maxX, maxY }: Bounds, stepPx: number): Coordinates[] {
  return getMultiples(minX, maxX, stepPx).map((x) => [x, minY, x, maxY]);
}

function getRows({ minX, minY, maxX, maxY }: Bounds, stepPx: number): Coordinates[] {
  return getMultiples(minY, maxY, stepPx).map((y) => [minX, y, maxX, y]);
}

export function getGridLines(area: Bounds, ruling: Ruling): LinePrimitive[] {
  const getLines = (stepPx: number): Coordinates[] => [
    ...getColumns(area, stepPx),
    ...getRows(area, stepPx),
  ];
  return [
    createLines(getLines(ruling.minorStepPx), 1, 0.45),
    createLines(getLines(ruling.majorStepPx), 2, 0.6),
  ];
}

/** Each row is one dashed line, whose round caps are the dots. */
export function getDotLines(area: Bounds, ruling: Ruling): LinePrimitive[] {
  const dashLengthPx = 0.1;
  const createDots = (stepPx: number, widthPx: number): LinePrimitive => {
    const dotArea = { ...area, minX: Math.ceil(area.minX / stepPx) * stepPx };
    const dashPx = [dashLengthPx, stepPx - dashLengthPx];
    return { ...createLines(getRows(dotArea, stepPx), widthPx, 0.85), dashPx };
  };
  return [createDots(ruling.minorStepPx, 6), createDots(ruling.majorStepPx, 10)];
}

/** Equilateral triangles whose sides are one minor step long. */
export function getIsometricLines(area: Bounds, { minorStepPx }: Ruling): LinePrimitive[] {
  const { minX, minY, maxX, maxY } = area;
  const diagonals = [1, -1].flatMap((sign) => {
    const slope = sign * Math.tan(Math.PI / 6);
    const reach = Math.abs(slope) * maxX;
    return getMultiples(minY - reach, maxY + reach, minorStepPx).flatMap((y) => {
      const [topX, bottomX] = [(minY - y) / slope, (maxY - y) / slope];
      const startX = Math.max(minX, Math.min(topX, bottomX));
      const endX = Math.min(maxX, Math.max(topX, bottomX));
      return startX < endX ? [[startX, y + slope * startX, endX, y + slope * endX]] : [];
    });
  });
  const columns = getColumns(area, minorStepPx * Math.cos(Math.PI / 6));
  return [createLines([...columns, ...diagonals], 1, 0.55)];
}

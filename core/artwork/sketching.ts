import { COLORS } from '@/constants/theme';
import { getDimensionPrimitives } from '@/core/elements/scaleLine';
import { getStrokePrimitives } from '@/core/pens/passes';
import type { PenStyle } from '@/types/elements';
import type { Coordinates, Primitive } from '@/types/primitives';
import { createRandom } from '@/utils/createRandom';

/** An artwork spans this many sheet pixels in both directions: 12 m at 1:100. */
export const ARTWORK_SIDE_PX = 1200;

const OPAQUE = { opacity: 1, blend: 'normal' } as const;
const SAMPLE_SPACING_PX = 22;

export function getRectangle(x: number, y: number, width: number, height: number): Coordinates {
  return [x, y, x + width, y, x + width, y + height, x, y + height, x, y];
}

/** Starts at `startDegrees` and turns clockwise. */
export function getArc(
  x: number,
  y: number,
  radius: number,
  startDegrees = 0,
  sweepDegrees = 372,
): Coordinates {
  const segmentCount = Math.ceil(sweepDegrees / 9);
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = ((startDegrees + (sweepDegrees * index) / segmentCount) * Math.PI) / 180;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  }).flat();
}

/** A stroke's points along `path`, with the unsteadiness of a freehand line. */
export function getSketchPoints(path: Coordinates): number[] {
  const getRandom = createRandom(path[0] * 31 + path[1]);
  const points = [path[0], path[1], 0.5, 0];
  for (let index = 2; index < path.length; index += 2) {
    const [startX, startY, endX, endY] = path.slice(index - 2, index + 2);
    const stepCount = Math.ceil(Math.hypot(endX - startX, endY - startY) / SAMPLE_SPACING_PX);
    for (let step = 1; step <= stepCount; step++) {
      const x = startX + ((endX - startX) * step) / stepCount + getRandom() * 1.4 - 0.7;
      const y = startY + ((endY - startY) * step) / stepCount + getRandom() * 1.4 - 0.7;
      points.push(x, y, 0.25 + getRandom() / 2, 0);
    }
  }
  return points;
}

export function createSketchLine(path: Coordinates, style: Partial<PenStyle> = {}): Primitive {
  const pen: PenStyle = { ...OPAQUE, pen: 'technical', widthMm: 0.3, color: COLORS.ink, ...style };
  return getStrokePrimitives(pen, getSketchPoints(path))[0];
}

export function createSketchFill(color: string, contours: Coordinates[], opacity = 1): Primitive {
  return { ...OPAQUE, type: 'fill', fillRule: 'nonzero', contours, color, opacity };
}

export function createWalls(polylines: Coordinates[], widthPx: number): Primitive {
  return { ...OPAQUE, type: 'line', cap: 'butt', color: COLORS.ink, polylines, widthPx };
}

export function createSketchLabel(
  text: string,
  x: number,
  y: number,
  color: string = COLORS.ink,
): Primitive {
  const layout = { sizePx: 27, angleRadians: 0, align: 'center', font: 'regular' } as const;
  return { ...OPAQUE, ...layout, type: 'text', text, x, y, color };
}

export function createDimension([startX, startY, endX, endY]: Coordinates): Primitive[] {
  const ends = { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
  return getDimensionPrimitives(
    { ...OPAQUE, ...ends, color: COLORS.primary, textSizeMm: 3.2 },
    { scaleRatio: 100, units: 'm' },
  );
}

/** A tree seen from above. */
export function createTree(x: number, y: number, radius: number): Primitive[] {
  const style = { color: '#4c7a4a', widthMm: 0.22 };
  const branchEnds = getArc(x, y, radius * 0.74, x, 351);
  const branches = [0, 14, 24, 36, 50, 64].map((index) =>
    createSketchLine([...branchEnds.slice(index, index + 2), x, y], style),
  );
  return [
    createSketchFill('#9cc58f', [getArc(x + 5, y + 5, radius)], 0.5),
    createSketchLine(getArc(x, y, radius, y), style),
    ...branches,
  ];
}

import polylabel from 'polylabel';

import { PX_PER_MM } from '@/constants/sheet';
import { COLORS } from '@/constants/theme';
import { getPrimitivesBounds } from '@/core/elements/primitiveBounds';
import { createLabel } from '@/core/export/framePrimitives';
import { getCoordinateBounds } from '@/core/geometry/bounds';
import { formatArea } from '@/core/units/formatArea';
import type { Fill } from '@/types/fills';
import type { Point } from '@/types/geometry';
import type { TextPrimitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import { getContourPoints, getContoursArea } from './contours';

const LINE_HEIGHT = 1.35;

/** Null while the sheet is not to scale. */
export function formatFillArea(fill: Fill, { scaleRatio, units }: SheetScale): string | null {
  return scaleRatio === null ? null : formatArea(getContoursArea(fill.contours), scaleRatio, units);
}

/** The interior point that is farthest from every edge. */
export function getInteriorPoint(contours: Fill['contours']): Point {
  const { minX, minY, maxX, maxY } = getCoordinateBounds(contours.flat());
  const rings = contours.map((contour) =>
    getContourPoints(contour).map(({ x, y }): [number, number] => [x, y]),
  );
  // polylabel searches the bounds of the first ring. Traced twice, this one encloses nothing.
  const margin = Math.max(maxX - minX, maxY - minY) / 100;
  const [left, top, right, bottom] = [minX - margin, minY - margin, maxX + margin, maxY + margin];
  const frame: [number, number][] = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
  const [x, y] = polylabel([[...frame, ...frame], ...rings], margin);
  return { x, y };
}

/** The name above the area, reduced where they would leave the fill's bounds. */
export function getFillLabel(fill: Fill, scale: SheetScale): TextPrimitive[] {
  const lines = [
    { text: fill.name, font: 'bold' },
    { text: formatFillArea(fill, scale) ?? '', font: 'regular' },
  ].filter(({ text }) => text !== '') as Pick<TextPrimitive, 'text' | 'font'>[];
  if (!fill.isLabelVisible || lines.length === 0) return [];

  const { x, y } = getInteriorPoint(fill.contours);
  const { opacity, blend } = fill;
  const layOutLines = (sizePx: number): TextPrimitive[] =>
    lines.map((line, index) => {
      const baseline = y + sizePx * (0.35 + (index - (lines.length - 1) / 2) * LINE_HEIGHT);
      return createLabel({
        ...line,
        x,
        y: baseline,
        sizePx,
        align: 'center',
        color: COLORS.ink,
        opacity,
        blend,
      });
    });
  const unit = getPrimitivesBounds(layOutLines(1));
  const { minX, minY, maxX, maxY } = getCoordinateBounds(fill.contours.flat());
  const sizePx = Math.min(
    fill.textSizeMm * PX_PER_MM,
    Math.min(x - minX, maxX - x) / (unit.maxX - x),
    Math.min(y - minY, maxY - y) / (unit.maxY - y),
  );
  return sizePx > 0 ? layOutLines(sizePx) : [];
}

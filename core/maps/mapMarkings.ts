import { COLORS } from '@/constants/theme';
import { createFills, createLabel, FRAME_INK } from '@/core/export/framePrimitives';
import type { MeasureText } from '@/core/export/PageLayout';
import { getCircleContour } from '@/core/geometry/polygon';
import { transformCoordinates } from '@/core/geometry/transformCoordinates';
import type { Bounds, Size } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';

const TEXT_SIZE_FRACTION = 1 / 70;
const ARROW_RADIUS_FRACTION = 1 / 26;

// In a circle of radius 1 about the origin.
const DISC = getCircleContour({ x: 0, y: 0 }, 1);
const ARROW = [0, -0.2, 0.36, 0.74, 0, 0.52, -0.36, 0.74];
const LETTER_N = [-0.15, -0.38, -0.15, -0.76, 0.15, -0.38, 0.15, -0.76];

/** A north arrow in the top right corner of an image of `size`. */
export function getNorthArrowPrimitives({ width, height }: Size): Primitive[] {
  const radius = Math.max(width, height) * ARROW_RADIUS_FRACTION;
  const transform = (coordinates: number[]): number[] =>
    transformCoordinates(coordinates, [radius, 0, 0, radius, width - 1.5 * radius, 1.5 * radius]);
  const fill = { ...FRAME_INK, type: 'fill', fillRule: 'nonzero' } as const;
  const line = { ...FRAME_INK, type: 'line', widthPx: radius / 16 } as const;
  return [
    { ...fill, color: COLORS.exportPaper, contours: [transform(DISC)] },
    { ...line, widthPx: radius / 32, isClosed: true, polylines: [transform(DISC)] },
    { ...fill, contours: [transform(ARROW)] },
    { ...line, polylines: [transform(LETTER_N)] },
  ];
}

/** A label in a bottom corner of `area`, reduced if it would be wider. */
export function layOutAttribution(
  textWidthEm: number,
  area: Bounds,
  side: 'left' | 'right',
): { box: Bounds; sizePx: number } {
  const areaWidth = area.maxX - area.minX;
  // Half of the text size is padding on each side.
  const widthEm = textWidthEm + 1;
  const preferredSizePx = Math.min(areaWidth, area.maxY - area.minY) * TEXT_SIZE_FRACTION;
  const sizePx = Math.min(preferredSizePx, areaWidth / widthEm);
  const width = widthEm * sizePx;
  const minX = side === 'left' ? area.minX : area.maxX - width;
  const box = { minX, minY: area.maxY - 1.7 * sizePx, maxX: minX + width, maxY: area.maxY };
  return { box, sizePx };
}

/** `text` on a white label in a bottom corner of `area`. */
export function getAttributionPrimitives(
  text: string,
  area: Bounds,
  side: 'left' | 'right',
  measureText: MeasureText,
): Primitive[] {
  const textWidthEm = measureText({ text, font: 'regular', sizePx: 1, color: COLORS.ink });
  const { box, sizePx } = layOutAttribution(textWidthEm, area, side);
  return [
    { ...createFills([box]), color: COLORS.exportPaper },
    createLabel({ text, sizePx, x: box.minX + sizePx / 2, y: area.maxY - sizePx / 2 }),
  ];
}

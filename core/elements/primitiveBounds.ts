import {
  expandBounds,
  getBoundsCorners,
  getCoordinateBounds,
  getPointBounds,
  uniteBounds,
} from '@/core/geometry/bounds';
import { getPlacementMatrix, transformPoint } from '@/core/geometry/matrix';
import type { Bounds, SheetPoint } from '@/types/geometry';
import type { Primitive, TextPrimitive } from '@/types/primitives';

/** The fraction of a text's width that lies left of its anchor. */
export const ALIGN_FRACTIONS = { left: 0, center: 0.5, right: 1 } as const;

function getMaxAdvanceEm(character: string): number {
  if (/[ .,:;'!|il]/.test(character)) return 0.4;
  if (/[0-9a-ln-vx-z"/-]/.test(character)) return 0.68;
  return /[A-LN-VX-Z]/.test(character) ? 0.8 : 1.25;
}

/** An upper estimate that needs no font, for culling and hit tests. */
export function estimateTextWidth({
  text,
  sizePx,
  font,
}: Pick<TextPrimitive, 'text' | 'sizePx' | 'font'>): number {
  const minAdvanceEm = font === 'mono' ? 0.62 : 0;
  const advances = Array.from(text, (character) =>
    Math.max(minAdvanceEm, getMaxAdvanceEm(character)),
  );
  return sizePx * advances.reduce((sum, advance) => sum + advance, 0);
}

export function getTextCorners(text: TextPrimitive): SheetPoint[] {
  const width = estimateTextWidth(text);
  const minX = -width * ALIGN_FRACTIONS[text.align];
  const box = { minX, maxX: minX + width, minY: -text.sizePx, maxY: text.sizePx * 0.3 };
  const matrix = getPlacementMatrix({ ...text, scale: 1 });
  return getBoundsCorners(box).map((corner) => transformPoint(corner, matrix));
}

function getPrimitiveBounds(primitive: Primitive): Bounds {
  switch (primitive.type) {
    case 'fill':
      return getCoordinateBounds(primitive.contours.flat());
    case 'line':
      return expandBounds(getCoordinateBounds(primitive.polylines.flat()), primitive.widthPx / 2);
    case 'text':
      return getPointBounds(getTextCorners(primitive));
  }
}

/** `primitives` must not be empty. */
export function getPrimitivesBounds(primitives: readonly Primitive[]): Bounds {
  return primitives.map(getPrimitiveBounds).reduce(uniteBounds);
}

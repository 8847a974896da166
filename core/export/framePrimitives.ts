import { COLORS } from '@/constants/theme';
import { getBoundsCorners } from '@/core/geometry/bounds';
import { flattenPoints } from '@/core/geometry/points';
import type { InkStyle } from '@/types/elements';
import type { Bounds } from '@/types/geometry';
import type { FillPrimitive, LinePrimitive, TextPrimitive } from '@/types/primitives';

export const CAPTION_COLOR = '#6b6b6b';
export const FRAME_INK: InkStyle = { color: COLORS.ink, opacity: 1, blend: 'normal' };

function getRectangles(boxes: readonly Bounds[]): number[][] {
  return boxes.map((box) => flattenPoints(getBoundsCorners(box)));
}

export function createOutlines(boxes: readonly Bounds[], widthPx: number): LinePrimitive {
  return { ...FRAME_INK, type: 'line', polylines: getRectangles(boxes), isClosed: true, widthPx };
}

export function createFills(boxes: readonly Bounds[]): FillPrimitive {
  return { ...FRAME_INK, type: 'fill', contours: getRectangles(boxes), fillRule: 'nonzero' };
}

export function createLabel(
  label: Pick<TextPrimitive, 'text' | 'x' | 'y' | 'sizePx'> & Partial<TextPrimitive>,
): TextPrimitive {
  return { ...FRAME_INK, type: 'text', angleRadians: 0, align: 'left', font: 'regular', ...label };
}

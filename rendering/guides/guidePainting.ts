'worklet';

import {
  PaintStyle,
  StrokeCap,
  type SkCanvas,
  type SkFont,
  type SkPaint,
} from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { createInkPaint } from '@/rendering/drawPath';
import { REFERENCE_FONT_SIZE } from '@/rendering/InkResources';
import { createPath } from '@/rendering/skiaGeometry';
import type { Point } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';

const HANDLE_RADIUS = 13;

/** A null `lineWidth` fills. The caller disposes of the paint. */
export function createGuidePaint(
  color: string,
  opacity: number,
  lineWidth: number | null,
): SkPaint {
  const paint = createInkPaint({ color, opacity, blend: 'normal' });
  if (lineWidth === null) return paint;
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(lineWidth);
  paint.setStrokeCap(StrokeCap.Round);
  return paint;
}

export function drawGuideLines(
  canvas: SkCanvas,
  polylines: readonly Coordinates[],
  color: string,
  opacity: number,
  lineWidth: number,
): void {
  const path = createPath(polylines, false);
  const paint = createGuidePaint(color, opacity, lineWidth);
  canvas.drawPath(path, paint);
  paint.dispose();
  path.dispose();
}

export function drawDisc(
  canvas: SkCanvas,
  center: Point,
  radius: number,
  color: string,
  opacity: number,
): void {
  const paint = createGuidePaint(color, opacity, null);
  canvas.drawCircle(center.x, center.y, radius, paint);
  paint.dispose();
}

/** A round button with the white lines of `icon`, whose coordinates are relative to `center`. */
export function drawHandle(
  canvas: SkCanvas,
  center: Point,
  angleRadians: number,
  color: string,
  icon: readonly Coordinates[],
): void {
  drawDisc(canvas, center, HANDLE_RADIUS + 1.5, COLORS.onPrimary, 1);
  drawDisc(canvas, center, HANDLE_RADIUS, color, 1);
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.rotate((angleRadians * 180) / Math.PI, 0, 0);
  drawGuideLines(canvas, icon, COLORS.onPrimary, 1, 1.8);
  canvas.restore();
}

export function measureGuideText(text: string, size: number, font: SkFont): number {
  const widths = font.getGlyphWidths(font.getGlyphIDs(text));
  return (widths.reduce((sum, width) => sum + width, 0) * size) / REFERENCE_FONT_SIZE;
}

/** Draws digits and units, which the bundled fonts always have, centered on `center`. */
export function drawGuideText(
  canvas: SkCanvas,
  text: string,
  center: Point,
  style: { readonly size: number; readonly font: SkFont; readonly color: string },
): void {
  const { size, font, color } = style;
  const paint = createGuidePaint(color, 1, null);
  canvas.save();
  canvas.translate(center.x - measureGuideText(text, size, font) / 2, center.y + size * 0.35);
  canvas.scale(size / REFERENCE_FONT_SIZE, size / REFERENCE_FONT_SIZE);
  canvas.drawText(text, 0, 0, paint, font);
  canvas.restore();
  paint.dispose();
}

import type { SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { drawText, measureTextWidth } from '@/rendering/drawText';
import type { InkResources } from '@/rendering/InkResources';
import type { Bounds, ScreenPoint } from '@/types/geometry';
import type { TextPrimitive } from '@/types/primitives';

import { drawReadoutPill, READOUT_TEXT_SIZE } from './drawReadoutPill';

/** Draws a pill above `anchor`, in screen coordinates, within `area` and clear of `obstacle`. */
export function drawReadout(
  canvas: SkCanvas,
  text: string,
  anchor: ScreenPoint,
  area: Bounds,
  resources: InkResources,
  obstacle?: Bounds,
): void {
  const style = { font: 'mono', sizePx: READOUT_TEXT_SIZE, color: COLORS.measurement } as const;
  const textWidth = measureTextWidth({ ...style, text }, resources);
  const { x, y } = drawReadoutPill(canvas, textWidth, anchor, area, obstacle);
  const label: TextPrimitive = {
    ...style,
    type: 'text',
    text,
    x,
    y: y + READOUT_TEXT_SIZE * 0.35,
    angleRadians: 0,
    align: 'center',
    opacity: 1,
    blend: 'normal',
  };
  drawText(canvas, label, resources);
}

'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import type { ActiveGuides, GuideReadout } from '@/core/guides/ActiveGuides';
import { getScreenPoint } from '@/core/viewport/viewport';
import { drawReadoutPill, READOUT_TEXT_SIZE } from '@/rendering/frame/drawReadoutPill';
import type { InkResources } from '@/rendering/InkResources';
import type { Size, Viewport } from '@/types/geometry';

import { drawInstrument } from './drawInstrument';
import { drawPerspectiveGrid, drawPerspectiveHandles } from './drawPerspective';
import { drawGuideText, measureGuideText } from './guidePainting';

interface GuideFrame {
  readonly guides: ActiveGuides;
  readonly readout: GuideReadout | null;
  readonly size: Size;
  readonly viewport: Viewport;
  readonly fonts: InkResources['fonts'];
}

/** Draws above a frame, in screen coordinates. */
export function drawGuides(
  canvas: SkCanvas,
  { guides, readout, size, viewport, fonts }: GuideFrame,
): void {
  const { instrument, perspective, hasPerspectiveHandles, scale, area } = guides;
  if (perspective) drawPerspectiveGrid(canvas, perspective, viewport, size);
  if (instrument) drawInstrument(canvas, instrument, viewport, scale, fonts.regular);
  if (perspective && hasPerspectiveHandles)
    drawPerspectiveHandles(canvas, perspective, viewport, area);
  if (!readout) return;
  const style = { size: READOUT_TEXT_SIZE, font: fonts.mono, color: COLORS.measurement };
  const width = measureGuideText(readout.text, style.size, style.font);
  const center = drawReadoutPill(canvas, width, getScreenPoint(viewport, readout.point), area);
  drawGuideText(canvas, readout.text, center, style);
}

'worklet';

import {
  FillType,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPath,
} from '@shopify/react-native-skia';

import { COLORS, RADIUS } from '@/constants/theme';
import { expandBounds, getPointBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import { flattenPoints, interpolatePoint } from '@/core/geometry/points';
import type { Instrument } from '@/core/guides/Instrument';
import { getInstrumentMarkings } from '@/core/guides/instrumentMarkings';
import {
  EDGE_GAP,
  getControlPoints,
  getCorners,
  getTriangleHeight,
  LOCAL_ORIGIN,
  PROTRACTOR_RING_WIDTH,
} from '@/core/guides/instrumentShape';
import { getScreenPoint } from '@/core/viewport/viewport';
import { addPolylines, concatMatrix, getSkiaRect } from '@/rendering/skiaGeometry';
import type { Viewport } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

import {
  createGuidePaint,
  drawDisc,
  drawGuideLines,
  drawGuideText,
  drawHandle,
} from './guidePainting';

const LABEL_SIZE = 11;
const CLOSE_ICON = [
  [-4, -4, 4, 4],
  [-4, 4, 4, -4],
];
/** A curved arrow with two heads, for a handle on the positive x axis. */
const TURN_ICON = [
  [-2.5, -7, 0.3, -4.8, 1.9, -1.7, 1.9, 1.7, 0.3, 4.8, -2.5, 7],
  [-1.5, -3, -2.5, -7, 1.7, -7.7],
  [-1.5, 3, -2.5, 7, 1.7, 7.7],
];

/** Scaling a triangle about its incenter moves all three sides in by the same distance. */
function getTriangleContour(instrument: Instrument): number[] {
  const height = getTriangleHeight(instrument);
  const inradius = (instrument.size + height - Math.hypot(instrument.size, height)) / 2;
  const incenter = { x: inradius, y: -inradius };
  return flattenPoints(
    getCorners(instrument).map((corner) => interpolatePoint(corner, incenter, EDGE_GAP / inradius)),
  );
}

function createBodyPath(instrument: Instrument): SkPath {
  const builder = Skia.PathBuilder.Make();
  if (instrument.kind === 'protractor') {
    builder.addCircle(0, 0, instrument.size - EDGE_GAP);
    builder.addCircle(0, 0, instrument.size - PROTRACTOR_RING_WIDTH);
    builder.setFillType(FillType.EvenOdd);
  } else if (instrument.kind === 'triangle') {
    addPolylines(builder, [getTriangleContour(instrument)], true);
  } else {
    const rect = getSkiaRect(expandBounds(getPointBounds(getCorners(instrument)), -EDGE_GAP));
    builder.addRRect({ rect, rx: RADIUS.sm, ry: RADIUS.sm });
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

function drawBody(canvas: SkCanvas, instrument: Instrument): void {
  const path = createBodyPath(instrument);
  const fill = createGuidePaint(COLORS.instrument, 0.66, null);
  const outline = createGuidePaint(COLORS.primary, 1, 1);
  canvas.drawPath(path, fill);
  canvas.drawPath(path, outline);
  fill.dispose();
  outline.dispose();
  path.dispose();
}

/** Draws in screen coordinates. */
export function drawInstrument(
  canvas: SkCanvas,
  instrument: Instrument,
  viewport: Viewport,
  scale: SheetScale,
  font: SkFont,
): void {
  const { x, y } = getScreenPoint(viewport, instrument);
  const angleRadians = instrument.angleRadians + viewport.angleRadians;
  canvas.save();
  concatMatrix(canvas, getPlacementMatrix({ x, y, angleRadians, scale: 1 }));
  drawBody(canvas, instrument);
  if (instrument.kind === 'protractor') drawDisc(canvas, LOCAL_ORIGIN, 10, COLORS.link, 0.35);

  const { ticks, labels } = getInstrumentMarkings(instrument, viewport.scale, scale);
  drawGuideLines(canvas, ticks, COLORS.primary, 1, 0.9);
  for (const label of labels) {
    drawGuideText(canvas, label.text, label, { size: LABEL_SIZE, font, color: COLORS.primary });
  }
  const { turn, close } = getControlPoints(instrument);
  drawHandle(canvas, turn, Math.atan2(turn.y, turn.x), COLORS.primary, TURN_ICON);
  drawHandle(canvas, close, -angleRadians, COLORS.grid, CLOSE_ICON);
  canvas.restore();
}

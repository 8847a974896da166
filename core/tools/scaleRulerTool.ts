import { COLORS } from '@/constants/theme';
import { getReadingAngle } from '@/core/elements/scaleLine';
import { flattenPoints, getAngle, interpolatePoint, offsetPoint } from '@/core/geometry/points';
import { formatSheetLength } from '@/core/units/formatLength';
import { getRulerTicks } from '@/core/units/rulerTicks';
import type { SheetPoint } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';
import type { Units } from '@/types/units';

import { createSegmentTool } from './createSegmentTool';
import { createOverlayFill, createOverlayLine } from './overlays';
import { getSegmentLength, type Segment } from './SegmentDrag';
import type { Tool } from './Tool';

/** In screen points. */
const BODY_WIDTH = 40;
const BODY_OVERHANG = 16;
const MIN_LABEL_SPACING = 52;
/** Bounds the work when the user zooms far into a long ruler. */
const MAX_LABEL_COUNT = 200;

function getRulerPrimitives(
  segment: Segment,
  zoom: number,
  scaleRatio: number,
  units: Units,
): Primitive[] {
  const lengthPx = getSegmentLength(segment);
  const direction = getAngle(segment.start, segment.end);
  const angleRadians = getReadingAngle(segment.start, segment.end);
  const getPoint = (alongPx: number, across: number): SheetPoint =>
    offsetPoint(
      offsetPoint(segment.start, direction, alongPx),
      angleRadians + Math.PI / 2,
      across / zoom,
    );
  const [firstPx, lastPx] = [-BODY_OVERHANG / zoom, lengthPx + BODY_OVERHANG / zoom];
  const body = flattenPoints([
    getPoint(firstPx, 0),
    getPoint(lastPx, 0),
    getPoint(lastPx, BODY_WIDTH),
    getPoint(firstPx, BODY_WIDTH),
  ]);

  const minStepPx = Math.max(MIN_LABEL_SPACING / zoom, lengthPx / MAX_LABEL_COUNT);
  const ticks: number[][] = [];
  const labels: Primitive[] = [];
  for (const { alongPx, label } of getRulerTicks(lengthPx, minStepPx, scaleRatio, units)) {
    ticks.push(flattenPoints([getPoint(alongPx, 0), getPoint(alongPx, label === null ? 8 : 16)]));
    if (label === null) continue;
    labels.push({
      type: 'text',
      text: label,
      ...getPoint(alongPx, 30),
      sizePx: 11 / zoom,
      angleRadians,
      align: 'center',
      font: 'regular',
      color: COLORS.primary,
      opacity: 1,
      blend: 'normal',
    });
  }
  return [
    createOverlayFill(body, COLORS.instrument, 0.85),
    { ...createOverlayLine([body], 1 / zoom, COLORS.primary), isClosed: true },
    createOverlayLine(ticks, 1 / zoom, COLORS.primary),
    ...labels,
  ];
}

/** Lays a graduated ruler between two points and reads their real distance. */
export function createScaleRulerTool(): Tool {
  return createSegmentTool({
    initialSegment: null,
    getPreview(segment, { editor, zoom }) {
      const { scaleRatio, units } = editor.sheet;
      if (scaleRatio === null) return {};
      return {
        overlay: getRulerPrimitives(segment, zoom, scaleRatio, units),
        readout: {
          text: formatSheetLength(getSegmentLength(segment), scaleRatio, units),
          point: interpolatePoint(segment.start, segment.end, 0.5),
        },
      };
    },
  });
}

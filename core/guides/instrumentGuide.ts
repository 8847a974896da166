'worklet';

import { snapAngle } from '@/core/geometry/angles';
import { transformPoint } from '@/core/geometry/matrix';
import { getAngle, getDistance, offsetPoint } from '@/core/geometry/points';
import { getGraduation } from '@/core/units/graduation';
import type { Point, SheetPoint } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

import type { Constraint, StrokeGuide } from './Constraint';
import type { Instrument } from './Instrument';
import {
  getBodyDepth,
  getCorners,
  getEdgeDepth,
  getInstrumentMatrix,
  getLocalPoint,
} from './instrumentShape';

/** In screen points, as are the other distances: a stroke that starts this near an edge follows it. */
const EDGE_REACH = 28;
/** A stroke that starts this near a triangle's corner or the ruler's zero starts on it. */
const CORNER_REACH = 8;
const CENTER_REACH = 22;
/** The end of a line would visibly jump between round lengths that are farther apart. */
const MAX_LENGTH_STEP = 4;

/** The smallest round real length that spans a screen point, or null when it is too coarse. */
function getLengthStepPx(zoom: number, { scaleRatio, units }: SheetScale): number | null {
  if (scaleRatio === null) return null;
  const { stepPx } = getGraduation(1 / zoom, scaleRatio, units);
  return stepPx * zoom <= MAX_LENGTH_STEP ? stepPx : null;
}

function getEdgeConstraints(instrument: Instrument, point: SheetPoint, zoom: number): Constraint[] {
  const local = getLocalPoint(instrument, point, zoom);
  const corners = getCorners(instrument);
  const isRuler = instrument.kind === 'superRuler';
  const edges = corners
    .map((start, index) => ({ start, end: corners[(index + 1) % corners.length] }))
    .filter((_, index) => !isRuler || index % 2 === 0);
  const getSheetAngle = (edge: { start: Point; end: Point }): number =>
    instrument.angleRadians + getAngle(edge.start, edge.end);

  const isNearBody = getBodyDepth(instrument, local) >= -EDGE_REACH;
  const nearEdges = edges.filter(({ start, end }) => getEdgeDepth(start, end, local) <= EDGE_REACH);
  if (isNearBody && nearEdges.length > 0) {
    const anchors = isRuler ? [{ x: 0, y: 0 }] : corners;
    return nearEdges.map((edge) => {
      const { start, end } = edge;
      const foot = offsetPoint(
        local,
        getAngle(start, end) - Math.PI / 2,
        getEdgeDepth(start, end, local),
      );
      const anchor = anchors.find((candidate) => getDistance(candidate, foot) <= CORNER_REACH);
      const origin = transformPoint(anchor ?? foot, getInstrumentMatrix(instrument, zoom));
      return { type: 'line', origin, angleRadians: getSheetAngle(edge) };
    });
  }
  if (!instrument.isParallel) return [];
  const angles = isRuler
    ? [instrument.angleRadians, instrument.angleRadians + Math.PI / 2]
    : edges.map((edge) => getSheetAngle(edge));
  return angles.map((angleRadians) => ({ type: 'line', origin: point, angleRadians }));
}

function getProtractorConstraints(
  instrument: Instrument,
  point: SheetPoint,
  zoom: number,
  lengthStepPx: number | null,
): Constraint[] {
  const { size, isParallel, isSnapOn, angleRadians: zeroRadians } = instrument;
  const center = { x: instrument.x, y: instrument.y };
  const distance = getDistance(center, point) * zoom;
  if (distance <= CENTER_REACH) return [{ type: 'ray', origin: center, zeroRadians }];
  if (distance > size + EDGE_REACH && !isParallel) return [];

  const exactRadiusPx = (Math.abs(distance - size) <= EDGE_REACH ? size : distance) / zoom;
  const radiusPx = lengthStepPx
    ? Math.round(exactRadiusPx / lengthStepPx) * lengthStepPx
    : exactRadiusPx;
  const pointerRadians = getAngle(center, point);
  const startRadians = isSnapOn
    ? zeroRadians + snapAngle(pointerRadians - zeroRadians)
    : pointerRadians;
  const origin = offsetPoint(center, startRadians, radiusPx);
  return [
    { type: 'arc', center, radiusPx, startRadians },
    { type: 'line', origin, angleRadians: startRadians, zeroRadians },
  ];
}

/** Null when a stroke that starts at `point` is free of the instrument. */
export function getInstrumentGuide(
  instrument: Instrument,
  point: SheetPoint,
  zoom: number,
  scale: SheetScale,
): StrokeGuide | null {
  const { kind, isSnapOn } = instrument;
  const lengthStepPx = isSnapOn ? getLengthStepPx(zoom, scale) : null;
  const constraints =
    kind === 'protractor'
      ? getProtractorConstraints(instrument, point, zoom, lengthStepPx)
      : getEdgeConstraints(instrument, point, zoom);
  return constraints.length > 0 ? { constraints, isAngleSnapOn: isSnapOn, lengthStepPx } : null;
}

'worklet';

import { RADIANS_PER_DEGREE } from '@/core/geometry/angles';
import { getPlacementMatrix, invertMatrix, transformPoint } from '@/core/geometry/matrix';
import { getAngle, getDistance, offsetPoint } from '@/core/geometry/points';
import type { Matrix, Point, SheetPoint } from '@/types/geometry';

import type { Instrument } from './Instrument';

/** The body is drawn this far inside its guiding edges, so that it does not hide the ink on them. */
export const EDGE_GAP = 2;
const RULER_WIDTH = 68;
/** How far the ruler's body extends beyond its graduations. */
export const RULER_OVERHANG = 18;
export const PROTRACTOR_RING_WIDTH = 48;
export const LOCAL_ORIGIN: Point = { x: 0, y: 0 };

/** Maps the instrument's local coordinates to the sheet. */
export function getInstrumentMatrix({ x, y, angleRadians }: Instrument, zoom: number): Matrix {
  return getPlacementMatrix({ x, y, angleRadians, scale: 1 / zoom });
}

export function getLocalPoint(instrument: Instrument, point: SheetPoint, zoom: number): Point {
  return transformPoint(point, invertMatrix(getInstrumentMatrix(instrument, zoom)));
}

export function getTriangleHeight({ size, triangleDegrees }: Instrument): number {
  return size * Math.tan(triangleDegrees * RADIANS_PER_DEGREE);
}

/** The corners of a ruler or a triangle, clockwise and in local coordinates. */
export function getCorners(instrument: Instrument): Point[] {
  const { kind, size } = instrument;
  if (kind === 'triangle') {
    return [LOCAL_ORIGIN, { x: 0, y: -getTriangleHeight(instrument) }, { x: size, y: 0 }];
  }
  const [left, right] = [-RULER_OVERHANG, size + RULER_OVERHANG];
  return [
    { x: left, y: 0 },
    { x: right, y: 0 },
    { x: right, y: RULER_WIDTH },
    { x: left, y: RULER_WIDTH },
  ];
}

/** The distance of `point` from the line `start`–`end`: positive inside a clockwise outline. */
export function getEdgeDepth(start: Point, end: Point, point: Point): number {
  return getDistance(start, point) * Math.sin(getAngle(start, point) - getAngle(start, end));
}

/** How far the local `point` lies within the instrument's body. Negative outside. */
export function getBodyDepth(instrument: Instrument, point: Point): number {
  if (instrument.kind === 'protractor') {
    const rimDepth = instrument.size - getDistance(LOCAL_ORIGIN, point);
    return Math.min(rimDepth, PROTRACTOR_RING_WIDTH - rimDepth);
  }
  const corners = getCorners(instrument);
  return Math.min(
    ...corners.map((corner, index) =>
      getEdgeDepth(corner, corners[(index + 1) % corners.length], point),
    ),
  );
}

/** The local centers of the turn handle and the button that puts the instrument away. */
export function getControlPoints(instrument: Instrument): { turn: Point; close: Point } {
  const { size } = instrument;
  switch (instrument.kind) {
    case 'superRuler':
      return { turn: { x: size - 6, y: 47 }, close: { x: 6, y: 47 } };
    case 'triangle':
      return {
        turn: { x: size * 0.5, y: -50 },
        close: { x: 24, y: -0.55 * getTriangleHeight(instrument) },
      };
    case 'protractor':
      return {
        turn: offsetPoint(LOCAL_ORIGIN, 45 * RADIANS_PER_DEGREE, size - 31),
        close: offsetPoint(LOCAL_ORIGIN, 135 * RADIANS_PER_DEGREE, size - 31),
      };
  }
}

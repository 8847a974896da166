'worklet';

import { formatDirection, RADIANS_PER_DEGREE } from '@/core/geometry/angles';
import { flattenPoints, offsetPoint } from '@/core/geometry/points';
import { getRulerTicks } from '@/core/units/rulerTicks';
import type { Point } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

import type { Instrument } from './Instrument';
import { EDGE_GAP, getTriangleHeight, LOCAL_ORIGIN } from './instrumentShape';

const MIN_LABEL_SPACING = 48;
/** The part of the triangle's base that is too narrow for graduations. */
const TRIANGLE_TIP_LENGTH = 92;
const CROSSHAIR_RADIUS = 14;

/** Text centered on (x, y). */
export interface Marking extends Point {
  readonly text: string;
}

/** In the instrument's local coordinates. */
export interface InstrumentMarkings {
  readonly ticks: number[][];
  readonly labels: Marking[];
}

/** `side` is 1 for ticks below the edge along the x axis, and -1 for ticks above it. */
function getLengthMarkings(
  length: number,
  side: 1 | -1,
  zoom: number,
  { scaleRatio, units }: SheetScale,
): InstrumentMarkings {
  const markings: InstrumentMarkings = { ticks: [], labels: [] };
  if (scaleRatio === null) return markings;
  const ticks = getRulerTicks(length / zoom, MIN_LABEL_SPACING / zoom, scaleRatio, units);
  // The second tick is one subdivision from zero. A short tick halves each wide subdivision.
  const subdivision = (ticks.at(1)?.alongPx ?? 0) * zoom;
  for (const { alongPx, label } of ticks) {
    const x = alongPx * zoom;
    // The triangle's zero is its corner.
    if (side === -1 && x === 0) continue;
    markings.ticks.push([x, side * EDGE_GAP, x, side * (label === null ? 10 : 16)]);
    if (x > 0)
      markings.ticks.push([x - subdivision / 2, side * EDGE_GAP, x - subdivision / 2, side * 7]);
    if (label !== null) markings.labels.push({ text: label, x, y: side * 25 });
  }
  return markings;
}

function getProtractorMarkings(radius: number): InstrumentMarkings {
  const ticks = [
    [-CROSSHAIR_RADIUS, 0, CROSSHAIR_RADIUS, 0],
    [0, -CROSSHAIR_RADIUS, 0, CROSSHAIR_RADIUS],
  ];
  const labels: Marking[] = [];
  for (let degrees = 0; degrees < 360; degrees += 2) {
    const angle = -degrees * RADIANS_PER_DEGREE;
    const length = degrees % 30 === 0 ? 17 : degrees % 10 === 0 ? 13 : 8;
    ticks.push(
      flattenPoints(
        [radius - EDGE_GAP, radius - length].map((along) =>
          offsetPoint(LOCAL_ORIGIN, angle, along),
        ),
      ),
    );
    if (degrees % 30 !== 0) continue;
    const { x, y } = offsetPoint(LOCAL_ORIGIN, angle, radius - 31);
    labels.push({ text: String(degrees), x, y });
  }
  return { ticks, labels };
}

/** Lengths are graduated at the sheet's scale, and not at all on a sheet that is not to scale. */
export function getInstrumentMarkings(
  instrument: Instrument,
  zoom: number,
  scale: SheetScale,
): InstrumentMarkings {
  const { kind, size, triangleDegrees } = instrument;
  if (kind === 'protractor') return getProtractorMarkings(size);
  if (kind === 'superRuler') {
    const { ticks, labels } = getLengthMarkings(size, 1, zoom, scale);
    const text = formatDirection(instrument.angleRadians, 180);
    return { ticks, labels: [...labels, { text, x: size / 2, y: 50 }] };
  }
  const { ticks, labels } = getLengthMarkings(size - TRIANGLE_TIP_LENGTH, -1, zoom, scale);
  const angleLabels = [
    { text: '90°', x: 17, y: -40 },
    { text: `${triangleDegrees}°`, x: size - 58, y: -12 },
    { text: `${90 - triangleDegrees}°`, x: 16, y: 40 - getTriangleHeight(instrument) },
  ];
  return { ticks, labels: [...labels, ...angleLabels] };
}

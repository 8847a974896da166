'worklet';

import { RIB_STRIDE } from './outline';

const MAX_ARC_STEP_RADIANS = Math.PI / 8;

/** Which ends of a run are also ends of its stroke. */
export interface RunEnds {
  readonly hasStart: boolean;
  readonly hasEnd: boolean;
}

/** Appends the edge at a rib, `insetPx` inside the outline, as it turns about the rib's center. */
function appendArc(
  polyline: number[],
  ribs: readonly number[],
  offset: number,
  insetPx: number,
  startRadians: number,
  sweepRadians: number,
): void {
  const radius = Math.max(0, Math.hypot(ribs[offset + 2], ribs[offset + 3]) - insetPx);
  const ribRadians = Math.atan2(ribs[offset + 3], ribs[offset + 2]);
  const stepCount = Math.ceil(Math.abs(sweepRadians) / MAX_ARC_STEP_RADIANS);
  for (let step = 0; step <= stepCount; step++) {
    const angle = ribRadians + startRadians + (sweepRadians * step) / Math.max(stepCount, 1);
    polyline.push(
      ribs[offset] + radius * Math.cos(angle),
      ribs[offset + 1] + radius * Math.sin(angle),
    );
  }
}

/** The clockwise angle from the last rib of `strip` to the first of `nextStrip`. */
function getTurnRadians(strip: readonly number[], nextStrip: readonly number[]): number {
  const [fromX, fromY] = strip.slice(-2);
  const [, , toX, toY] = nextStrip;
  return Math.atan2(fromX * toY - fromY * toX, fromX * toX + fromY * toY);
}

/**
 * Returns the lines `insetPx` inside the outline of one run: both sides, the outside of each corner
 * and the caps at the ends of the stroke.
 */
export function getEdgePolylines(
  strips: readonly (readonly number[])[],
  insetPx: number,
  { hasStart, hasEnd }: RunEnds,
): number[][] {
  const polylines: number[][] = [];
  strips.forEach((ribs, index) => {
    const left: number[] = [];
    const right: number[] = [];
    if (index === 0 && hasStart) appendArc(left, ribs, 0, insetPx, Math.PI, Math.PI);
    for (let offset = 0; offset < ribs.length; offset += RIB_STRIDE) {
      appendArc(left, ribs, offset, insetPx, 0, 0);
      appendArc(right, ribs, offset, insetPx, Math.PI, 0);
    }
    const lastOffset = ribs.length - RIB_STRIDE;
    if (index < strips.length - 1) {
      const turn = getTurnRadians(ribs, strips[index + 1]);
      appendArc(turn > 0 ? left : right, ribs, lastOffset, insetPx, turn > 0 ? 0 : Math.PI, turn);
    } else if (hasEnd) {
      appendArc(left, ribs, lastOffset, insetPx, 0, Math.PI);
    }
    // The right side of a dot is a single point, which the caps already cover.
    polylines.push(...(right.length > 2 ? [left, right] : [left]));
  });
  return polylines;
}

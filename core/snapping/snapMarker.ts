import { COLORS } from '@/constants/theme';
import { flattenPoints } from '@/core/geometry/points';
import { addVector, getDirection } from '@/core/geometry/vectors';
import { createOverlayLine } from '@/core/tools/overlays';
import type { Primitive } from '@/types/primitives';

import type { Snap } from './Snap';

/** Polylines in screen points around the target: a square, a cross, a plus and a diamond. */
const SYMBOLS: Readonly<Record<Snap['kind'], readonly (readonly number[])[]>> = {
  point: [[-7, -7, 7, -7, 7, 7, -7, 7, -7, -7]],
  intersection: [
    [-7, -7, 7, 7],
    [-7, 7, 7, -7],
  ],
  grid: [
    [-9, 0, 9, 0],
    [0, -9, 0, 9],
  ],
  angle: [[0, -7, 7, 0, 0, 7, -7, 0, 0, -7]],
};

/** In screen points: far enough to show around the finger. */
const GUIDE_OVERHANG = 90;

function getAngleGuide(snap: Snap, zoom: number): Primitive[] {
  if (snap.kind !== 'angle') return [];
  const direction = getDirection((snap.angleDegrees * Math.PI) / 180);
  const guide = flattenPoints([
    addVector(snap.anchor, direction, -GUIDE_OVERHANG / zoom),
    addVector(snap.point, direction, GUIDE_OVERHANG / zoom),
  ]);
  const line = createOverlayLine([guide], 1 / zoom, COLORS.snapMarker);
  return [{ ...line, dashPx: [4 / zoom, 4 / zoom], cap: 'butt' }];
}

/** A symbol for each kind of target, of constant size on screen, with a halo for dark ink. */
export function getSnapMarker(snap: Snap, zoom: number): Primitive[] {
  const { x, y } = snap.point;
  const polylines = SYMBOLS[snap.kind].map((values) =>
    values.map((value, index) => (index % 2 === 0 ? x : y) + value / zoom),
  );
  return [
    ...getAngleGuide(snap, zoom),
    createOverlayLine(polylines, 4.5 / zoom, COLORS.exportPaper),
    createOverlayLine(polylines, 2 / zoom, COLORS.snapMarker),
  ];
}

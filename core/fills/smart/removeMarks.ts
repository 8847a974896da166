import { areaD } from 'clipper2-ts';

import { PX_PER_MM } from '@/constants/sheet';
import {
  doBoundsIntersect,
  expandBounds,
  getLongSide,
  getPointBounds,
} from '@/core/geometry/bounds';
import { getDistance } from '@/core/geometry/points';
import { getSegments } from '@/core/geometry/segments';
import { getPxPerUnit } from '@/core/units/scale';
import type { Bounds, Point } from '@/types/geometry';

/** The mean thickness of a column of 2 mm on paper, or of 120 mm in reality. */
const MIN_THICKNESS_PX = PX_PER_MM;
const MIN_REAL_THICKNESS_MM = 60;

const MAX_LETTER_SIZE_PX = 15 * PX_PER_MM;

/** The width of a strip, and half the side of a square. */
function getMeanThickness(ring: Point[]): number {
  const edges = getSegments([...ring, ring[0]]);
  const perimeter = edges.reduce((sum, [from, to]) => sum + getDistance(from, to), 0);
  return (2 * Math.abs(areaD(ring))) / perimeter;
}

/**
 * Drops the holes that are marks on the floor and not things that stand on it: lines, specks, and
 * small shapes that sit beside another as letters do. Rings are in sheet pixels.
 */
export function removeMarks(rings: Point[][], scaleRatio: number | null): Point[][] {
  const minThickness = Math.min(
    MIN_THICKNESS_PX,
    scaleRatio === null ? Infinity : MIN_REAL_THICKNESS_MM * getPxPerUnit(scaleRatio, 'mm'),
  );
  const holes = rings
    .filter((ring) => areaD(ring) < 0)
    .map((ring) => ({ ring, bounds: getPointBounds(ring) }));
  const smallHoles = holes.filter(({ bounds }) => getLongSide(bounds) < MAX_LETTER_SIZE_PX);

  function isLetter(bounds: Bounds): boolean {
    const size = getLongSide(bounds);
    if (size >= MAX_LETTER_SIZE_PX) return false;
    const surroundings = expandBounds(bounds, size * 0.4);
    return smallHoles.some(
      (other) =>
        other.bounds !== bounds &&
        getLongSide(other.bounds) > size * 0.6 &&
        doBoundsIntersect(other.bounds, surroundings),
    );
  }

  const solids = holes.filter(
    ({ ring, bounds }) => getMeanThickness(ring) >= minThickness && !isLetter(bounds),
  );
  return [...rings.filter((ring) => areaD(ring) > 0), ...solids.map(({ ring }) => ring)];
}

import type { Capsule } from '@/core/elements/ElementDefinition';
import { getCapsuleInterval } from '@/core/geometry/capsule';
import { flattenPoints, getDistance, interpolatePoint } from '@/core/geometry/points';
import { addVector } from '@/core/geometry/vectors';
import type { Opening, Wall } from '@/types/drafting';
import type { SheetPoint } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';

import type { WallLayout } from './wallLayout';

/** The parts of a wall between its openings, as fractions of its length. */
function getSolidSpans({ openings }: Wall, { start, end }: WallLayout): [number, number][] {
  const lengthPx = getDistance(start, end);
  const edges = [0, ...openings.flat().map((distance) => Math.min(1, distance / lengthPx)), 1];
  return Array.from({ length: edges.length / 2 }, (_, index): [number, number] => [
    edges[2 * index],
    edges[2 * index + 1],
  ]).filter(([from, to]) => to - from > 1e-9);
}

/** The points on the inside and the outside face at `fraction` of the wall's length. */
function getCrossSection(layout: WallLayout, fraction: number): [SheetPoint, SheetPoint] {
  if (fraction === 0) return [layout.start, layout.outerStart];
  if (fraction === 1) return [layout.end, layout.outerEnd];
  const inner = interpolatePoint(layout.start, layout.end, fraction);
  return [inner, addVector(inner, layout.outward, layout.thicknessPx)];
}

/** The ends of each part of an inside face that lies between openings. */
export function getSolidFaces(
  walls: readonly Wall[],
  layouts: readonly WallLayout[],
): SheetPoint[][] {
  return layouts.flatMap((layout, index) =>
    getSolidSpans(walls[index], layout).map((span) =>
      span.map((fraction) => interpolatePoint(layout.start, layout.end, fraction)),
    ),
  );
}

/** One contour for each unbroken run of walls, so that no seam shows at a mitre. */
export function getWallContours(
  walls: readonly Wall[],
  layouts: readonly WallLayout[],
): Coordinates[] {
  const runs: [SheetPoint, SheetPoint][][] = [];
  let lastEnd: number | null = null;
  layouts.forEach((layout, index) => {
    for (const [from, to] of getSolidSpans(walls[index], layout)) {
      if (index + from !== lastEnd) runs.push([]);
      runs[runs.length - 1].push(getCrossSection(layout, from), getCrossSection(layout, to));
      lastEnd = index + to;
    }
  });
  return runs.map((sections) =>
    flattenPoints([
      ...sections.map(([inner]) => inner),
      ...sections.map(([, outer]) => outer).reverse(),
    ]),
  );
}

/** Cuts square across the wall where `capsule` touches it. Returns `wall` itself for a miss. */
export function cutOpening(wall: Wall, layout: WallLayout, capsule: Capsule): Wall {
  const fractions = [0, 0.5, 1].flatMap((depth) => {
    const [from, to] = [layout.start, layout.end].map((point) =>
      addVector(point, layout.outward, depth * layout.thicknessPx),
    );
    return getCapsuleInterval(from, to, capsule.start, capsule.end, capsule.radius) ?? [];
  });
  if (fractions.length === 0) return wall;
  const lengthPx = getDistance(layout.start, layout.end);
  const [from, to] = [Math.min(...fractions) * lengthPx, Math.max(...fractions) * lengthPx];
  if (wall.openings.some((opening) => opening[0] <= from && opening[1] >= to)) return wall;

  const before = wall.openings.filter((opening) => opening[1] < from);
  const after = wall.openings.filter((opening) => opening[0] > to);
  const edges = wall.openings.slice(before.length, wall.openings.length - after.length).flat();
  const merged: Opening = [Math.min(from, ...edges), Math.max(to, ...edges)];
  return { ...wall, openings: [...before, merged, ...after] };
}

import {
  flattenPoints,
  getAngle,
  getDistance,
  interpolatePoint,
  offsetPoint,
} from '@/core/geometry/points';
import type { Point } from '@/types/geometry';

import { drawLine } from './shapes';

type Random = () => number;

const ORIGIN = { x: 0, y: 0 };

/** A number within `spread` of 0. */
export function getJitter(random: Random, spread: number): number {
  return (2 * random() - 1) * spread;
}

interface RingOptions {
  readonly count: number;
  readonly radius: number;
  /** The depth of the large lobes, as a fraction of the radius. */
  readonly lobeDepth: number;
  readonly center?: Point;
}

/** Unevenly spaced points, clockwise around a lobed circle. */
export function getRingPoints(random: Random, options: RingOptions): Point[] {
  const { count, radius, lobeDepth, center = ORIGIN } = options;
  const phase = random() * 2 * Math.PI;
  return Array.from({ length: count }, (_, index) => {
    const angle = ((index + getJitter(random, 0.33)) / count) * 2 * Math.PI;
    const lobe = Math.abs(Math.sin(3.5 * angle + phase)) + 0.35 * Math.sin(3 * angle - phase) - 1;
    return offsetPoint(center, angle, radius * (1 + lobeDepth * lobe + getJitter(random, 0.025)));
  });
}

/** Joins clockwise points with arcs that bulge outward, or inward for a negative `bulge`. */
export function drawScallops(points: readonly Point[], bulge: number, isClosed = true): string {
  const ends = isClosed ? [...points.slice(1), points[0]] : points.slice(1);
  const arcs = ends.map((end, index) => {
    const start = points[index];
    const outward = getAngle(start, end) - Math.PI / 2;
    const control = offsetPoint(
      interpolatePoint(start, end, 0.5),
      outward,
      bulge * getDistance(start, end),
    );
    return `Q${flattenPoints([control, end]).join(' ')}`;
  });
  return drawLine(points[0].x, points[0].y) + arcs.join('');
}

/** Short scalloped arcs that suggest clumps of leaves within `radius` of `center`. */
export function drawLeafClumps(
  random: Random,
  count: number,
  radius: number,
  center = ORIGIN,
): string {
  const clumps = Array.from({ length: count }, (_, index) => {
    // The golden angle spreads the clumps evenly.
    const angle = index * 2.4;
    const position = offsetPoint(center, angle, radius * Math.sqrt((index + 1.5) / (count + 1)));
    const points = [-1.1, -0.4, 0.3, 1].map((turn) =>
      offsetPoint(
        position,
        angle + turn + getJitter(random, 0.15),
        radius * (0.17 + getJitter(random, 0.03)),
      ),
    );
    return drawScallops(points, 0.55, false);
  });
  return clumps.join('');
}

interface Branch {
  readonly start: Point;
  readonly angleRadians: number;
  readonly length: number;
  readonly width: number;
  /** How many more times it forks. */
  readonly depth: number;
}

/** A tapering, forking branch, as filled contours. */
export function drawBranches(random: Random, branch: Branch): string {
  const { start, angleRadians, length, width, depth } = branch;
  const end = offsetPoint(start, angleRadians, length);
  const endWidth = width * 0.64;
  const across = angleRadians + Math.PI / 2;
  const corners = [
    offsetPoint(start, across, width / 2),
    offsetPoint(start, across, -width / 2),
    offsetPoint(end, across, -endWidth / 2),
    offsetPoint(end, across, endWidth / 2),
  ];
  const forks = (depth === 0 ? [] : [-1, 1]).map((side) =>
    drawBranches(random, {
      start: interpolatePoint(start, end, 0.97),
      angleRadians: angleRadians + side * (0.36 + getJitter(random, 0.2)),
      length: length * (0.73 + getJitter(random, 0.13)),
      width: endWidth,
      depth: depth - 1,
    }),
  );
  return `${drawLine(...flattenPoints(corners))}z${forks.join('')}`;
}

/** A palm leaf from the origin to `tip`, bent toward `control`, with a leaflet on each side per step. */
export function drawFrond(control: Point, tip: Point, width: number): string {
  const stepCount = 14;
  const leaflets = Array.from({ length: stepCount }, (_, index) => {
    const fraction = 0.18 + (0.8 * index) / (stepCount - 1);
    const from = interpolatePoint(ORIGIN, control, fraction);
    const to = interpolatePoint(control, tip, fraction);
    const point = interpolatePoint(from, to, fraction);
    const length = width * (0.25 + 0.75 * Math.sin(Math.PI * fraction ** 1.3));
    const [left, right] = [-0.75, 0.75].map((turn) =>
      offsetPoint(point, getAngle(from, to) + turn, length),
    );
    return drawLine(...flattenPoints([left, point, right]));
  });
  return `M0 0Q${flattenPoints([control, tip]).join(' ')}${leaflets.join('')}`;
}

import svgpath from 'svgpath';

import { getCoordinateBounds } from '@/core/geometry/bounds';
import type { Bounds } from '@/types/geometry';

import { flattenPath } from './flattenPath';
import type { Drawing } from './SymbolDefinition';

// Every function returns SVG path data, or a Drawing of it. Angles are clockwise degrees.

export function drawLine(...values: number[]): string {
  return `M${values.join(' ')}`;
}

export function drawRect(x: number, y: number, width: number, height: number, radius = 0): string {
  if (radius === 0) return `M${x} ${y}h${width}v${height}h${-width}z`;
  const arc = `a${radius} ${radius} 0 0 1`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${x + radius} ${y}h${across}${arc} ${radius} ${radius}v${down}${arc} ${-radius} ${radius}` +
    `h${-across}${arc} ${-radius} ${-radius}v${-down}${arc} ${radius} ${-radius}z`
  );
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function drawCircle(x: number, y: number, radius: number): string {
  return drawEllipse(x, y, radius, radius);
}

/** A line with an open head of length `size` at its last point. */
export function drawArrow(size: number, ...values: number[]): string {
  const [fromX, fromY, x, y] = values.slice(-4);
  const degrees = (Math.atan2(y - fromY, x - fromX) * 180) / Math.PI;
  const head = drawLine(-size, -size * 0.4, 0, 0, -size, size * 0.4);
  return drawLine(...values) + movePath(head, x, y, degrees);
}

/** Rotates about the origin, then translates. */
export function movePath(pathData: string, x: number, y: number, degrees = 0): string {
  return svgpath(pathData).abs().rotate(degrees).translate(x, y).toString();
}

/** The path together with its mirror image about the vertical line at `axisX`. */
export function mirrorPath(pathData: string, axisX = 0): string {
  const mirrored = svgpath(pathData)
    .abs()
    .matrix([-1, 0, 0, 1, 2 * axisX, 0]);
  return pathData + mirrored.toString();
}

export function repeatPath(pathData: string, count: number, stepX: number, stepY = 0): string {
  const copies = Array.from({ length: count }, (_, index) =>
    movePath(pathData, index * stepX, index * stepY),
  );
  return copies.join('');
}

/** `count` copies, evenly spaced around the origin. */
export function radiatePath(pathData: string, count: number): string {
  const copies = Array.from({ length: count }, (_, index) =>
    movePath(pathData, 0, 0, (360 * index) / count),
  );
  return copies.join('');
}

function mapDrawing(drawing: Drawing, map: (pathData: string) => string): Drawing {
  return Object.fromEntries(
    Object.entries(drawing).map(([style, paths]) => [style, paths.map(map)]),
  );
}

export function moveDrawing(drawing: Drawing, x: number, y: number, degrees = 0): Drawing {
  return mapDrawing(drawing, (pathData) => movePath(pathData, x, y, degrees));
}

export function mirrorDrawing(drawing: Drawing, axisX = 0): Drawing {
  return mapDrawing(drawing, (pathData) => mirrorPath(pathData, axisX));
}

export function joinDrawings(...drawings: Drawing[]): Drawing {
  const joined: Record<string, string[]> = {};
  for (const [style, paths] of drawings.flatMap((drawing) => Object.entries(drawing))) {
    joined[style] = [...(joined[style] ?? []), ...paths];
  }
  return joined;
}

/** Without the mask, which is not part of the object. */
export function getDrawingBounds(drawing: Drawing): Bounds {
  const paths = Object.values({ ...drawing, mask: [] }).flat();
  return getCoordinateBounds(flattenPath(paths.join(''), 0.2).flat());
}

/** Stretches an organic drawing, whose extent is not known in advance, to the given size. */
export function stretchDrawing(drawing: Drawing, width: number, height: number): Drawing {
  const { minX, minY, maxX, maxY } = getDrawingBounds(drawing);
  const [scaleX, scaleY] = [width / (maxX - minX), height / (maxY - minY)];
  return mapDrawing(drawing, (pathData) => svgpath(pathData).scale(scaleX, scaleY).toString());
}

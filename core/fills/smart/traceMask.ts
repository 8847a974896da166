import type { Point } from '@/types/geometry';

import { intersectRows, invertRow, type RunMask, type RunRow } from './runMask';

/** The mask's outlines along pixel edges. Outer rings run clockwise, and holes the other way. */
export function traceMask({ width, rows }: RunMask): Point[][] {
  const stride = width + 1;
  const edgeEnds = new Map<number, number[]>();
  const addEdge = (from: number, to: number): void => {
    edgeEnds.set(from, [...(edgeEnds.get(from) ?? []), to]);
  };
  const forEachRun = (
    row: RunRow,
    y: number,
    visit: (start: number, end: number) => void,
  ): void => {
    for (let index = 0; index < row.length; index += 2) {
      visit(y * stride + row[index], y * stride + row[index + 1]);
    }
  };

  rows.forEach((row, y) => {
    const getExposedRuns = (neighbor: RunRow = []): RunRow =>
      intersectRows(row, invertRow(neighbor, width));
    forEachRun(getExposedRuns(rows[y - 1]), y, addEdge);
    forEachRun(getExposedRuns(rows[y + 1]), y + 1, (start, end) => addEdge(end, start));
    forEachRun(row, y, (start, end) => {
      addEdge(start + stride, start);
      addEdge(end, end + stride);
    });
  });

  const rings: Point[][] = [];
  for (const [first, ends] of edgeEnds) {
    while (ends.length > 0) {
      const ring: Point[] = [];
      let vertex = first;
      do {
        ring.push({ x: vertex % stride, y: Math.floor(vertex / stride) });
        vertex = edgeEnds.get(vertex)!.pop()!;
      } while (vertex !== first);
      rings.push(ring);
    }
  }
  return rings;
}

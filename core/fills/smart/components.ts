import { uniteBounds } from '@/core/geometry/bounds';
import type { Bounds } from '@/types/geometry';

import type { RunMask, RunRow } from './runMask';

/** Calls `visit` with the run indexes of each pair of runs that share a column. */
function forEachOverlap(
  first: RunRow,
  second: RunRow,
  visit: (firstRun: number, secondRun: number) => void,
): void {
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    const end = Math.min(first[firstIndex + 1], second[secondIndex + 1]);
    if (Math.max(first[firstIndex], second[secondIndex]) < end)
      visit(firstIndex / 2, secondIndex / 2);
    if (end === first[firstIndex + 1]) firstIndex += 2;
    else secondIndex += 2;
  }
}

/** For each row, a label per run. Runs share a label when they are 4-connected (union-find). */
function labelRuns(rows: readonly RunRow[]): number[][] {
  const parents: number[] = [];
  function findRoot(label: number): number {
    let root = label;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  }
  const labels = rows.map((row) =>
    Array.from({ length: row.length / 2 }, () => parents.push(parents.length) - 1),
  );
  for (let y = 1; y < rows.length; y++) {
    forEachOverlap(rows[y - 1], rows[y], (upperRun, run) => {
      parents[findRoot(labels[y][run])] = findRoot(labels[y - 1][upperRun]);
    });
  }
  return labels.map((rowLabels) => rowLabels.map(findRoot));
}

function filterRuns(
  { width, rows }: RunMask,
  labels: number[][],
  isKept: (label: number) => boolean,
): RunMask {
  return {
    width,
    rows: rows.map((row, y) => row.filter((_, index) => isKept(labels[y][index >> 1]))),
  };
}

/** The connected parts of `mask` that overlap `seeds`. */
export function selectConnected(mask: RunMask, seeds: RunMask): RunMask {
  const labels = labelRuns(mask.rows);
  const selected = new Set<number>();
  mask.rows.forEach((row, y) =>
    forEachOverlap(row, seeds.rows[y], (run) => selected.add(labels[y][run])),
  );
  return filterRuns(mask, labels, (label) => selected.has(label));
}

/** The connected parts of `mask` that are at most `maxSize` pixels wide and high. */
export function selectSmall(mask: RunMask, maxSize: number): RunMask {
  const labels = labelRuns(mask.rows);
  const boundsByLabel = new Map<number, Bounds>();
  mask.rows.forEach((row, y) =>
    labels[y].forEach((label, run) => {
      const runBounds = { minX: row[run * 2], maxX: row[run * 2 + 1], minY: y, maxY: y + 1 };
      boundsByLabel.set(label, uniteBounds(boundsByLabel.get(label) ?? null, runBounds));
    }),
  );
  return filterRuns(mask, labels, (label) => {
    const { minX, minY, maxX, maxY } = boundsByLabel.get(label)!;
    return maxX - minX <= maxSize && maxY - minY <= maxSize;
  });
}

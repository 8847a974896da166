/** The set pixels of one row, as ascending pairs: the start of a run, and its exclusive end. */
export type RunRow = readonly number[];

/** A binary image. Operations cost by the run and not by the pixel, so they need no JIT. */
export interface RunMask {
  readonly width: number;
  readonly rows: readonly RunRow[];
}

export function intersectRows(first: RunRow, second: RunRow): RunRow {
  const row: number[] = [];
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length && secondIndex < second.length) {
    const start = Math.max(first[firstIndex], second[secondIndex]);
    const end = Math.min(first[firstIndex + 1], second[secondIndex + 1]);
    if (start < end) row.push(start, end);
    if (end === first[firstIndex + 1]) firstIndex += 2;
    else secondIndex += 2;
  }
  return row;
}

export function invertRow(row: RunRow, width: number): RunRow {
  const edges = row[0] === 0 ? row.slice(1) : [0, ...row];
  return edges.at(-1) === width ? edges.slice(0, -1) : [...edges, width];
}

export function invertMask({ width, rows }: RunMask): RunMask {
  return { width, rows: rows.map((row) => invertRow(row, width)) };
}

export function subtractMask({ width, rows }: RunMask, removed: RunMask): RunMask {
  return {
    width,
    rows: rows.map((row, y) => intersectRows(row, invertRow(removed.rows[y], width))),
  };
}

export function uniteMasks(first: RunMask, second: RunMask): RunMask {
  return invertMask(subtractMask(invertMask(first), second));
}

function shrinkRow(row: RunRow, radius: number, width: number): RunRow {
  const shrunk: number[] = [];
  for (let index = 0; index < row.length; index += 2) {
    const start = row[index] === 0 ? 0 : row[index] + radius;
    const end = row[index + 1] === width ? width : row[index + 1] - radius;
    if (start < end) shrunk.push(start, end);
  }
  return shrunk;
}

/** Erodes by a square of side 2 × radius + 1. Pixels beyond the image count as set. */
export function erodeMask({ width, rows }: RunMask, radius: number): RunMask {
  let eroded = rows.map((row) => shrinkRow(row, radius, width));
  const lastY = rows.length - 1;
  // A row that stands for `reach` rows each side can triple its span in one pass.
  for (let reach = 0; reach < radius;) {
    const step = Math.min(2 * reach + 1, radius - reach);
    eroded = eroded.map((row, y, source) =>
      intersectRows(
        intersectRows(row, source[Math.max(y - step, 0)]),
        source[Math.min(y + step, lastY)],
      ),
    );
    reach += step;
  }
  return { width, rows: eroded };
}

export function dilateMask(mask: RunMask, radius: number): RunMask {
  return invertMask(erodeMask(invertMask(mask), radius));
}

export function isTouchingBorder({ width, rows }: RunMask): boolean {
  return rows.some(
    (row, y) =>
      row.length > 0 && (y === 0 || y === rows.length - 1 || row[0] === 0 || row.at(-1) === width),
  );
}

/** A mask of the one pixel nearest to (x, y) that is set and within `maxDistance`, or null. */
export function findNearestPixel(
  { width, rows }: RunMask,
  x: number,
  y: number,
  maxDistance: number,
): RunMask | null {
  let nearest = { x: -1, y: -1, distance: maxDistance + 1 };
  rows.forEach((row, rowY) => {
    for (let index = 0; index < row.length && Math.abs(rowY - y) < nearest.distance; index += 2) {
      const runX = Math.min(Math.max(x, row[index]), row[index + 1] - 1);
      const distance = Math.hypot(runX - x, rowY - y);
      if (distance < nearest.distance) nearest = { x: runX, y: rowY, distance };
    }
  });
  if (nearest.x < 0) return null;
  return {
    width,
    rows: rows.map((_, rowY) => (rowY === nearest.y ? [nearest.x, nearest.x + 1] : [])),
  };
}

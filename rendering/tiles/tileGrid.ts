import type { Bounds } from '@/types/geometry';

export interface TileAddress {
  readonly level: number;
  readonly column: number;
  readonly row: number;
}

export function getTileKey({ level, column, row }: TileAddress): string {
  return `${level}/${column}/${row}`;
}

/** Returns the tiles of side `tileSpan` that cover `bounds`. */
export function getTileAddresses(bounds: Bounds, level: number, tileSpan: number): TileAddress[] {
  const addresses: TileAddress[] = [];
  if (bounds.minX >= bounds.maxX || bounds.minY >= bounds.maxY) return addresses;
  const firstColumn = Math.floor(bounds.minX / tileSpan);
  for (let row = Math.floor(bounds.minY / tileSpan); row * tileSpan < bounds.maxY; row++) {
    for (let column = firstColumn; column * tileSpan < bounds.maxX; column++) {
      addresses.push({ level, column, row });
    }
  }
  return addresses;
}

export function getTileBounds({ column, row }: TileAddress, tileSpan: number): Bounds {
  return {
    minX: column * tileSpan,
    minY: row * tileSpan,
    maxX: (column + 1) * tileSpan,
    maxY: (row + 1) * tileSpan,
  };
}

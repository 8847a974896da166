import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import type { MapTile } from '@/core/maps/mapTiles';
import { renderImage } from '@/rendering/renderImage';
import type { Point } from '@/types/geometry';
import { createRandom } from '@/utils/createRandom';

/** A tile of this zoom is two blocks wide. */
const BASE_ZOOM = 17;
/** A tile shows no more blocks than at this zoom, so that it stays quick to draw. */
const MIN_DRAWN_ZOOM = 14;
const RIVER_PERIOD = 14;
const AVENUE_PERIOD = 4;
const LOT_COUNT = 4;
const COLORS = {
  land: '#f1eee7',
  building: '#d9d0c7',
  park: '#cde5bd',
  water: '#abd3e3',
  casing: '#cfc9be',
  street: '#ffffff',
  avenue: '#fbe3a6',
};

/** Maps a position in blocks to tile pixels. */
type Project = (x: number, y: number) => Point;

/** Bends the street grid, continuously across tiles. */
function bendGrid(x: number, y: number): Point {
  return {
    x: x + 0.3 * Math.sin(y * 0.7) + 0.14 * Math.sin(x * 1.9),
    y: y + 0.3 * Math.sin(x * 0.55) + 0.14 * Math.sin(y * 2.3),
  };
}

function fillPolygon(canvas: SkCanvas, corners: Point[], color: string): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  const builder = Skia.PathBuilder.Make();
  const path = builder.addPoly(corners, true).build();
  canvas.drawPath(path, paint);
  [path, builder, paint].forEach((object) => object.dispose());
}

function drawBlock(canvas: SkCanvas, project: Project, column: number, row: number): void {
  const getRandom = createRandom(Math.imul(column, 73_856_093) ^ Math.imul(row, 19_349_663));
  const corners = [
    project(column, row),
    project(column + 1, row),
    project(column + 1, row + 1),
    project(column, row + 1),
  ];
  const interpolate = (u: number, v: number): Point => {
    const weights = [(1 - u) * (1 - v), u * (1 - v), u * v, (1 - u) * v];
    const sumAxis = (axis: 'x' | 'y'): number =>
      corners.reduce((sum, corner, index) => sum + corner[axis] * weights[index], 0);
    return { x: sumAxis('x'), y: sumAxis('y') };
  };
  const fillArea = (u: number, v: number, width: number, height: number, color: string): void => {
    const [right, bottom] = [u + width, v + height];
    const outline = [
      interpolate(u, v),
      interpolate(right, v),
      interpolate(right, bottom),
      interpolate(u, bottom),
    ];
    fillPolygon(canvas, outline, color);
  };

  const isRiver = row % RIVER_PERIOD === 0;
  const isAvenue = [column, row].map((index) => index % AVENUE_PERIOD === 0);
  if (isAvenue[0]) fillArea(0, 0, 0.1, 1, COLORS.avenue);
  if (isAvenue[1]) fillArea(0, 0, 1, 0.1, COLORS.avenue);
  if (isRiver) {
    const bridgeWidth = isAvenue[0] ? 0.1 : 0;
    // Overlaps the next block, so that no seam shows.
    return fillArea(bridgeWidth, 0.1, 1.02 - bridgeWidth, 0.9, COLORS.water);
  }
  const isPark = getRandom() < 0.12;
  fillArea(0.1, 0.1, 0.9, 0.9, COLORS.casing);
  fillArea(0.108, 0.108, 0.884, 0.884, isPark ? COLORS.park : COLORS.land);
  if (isPark) return;
  fillArea(0.2, 0.48, 0.7, 0.14, COLORS.park);
  const lotWidth = 0.84 / LOT_COUNT;
  for (let lotIndex = 0; lotIndex < 2 * LOT_COUNT; lotIndex++) {
    const depth = 0.16 + 0.15 * getRandom();
    const u = 0.14 + (lotIndex % LOT_COUNT) * lotWidth;
    const v = lotIndex < LOT_COUNT ? 0.14 : 0.96 - depth;
    fillArea(u, v, lotWidth * (0.7 + 0.24 * getRandom()), depth, COLORS.building);
  }
}

/** Resolves to a PNG of streets, buildings, parks and rivers. */
export async function renderStreetTile(tile: MapTile, sidePx: number): Promise<Uint8Array> {
  const blockCount = 2 ** (BASE_ZOOM + 1 - Math.max(tile.zoom, MIN_DRAWN_ZOOM));
  const [left, top] = [tile.column * blockCount, tile.row * blockCount];
  const project: Project = (x, y) => {
    const bent = bendGrid(x, y);
    return {
      x: ((bent.x - left) * sidePx) / blockCount,
      y: ((bent.y - top) * sidePx) / blockCount,
    };
  };
  const image = await renderImage({ width: sidePx, height: sidePx }, (canvas) => {
    canvas.clear(Skia.Color(COLORS.street));
    for (let row = Math.floor(top) - 1; row < top + blockCount + 1; row++) {
      for (let column = Math.floor(left) - 1; column < left + blockCount + 1; column++) {
        drawBlock(canvas, project, column, row);
      }
    }
  });
  const bytes = image.encodeToBytes();
  image.dispose();
  return bytes;
}

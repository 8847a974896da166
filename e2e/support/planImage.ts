import { PNG } from 'pngjs';

export const PLAN_WIDTH_PX = 684;
const PLAN_HEIGHT_PX = 520;
const WALL_PX = 12;

/** A three-room plan whose outer walls are the edges of the image. */
export function createPlanImage() {
  const png = new PNG({ width: PLAN_WIDTH_PX, height: PLAN_HEIGHT_PX });
  for (let y = 0; y < png.height; y++) {
    for (let x = 0; x < png.width; x++) {
      const isOuterWall = Math.min(x, y, png.width - 1 - x, png.height - 1 - y) < WALL_PX;
      const isPartition = (Math.abs(x - 400) < 4 && y > 110) || (Math.abs(y - 300) < 4 && x > 490);
      const color = isOuterWall || isPartition ? [40, 40, 44, 255] : [246, 238, 216, 255];
      png.data.set(color, (y * png.width + x) * 4);
    }
  }
  return { name: 'Survey.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

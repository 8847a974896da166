'worklet';

import { ClipOp, FilterMode, MipmapMode, type SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import {
  getCameraDirection,
  getCameraPoint,
  projectPolygon,
  type CameraPose,
  type Lens,
} from '@/core/camera/projection';
import type { Vector3 } from '@/core/camera/vectors';
import { getBoundsCorners } from '@/core/geometry/bounds';
import { transformPoint } from '@/core/geometry/matrix';
import { getAngle, getDistance, interpolatePoint } from '@/core/geometry/points';
import type { WallFoot } from '@/core/walk/walls';
import { createInkPaint } from '@/rendering/drawPath';
import { createPath } from '@/rendering/skiaGeometry';

import type { WalkScene } from './createWalkScene';
import { createLinePaint } from './drawPolylines';

const GROUND_OPACITY = 0.8;
const WALL_OPACITY = 0.7;
const LINE_WIDTH_RADIANS = 0.002;
const DISTANT_LINE_METERS = 6;
/** For walls that run across the sheet, and for those that run up it. */
const WALL_COLORS = [COLORS.paper, '#b9c6dc'];

function getWallDistance({ position }: CameraPose, [start, end]: WallFoot): number {
  return getDistance({ x: position[0], y: position[1] }, interpolatePoint(start, end, 0.5));
}

function drawGround(canvas: SkCanvas, pose: CameraPose, lens: Lens, scene: WalkScene): void {
  const { image, imageToGround } = scene;
  const corners = getBoundsCorners({ minX: 0, minY: 0, maxX: image.width(), maxY: image.height() })
    .map((corner) => transformPoint(corner, imageToGround))
    .map(({ x, y }): Vector3 => [x, y, 0]);
  const outline = projectPolygon(pose, lens, corners);
  if (outline.length === 0) return;

  const [a, b, c, d, e, f] = imageToGround;
  const columns = [
    getCameraDirection(pose, [a, b, 0]),
    getCameraDirection(pose, [c, d, 0]),
    getCameraPoint(pose, [e, f, 0]),
  ];
  const path = createPath([outline], true);
  const paint = createInkPaint({ color: COLORS.paper, opacity: GROUND_OPACITY, blend: 'normal' });
  canvas.save();
  canvas.clipPath(path, ClipOp.Intersect, true);
  canvas.translate(lens.width / 2, lens.height / 2);
  canvas.scale(lens.focalLengthPx, lens.focalLengthPx);
  canvas.concat([0, 1, 2].flatMap((row) => columns.map((column) => column[row])));
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.None, paint);
  canvas.restore();
  paint.dispose();
  path.dispose();
}

/** Far away, a line of the ground image is thinner than a pixel, and would flicker or vanish. */
function drawDistantLines(
  canvas: SkCanvas,
  pose: CameraPose,
  lens: Lens,
  walls: readonly WallFoot[],
): void {
  const lines = walls
    .filter((foot) => getWallDistance(pose, foot) > DISTANT_LINE_METERS)
    .map((foot) =>
      projectPolygon(
        pose,
        lens,
        foot.map(({ x, y }): Vector3 => [x, y, 0]),
      ),
    );
  const path = createPath(lines, false);
  const paint = createLinePaint(COLORS.ink, 0.7, lens.focalLengthPx * LINE_WIDTH_RADIANS);
  canvas.drawPath(path, paint);
  path.dispose();
  paint.dispose();
}

function drawWalls(
  canvas: SkCanvas,
  pose: CameraPose,
  lens: Lens,
  walls: readonly WallFoot[],
  heightMeters: number,
): void {
  const farthestFirst = walls
    .map((foot) => ({ start: foot[0], end: foot[1], distance: getWallDistance(pose, foot) }))
    .sort((first, second) => second.distance - first.distance);
  const facePaints = WALL_COLORS.map((color) =>
    createInkPaint({ color, opacity: WALL_OPACITY, blend: 'normal' }),
  );
  const edgePaint = createLinePaint(COLORS.ink, 0.85, lens.focalLengthPx * LINE_WIDTH_RADIANS);
  for (const { start, end } of farthestFirst) {
    const outline = projectPolygon(pose, lens, [
      [start.x, start.y, 0],
      [end.x, end.y, 0],
      [end.x, end.y, heightMeters],
      [start.x, start.y, heightMeters],
    ]);
    if (outline.length === 0) continue;
    const path = createPath([outline], true);
    canvas.drawPath(path, facePaints[Math.round(Math.sin(getAngle(start, end)) ** 2)]);
    canvas.drawPath(path, edgePaint);
    path.dispose();
  }
  for (const paint of [...facePaints, edgePaint]) paint.dispose();
}

/** Draws the sheet on the ground, with its walls unless `wallHeightMeters` is 0. */
export function drawWalkScene(
  canvas: SkCanvas,
  pose: CameraPose,
  lens: Lens,
  scene: WalkScene,
  wallHeightMeters: number,
): void {
  drawGround(canvas, pose, lens, scene);
  if (wallHeightMeters > 0) drawWalls(canvas, pose, lens, scene.walls, wallHeightMeters);
  else drawDistantLines(canvas, pose, lens, scene.walls);
}

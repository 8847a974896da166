'worklet';

import { FilterMode, MipmapMode, Skia, type SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '@/constants/theme';
import { getHeading } from '@/core/camera/motionSample';
import type { CameraPose } from '@/core/camera/projection';
import { transformBounds, uniteBounds } from '@/core/geometry/bounds';
import { transformPoint } from '@/core/geometry/matrix';
import { flattenPoints, offsetPoint } from '@/core/geometry/points';
import { createInkPaint } from '@/rendering/drawPath';
import { concatMatrix, createPath } from '@/rendering/skiaGeometry';
import type { Matrix, Point } from '@/types/geometry';

import type { WalkScene } from './createWalkScene';
import { createLinePaint } from './drawPolylines';

export const POSITION_PLAN_SIZE = 112;
const PADDING = 10;
const CONE_LENGTH = 26;
const CONE_HALF_ANGLE_RADIANS = 0.5;

/** Maps meters on the ground to the small plan, which shows both the whole sheet and the user. */
export function getPositionPlanMatrix(
  { image, imageToGround }: WalkScene,
  pose: CameraPose,
): Matrix {
  const [x, y] = pose.position;
  const imageBounds = { minX: 0, minY: 0, maxX: image.width(), maxY: image.height() };
  const userBounds = { minX: x, minY: y, maxX: x, maxY: y };
  const { minX, minY, maxX, maxY } = uniteBounds(
    userBounds,
    transformBounds(imageBounds, imageToGround),
  );
  const scale = (POSITION_PLAN_SIZE - 2 * PADDING) / Math.max(maxX - minX, maxY - minY);
  const left = (POSITION_PLAN_SIZE - scale * (minX + maxX)) / 2;
  const top = (POSITION_PLAN_SIZE + scale * (minY + maxY)) / 2;
  return [scale, 0, 0, -scale, left, top];
}

function drawUser(canvas: SkCanvas, user: Point, angleRadians: number): void {
  const coneEnds = [-1, 0, 1].map((side) =>
    offsetPoint(user, angleRadians + side * CONE_HALF_ANGLE_RADIANS, CONE_LENGTH),
  );
  const cone = createPath([flattenPoints([user, ...coneEnds])], true);
  const paint = createInkPaint({ color: COLORS.primary, opacity: 0.35, blend: 'normal' });
  canvas.drawPath(cone, paint);
  paint.setAlphaf(1);
  canvas.drawCircle(user.x, user.y, 4.5, paint);
  cone.dispose();
  paint.dispose();
}

export function drawPositionPlan(canvas: SkCanvas, pose: CameraPose, scene: WalkScene): void {
  const matrix = getPositionPlanMatrix(scene, pose);
  canvas.drawColor(Skia.Color(COLORS.paper));
  canvas.save();
  concatMatrix(canvas, matrix);
  concatMatrix(canvas, scene.imageToGround);
  canvas.drawImageOptions(scene.image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  canvas.restore();

  // At this size, the image's own lines are too thin to see.
  const feet = scene.walls.map((foot) =>
    flattenPoints(foot.map((end) => transformPoint(end, matrix))),
  );
  const path = createPath(feet, false);
  const paint = createLinePaint(COLORS.ink, 1, 1);
  canvas.drawPath(path, paint);
  path.dispose();
  paint.dispose();

  const user = transformPoint({ x: pose.position[0], y: pose.position[1] }, matrix);
  drawUser(canvas, user, -Math.PI / 2 - getHeading(pose));
}

import { getPlacedSize } from '@/core/elements/stencil';
import { expandBounds, getPointBounds } from '@/core/geometry/bounds';
import { getDistance } from '@/core/geometry/points';
import {
  addVector,
  getDotProduct,
  getNormal,
  getVector,
  resizeVector,
} from '@/core/geometry/vectors';
import { getWallLayouts, type WallLayout } from '@/core/rooms/wallLayout';
import type { ToolContext } from '@/core/tools/Tool';
import type { StencilPlacement } from '@/types/elements';
import type { SheetPoint } from '@/types/geometry';
import { clamp } from '@/utils/clamp';

import { drawWallMask, getWallOpening, type WallOpening } from './wallMask';

/** In screen points, beyond the stencil's own extent. */
const WALL_SNAP_DISTANCE = 10;

interface WallPosition {
  readonly wall: WallLayout;
  /** From the wall's start. */
  readonly alongPx: number;
  /** From the wall's inside face. Negative within the room. */
  readonly outwardPx: number;
}

function findNearestWall(
  point: SheetPoint,
  reachPx: number,
  { editor }: ToolContext,
): WallPosition | undefined {
  const bounds = expandBounds(getPointBounds([point]), reachPx);
  const getGap = ({ wall, outwardPx }: WallPosition): number =>
    Math.max(-outwardPx, outwardPx - wall.thicknessPx);
  return editor.sheet.layers
    .filter((layer) => layer.visible)
    .flatMap((layer) => editor.findElements(layer.id, bounds))
    .flatMap((element) => (element.kind === 'room' ? getWallLayouts(element) : []))
    .map((wall) => {
      const offset = getVector(wall.start, point);
      const alongPx = getDotProduct(offset, resizeVector(getVector(wall.start, wall.end), 1));
      return { wall, alongPx, outwardPx: getDotProduct(offset, wall.outward) };
    })
    .filter(({ wall, alongPx }) => alongPx >= 0 && alongPx <= getDistance(wall.start, wall.end))
    .filter((position) => getGap(position) <= reachPx)
    .sort((first, second) => getGap(first) - getGap(second))[0];
}

/** A door swings to the side of the wall that it was held on. */
function fitToWall(
  placement: StencilPlacement,
  opening: WallOpening,
  { wall, alongPx, outwardPx }: WallPosition,
  pxPerUnit: number,
): StencilPlacement {
  const { start, end, outward, thicknessPx } = wall;
  const isOutside = outwardPx > thicknessPx;
  const down = resizeVector(outward, isOutside ? -1 : 1);
  const halfWidthPx = (placement.artwork.width * pxPerUnit) / 2;
  const centerAlongPx = clamp(alongPx, halfWidthPx, getDistance(start, end) - halfWidthPx);
  const onInsideFace = addVector(start, resizeVector(getVector(start, end), centerAlongPx));
  const onFace = addVector(onInsideFace, outward, isOutside ? thicknessPx : 0);
  const left = getNormal(down);
  const { artwork } = placement;
  const mask = drawWallMask(opening, thicknessPx / pxPerUnit);
  return {
    ...placement,
    ...addVector(onFace, down, -opening.faceY * pxPerUnit),
    angleRadians: Math.atan2(-left.y, -left.x) + 0,
    artwork: { ...artwork, paths: { ...artwork.paths, mask } },
  };
}

/** Centers the placement on `center`. While snapping is on, a door or a window joins a wall near it. */
export function movePlacement(
  placement: StencilPlacement,
  center: SheetPoint,
  context: ToolContext,
): StencilPlacement {
  const moved = { ...placement, x: center.x, y: center.y };
  const opening = context.snapping && getWallOpening(placement.artwork);
  if (!opening) return moved;
  const { height } = getPlacedSize(placement, context.editor.sheet);
  const position = findNearestWall(center, height / 2 + WALL_SNAP_DISTANCE / context.zoom, context);
  return position ? fitToWall(moved, opening, position, height / placement.artwork.height) : moved;
}

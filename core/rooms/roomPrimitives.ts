import polylabel from 'polylabel';

import { PX_PER_MM } from '@/constants/sheet';
import { getDimensionPrimitives } from '@/core/elements/scaleLine';
import { flattenPoints } from '@/core/geometry/points';
import { addVector, getVectorLength } from '@/core/geometry/vectors';
import { formatArea } from '@/core/units/formatArea';
import { formatSheetLength } from '@/core/units/formatLength';
import type { Room, Wall } from '@/types/drafting';
import type { Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import { getWallContours } from './openings';
import { getRoomOutline, type RoomOutline } from './outline';
import { formatGap } from './roomStatus';
import { layOutWalls, type WallLayout } from './wallLayout';

/** From a wall to its dimension line, which leaves room for a label between them. */
const DIMENSION_OFFSET_EM = 1.9;

/** A dimension is outside, unless it would run into the neighboring wall there. */
function getWallDimension(
  room: Room,
  wall: Wall,
  layout: WallLayout,
  { scaleRatio, units }: SheetScale,
): Primitive[] {
  if (scaleRatio === null) return [];
  const { textSizeMm, color, opacity, blend } = room;
  const emPx = textSizeMm * PX_PER_MM;
  const [side, facePx] = layout.isAtReflexCorner ? [-1, 0] : [1, layout.thicknessPx];
  const corners = [layout.start, layout.end];
  const offsetCorners = (distanceEm: number): typeof corners =>
    corners.map((corner) => addVector(corner, layout.outward, side * (facePx + distanceEm * emPx)));

  const [start, end] = offsetCorners(DIMENSION_OFFSET_EM);
  const [near, far] = [offsetCorners(0.4), offsetCorners(DIMENSION_OFFSET_EM + 0.5)];
  const polylines = near.map((point, index) => flattenPoints([point, far[index]]));
  // The label is the reading as typed, even where a closing error has adjusted the drawn wall.
  const text = formatSheetLength(getVectorLength(wall.vector), scaleRatio, units);
  const dimension = { start, end, textSizeMm, color, opacity, blend };
  return [
    { type: 'line', polylines, widthPx: 0.04 * emPx, color, opacity, blend },
    ...getDimensionPrimitives(dimension, { scaleRatio, units }).map((primitive) =>
      primitive.type === 'text' ? { ...primitive, text } : primitive,
    ),
  ];
}

/** The name, the area and any closing error, in the most open part of the room. */
function getRoomLabel(room: Room, outline: RoomOutline, scale: SheetScale): Primitive[] {
  const { scaleRatio, units } = scale;
  if (outline.areaPx === null || scaleRatio === null) return [];
  const { color, opacity, blend } = room;
  const emPx = room.textSizeMm * PX_PER_MM;
  const ring = outline.corners.map((corner): [number, number] => [corner.x, corner.y]);
  const [x, y] = polylabel([ring], outline.perimeterPx / 200);
  const style = {
    type: 'text',
    x,
    angleRadians: 0,
    align: 'center',
    color,
    opacity,
    blend,
  } as const;
  const area = formatArea(outline.areaPx, scaleRatio, units);
  const label: Primitive[] = [
    { ...style, text: room.name, y: y - 0.3 * emPx, sizePx: emPx, font: 'bold' },
    { ...style, text: area, y: y + 1.05 * emPx, sizePx: emPx, font: 'regular' },
  ];
  if (outline.gapPx === 0) return label;
  const text = `Closing error ${formatGap(outline.gapPx, scaleRatio, units)}`;
  return [...label, { ...style, text, y: y + 2.2 * emPx, sizePx: 0.7 * emPx, font: 'regular' }];
}

export function getRoomPrimitives(room: Room, scale: SheetScale): Primitive[] {
  const { walls, color, opacity, blend } = room;
  const outline = getRoomOutline(room);
  const layouts = layOutWalls(room, outline);
  const contours = getWallContours(walls, layouts);
  return [
    { type: 'fill', contours, fillRule: 'nonzero', color, opacity, blend },
    ...layouts.flatMap((layout, index) => getWallDimension(room, walls[index], layout, scale)),
    ...getRoomLabel(room, outline, scale),
  ];
}

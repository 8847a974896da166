import { COLORS } from '@/constants/theme';
import { flattenPoints, getDistance } from '@/core/geometry/points';
import { getCircleContour } from '@/core/geometry/polygon';
import { applyHomography, createSquareHomography } from '@/core/rectification/homography';
import {
  findCornerProblem,
  sortCorners,
  type Quadrilateral,
} from '@/core/rectification/quadrilateral';
import type { SheetPoint } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';

import {
  createOverlayFill,
  createOverlayLine,
  getHandlePrimitives,
  HANDLE_TOUCH_RADIUS,
} from './overlays';
import type { Tool } from './Tool';

const GRID_FRACTIONS = [0.25, 0.5, 0.75];
/** In screen points. */
const DISC_RADIUS = 14;

export type WallSide = 'width' | 'height';

interface CornerToolOptions {
  readonly initialCorners: Quadrilateral;
  /** The size of one pixel of the photo, in sheet pixels. */
  readonly photoPixelSize: number;
  /** The side whose length is being typed. */
  readonly highlightedSide: WallSide | null;
  /** Called when a drag ends. */
  readonly onChange: (corners: Quadrilateral) => void;
}

/** A grid in the wall's perspective, which lines up with its courses when the corners are right. */
function getWallPrimitives(
  corners: Quadrilateral,
  side: WallSide | null,
  zoom: number,
): Primitive[] {
  const homography = createSquareHomography(sortCorners(corners));
  const mapLine = (x1: number, y1: number, x2: number, y2: number): number[] =>
    flattenPoints([
      applyHomography(homography, { x: x1, y: y1 }),
      applyHomography(homography, { x: x2, y: y2 }),
    ]);
  const grid = GRID_FRACTIONS.flatMap((fraction) => [
    mapLine(fraction, 0, fraction, 1),
    mapLine(0, fraction, 1, fraction),
  ]);
  const sideLine = side === 'width' ? mapLine(0, 1, 1, 1) : mapLine(0, 0, 0, 1);
  return [
    createOverlayFill(flattenPoints(corners), COLORS.measurement, 0.12),
    createOverlayLine(grid, 0.75 / zoom, COLORS.measurement),
    {
      ...createOverlayLine([flattenPoints(corners)], 2 / zoom, COLORS.measurement),
      isClosed: true,
    },
    ...(side ? [createOverlayLine([sideLine], 5 / zoom, COLORS.warning)] : []),
  ];
}

/** The light disc keeps the handle visible on a dark photo. */
function getCornerPrimitives(corner: SheetPoint, zoom: number): Primitive[] {
  const disc = getCircleContour(corner, DISC_RADIUS / zoom);
  return [createOverlayFill(disc, COLORS.paper, 0.45), ...getHandlePrimitives(corner, zoom)];
}

/** Four draggable corners. */
export function createCornerTool(options: CornerToolOptions): Tool {
  let corners = options.initialCorners;
  let drag: { index: number; downPoint: SheetPoint; origin: Quadrilateral } | null = null;

  function moveCorner(point: SheetPoint): void {
    if (!drag) return;
    const { index, downPoint, origin } = drag;
    // The corner keeps its offset from the finger, so that grabbing it does not move it.
    const moved = {
      x: origin[index].x + point.x - downPoint.x,
      y: origin[index].y + point.y - downPoint.y,
    };
    corners = origin.map((corner, cornerIndex) => (cornerIndex === index ? moved : corner));
  }

  return {
    editsActiveLayer: false,
    pointerDown(point, { zoom }) {
      const distances = corners.map((corner) => getDistance(corner, point));
      const index = distances.indexOf(Math.min(...distances));
      if (distances[index] * zoom <= HANDLE_TOUCH_RADIUS)
        drag = { index, downPoint: point, origin: corners };
    },
    pointerMove: moveCorner,
    pointerUp(point) {
      if (!drag) return;
      moveCorner(point);
      drag = null;
      options.onChange(corners);
    },
    cancel() {
      corners = drag?.origin ?? corners;
      drag = null;
    },
    getPreview({ zoom }) {
      const outline = findCornerProblem(corners, options.photoPixelSize)
        ? [
            {
              ...createOverlayLine([flattenPoints(corners)], 2 / zoom, COLORS.error),
              isClosed: true,
            },
          ]
        : getWallPrimitives(corners, options.highlightedSide, zoom);
      return {
        overlay: [...outline, ...corners.flatMap((corner) => getCornerPrimitives(corner, zoom))],
        magnifierPoint: drag ? corners[drag.index] : undefined,
      };
    },
  };
}

import { createContours, simplifyRing } from '@/core/fills/contours';
import { expandBounds, getLongSide, getPointBounds, intersectBounds } from '@/core/geometry/bounds';
import type { Bounds, Point, SheetPoint, Size } from '@/types/geometry';
import type { Coordinates } from '@/types/primitives';
import { runInSlices } from '@/utils/runInSlices';
import { UserFacingError } from '@/utils/UserFacingError';

import { findRegion } from './findRegion';
import { removeMarks } from './removeMarks';
import {
  getBackgroundTone,
  LINE_TONE_FRACTION,
  thresholdPixels,
  type Raster,
} from './thresholdPixels';
import { traceMask } from './traceMask';

/** An edge is found to half a pixel, which is 0.05% of the raster's side. */
const RASTER_SIDE = 1024;
const FIRST_WINDOW_RADIUS_PX = 700;
const WINDOW_GROWTH = 2.5;
const MAX_MARK_SIZE_PX = 50;
/** In raster pixels: straightens the steps of a slanted edge, which are up to √2 deep. */
const SIMPLIFY_TOLERANCE = 1.5;
/** A darker tap is on solid ink. */
const MIN_BACKGROUND_TONE = 64;

export class SolidInkError extends UserFacingError {}

export interface RegionSearch {
  readonly point: SheetPoint;
  /** Openings up to this width count as closed. */
  readonly gapPx: number;
  /** Nothing outside these bounds can enclose a region. */
  readonly contentBounds: Bounds;
  readonly scaleRatio: number | null;
  /** Draws the lines within `window` on white, at `pixelScale` pixels per sheet pixel. */
  renderLines(window: Bounds, size: Size, pixelScale: number): Promise<Raster>;
  readonly signal?: AbortSignal;
}

/** The region's rings in sheet pixels, or null when it is not closed within `window`. */
async function searchWindow(window: Bounds, search: RegionSearch): Promise<Point[][] | null> {
  const { point, gapPx, signal } = search;
  const { minX, minY, maxX, maxY } = window;
  const pixelScale = RASTER_SIDE / getLongSide(window);
  const size = {
    width: Math.ceil((maxX - minX) * pixelScale),
    height: Math.ceil((maxY - minY) * pixelScale),
  };
  const raster = await search.renderLines(window, size, pixelScale);
  const seed = {
    x: Math.floor((point.x - minX) * pixelScale),
    y: Math.floor((point.y - minY) * pixelScale),
  };
  const tone = getBackgroundTone(raster, seed);
  if (tone < MIN_BACKGROUND_TONE)
    throw new SolidInkError('That is a line. Tap the space inside an area.');

  const free = await runInSlices(thresholdPixels(raster, tone * LINE_TONE_FRACTION), signal);
  const gapRadius = Math.ceil((gapPx * pixelScale) / 2);
  const maxMarkSize = MAX_MARK_SIZE_PX * pixelScale;
  const region = await runInSlices(findRegion(free, { seed, gapRadius, maxMarkSize }), signal);
  if (!region) return null;
  const rings = traceMask(region).map((ring) =>
    simplifyRing(ring, SIMPLIFY_TOLERANCE).map(({ x, y }) => ({
      x: minX + x / pixelScale,
      y: minY + y / pixelScale,
    })),
  );
  return rings.some((ring) => ring.length >= 3) ? rings : null;
}

function addMargin(bounds: Bounds, gapPx: number, fraction = 0.02): Bounds {
  return expandBounds(bounds, gapPx * 1.5 + getLongSide(bounds) * fraction);
}

/** Searches again at the region's own size. More detail can open a passage, which needs more margin. */
async function refineRings(
  rings: Point[][],
  window: Bounds,
  search: RegionSearch,
): Promise<Point[][]> {
  const bounds = getPointBounds([...rings.flat(), search.point]);
  for (const marginFraction of [0.02, 0.4]) {
    const closeWindow = addMargin(bounds, search.gapPx, marginFraction);
    if (getLongSide(closeWindow) > 0.8 * getLongSide(window)) break;
    const closeRings = await searchWindow(closeWindow, search);
    if (closeRings) return closeRings;
  }
  return rings;
}

/**
 * Returns the contours of the region around the point, up to the inner edges of its lines, or null
 * when it is open. The window grows until it holds the region, then shrinks to it for precision.
 */
export async function findEnclosedContours(search: RegionSearch): Promise<Coordinates[] | null> {
  const { point, gapPx, contentBounds, scaleRatio } = search;
  const { minX, minY, maxX, maxY } = contentBounds;
  const distances = [point.x - minX, maxX - point.x, point.y - minY, maxY - point.y];
  if (Math.min(...distances) <= 0) return null;

  for (let radius = FIRST_WINDOW_RADIUS_PX; ; radius *= WINDOW_GROWTH) {
    const window = addMargin(
      intersectBounds(expandBounds(getPointBounds([point]), radius), contentBounds),
      gapPx,
    );
    const rings = await searchWindow(window, search);
    if (rings) {
      const contours = createContours(
        removeMarks(await refineRings(rings, window, search), scaleRatio),
      );
      return contours.length > 0 ? contours : null;
    }
    if (radius >= Math.max(...distances)) return null;
  }
}

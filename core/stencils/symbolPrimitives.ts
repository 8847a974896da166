import { PX_PER_MM } from '@/constants/sheet';
import { COLORS } from '@/constants/theme';
import { transformCoordinates } from '@/core/geometry/transformCoordinates';
import type { InkStyle } from '@/types/elements';
import type { Matrix } from '@/types/geometry';
import type { Coordinates, Primitive } from '@/types/primitives';
import type { PathStyle, StencilArtwork } from '@/types/stencils';
import { clamp } from '@/utils/clamp';

import { flattenPath } from './flattenPath';

/** In paint order. */
export const PATH_STYLES: readonly PathStyle[] = [
  'mask',
  'tint',
  'solid',
  'fine',
  'hidden',
  'detail',
  'outline',
  'heavy',
];

const LINE_WIDTHS_MM = { fine: 0.09, hidden: 0.13, detail: 0.15, outline: 0.25, heavy: 0.4 };
const HIDDEN_DASH_MM = [0.8, 0.5];
const TINT_OPACITY = 0.1;
/** A symbol that is smaller on paper gets thinner lines, so that they do not merge. */
const FULL_WEIGHT_SIZE_MM = 9;
const MIN_WEIGHT_FACTOR = 0.4;
/** The largest distance of a flattened curve from the true one, as a fraction of the size. */
const RELATIVE_TOLERANCE = 1 / 2500;

type FlattenedPaths = readonly (readonly [PathStyle, readonly Coordinates[]])[];

const flattenedPathsCache = new WeakMap<StencilArtwork, FlattenedPaths>();

function getFlattenedPaths(artwork: StencilArtwork): FlattenedPaths {
  let flattened = flattenedPathsCache.get(artwork);
  if (!flattened) {
    const tolerance = Math.max(artwork.width, artwork.height) * RELATIVE_TOLERANCE;
    flattened = PATH_STYLES.flatMap((style) => {
      const pathData = artwork.paths[style];
      return pathData ? [[style, flattenPath(pathData, tolerance)] as const] : [];
    });
    flattenedPathsCache.set(artwork, flattened);
  }
  return flattened;
}

function createPrimitive(
  style: PathStyle,
  polylines: readonly Coordinates[],
  ink: InkStyle,
  pxPerWeightMm: number,
): Primitive {
  const fill = { ...ink, type: 'fill', contours: polylines, fillRule: 'nonzero' } as const;
  if (style === 'mask') return { ...fill, color: COLORS.exportPaper };
  if (style === 'tint') return { ...fill, opacity: ink.opacity * TINT_OPACITY };
  if (style === 'solid') return fill;
  const widthPx = LINE_WIDTHS_MM[style] * pxPerWeightMm;
  const line = { ...ink, type: 'line', polylines, widthPx } as const;
  if (style !== 'hidden') return line;
  return { ...line, cap: 'butt', dashPx: HIDDEN_DASH_MM.map((length) => length * pxPerWeightMm) };
}

/** The artwork's paths under `matrix`, which maps them to sheet pixels. */
export function getSymbolPrimitives(
  artwork: StencilArtwork,
  matrix: Matrix,
  { color, opacity, blend }: InkStyle,
): Primitive[] {
  const sizePx = Math.max(artwork.width, artwork.height) * Math.hypot(matrix[0], matrix[1]);
  const weightFactor = clamp(sizePx / PX_PER_MM / FULL_WEIGHT_SIZE_MM, MIN_WEIGHT_FACTOR, 1);
  return getFlattenedPaths(artwork).map(([style, polylines]) =>
    createPrimitive(
      style,
      polylines.map((values) => transformCoordinates(values, matrix)),
      { color, opacity, blend },
      weightFactor * PX_PER_MM,
    ),
  );
}

/**
 * How a symbol's path is painted. "mask" covers what is below it, such as the wall in a doorway,
 * "tint" is a light wash, and "hidden" is the dashed line of an edge above or behind the view.
 */
export type PathStyle =
  'mask' | 'tint' | 'solid' | 'fine' | 'hidden' | 'detail' | 'outline' | 'heavy';

/** SVG path data for each style. */
export type SymbolPaths = Readonly<Partial<Record<PathStyle, string>>>;

/** A stencil's drawing, centered on the origin. */
export interface StencilArtwork {
  /** The ratio at which the coordinates are sheet pixels. Null for a constant size on paper. */
  readonly scaleRatio: number | null;
  readonly width: number;
  readonly height: number;
  /** A built-in symbol's geometry. Empty for a custom stencil. */
  readonly paths: SymbolPaths;
  /** A custom stencil's elements as JSON, with each stroke's points encoded. Empty otherwise. */
  readonly parts: readonly object[];
}

export interface Stencil {
  readonly name: string;
  readonly artwork: StencilArtwork;
}

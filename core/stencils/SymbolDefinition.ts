import type { PathStyle } from '@/types/stencils';

/** Pieces of SVG path data, by style. */
export type Drawing = Readonly<Partial<Record<PathStyle, readonly string[]>>>;

export interface SymbolDefinition {
  /** Unique in the library. The area schedule counts placements by it. */
  readonly name: string;
  /** Plan by default. */
  readonly view?: 'elevation';
  /** The overall width and height in real millimeters, which are the drawing's units. */
  readonly size: readonly [width: number, height: number];
  /** The units are then sheet pixels, at every scale. */
  readonly isPaperSize?: true;
  /** Other words that find the symbol. */
  readonly keywords?: string;
  draw(): Drawing;
}

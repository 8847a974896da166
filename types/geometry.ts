export interface Point {
  readonly x: number;
  readonly y: number;
}

/** In sheet pixels; y points down. The optional tag stops a ScreenPoint from being passed. */
export interface SheetPoint extends Point {
  readonly space?: 'sheet';
}

/** In density-independent points from the top left of the canvas view. */
export interface ScreenPoint extends Point {
  readonly space?: 'screen';
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Bounds {
  readonly minX: number;
  readonly minY: number;
  readonly maxX: number;
  readonly maxY: number;
}

/** The affine map x' = a·x + c·y + e, y' = b·x + d·y + f, in the order that PDF and SVG use. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

/** Scales, then rotates clockwise, then translates to (x, y). */
export interface Placement {
  readonly x: number;
  readonly y: number;
  readonly scale: number;
  readonly angleRadians: number;
}

/** Maps sheet pixels to screen points; `scale` is the zoom. */
export type Viewport = Placement;

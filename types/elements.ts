import type { Note, Room, Shape, Stamp } from './drafting';
import type { Fill } from './fills';
import type { Placement, SheetPoint } from './geometry';
import type { Stencil } from './stencils';
import type { TemplateBackground } from './templates';

export type BlendMode = 'normal' | 'multiply';

export interface InkStyle {
  /** `#rrggbb` */
  readonly color: string;
  /** 0..1 */
  readonly opacity: number;
  readonly blend: BlendMode;
}

export interface ElementBase extends InkStyle {
  readonly id: string;
  /** Paint order within the layer. Equal values, such as the pieces of an erased stroke, sort by id. */
  readonly order: number;
}

export type PenKind =
  | 'technical'
  | 'pencil'
  | 'marker'
  | 'brush'
  | 'fountain'
  | 'charcoal'
  | 'watercolor'
  | 'highlighter'
  | 'dashed'
  | 'centerLine';

export interface PenStyle extends InkStyle {
  readonly pen: PenKind;
  readonly widthMm: number;
  /** How far into the pen's dash pattern the first point lies. Set on the pieces of an erased stroke. */
  readonly dashOffsetPx?: number;
}

export interface Stroke extends ElementBase, PenStyle {
  readonly kind: 'stroke';
  /** POINT_STRIDE values per point, quantized by `quantizePoints`. Never mutated. */
  readonly points: Float32Array;
}

/** A dimension. Its label is derived from the sheet's scale. */
export interface ScaleLine extends ElementBase {
  readonly kind: 'scaleLine';
  readonly start: SheetPoint;
  readonly end: SheetPoint;
  readonly textSizeMm: number;
}

/**
 * A stencil centered on (x, y). It holds its own copy of the artwork, so it never depends on the
 * library. A `scale` of 1 is the artwork's real size.
 */
export interface StencilPlacement extends ElementBase, Stencil, Placement {
  readonly kind: 'stencil';
  /** Left to right, before the rotation. */
  readonly isMirrored: boolean;
  /** The ratio that sizes the artwork on a sheet that is not to scale. */
  readonly fallbackRatio: number;
  /** False once it is recolored: `color` then replaces the colors of a custom stencil's parts. */
  readonly keepsPartColors: boolean;
}

/** Every kind except Stroke is plain JSON. */
export type SheetElement =
  Stroke | ScaleLine | Shape | Note | Stamp | Room | TemplateBackground | StencilPlacement | Fill;

/**
 * Elements sorted by paint order, in non-empty immutable chunks. An edit replaces only the chunks
 * that it touches, so chunk identity tells persistence what to write.
 */
export type ElementList = readonly (readonly SheetElement[])[];

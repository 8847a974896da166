import type { InkStyle } from './elements';

/** x0, y0, x1, y1, ... in sheet pixels. */
export type Coordinates = readonly number[];

/** Paper tooth that masks the ink. See core/pens/grain.ts. */
export type Grain = 'fine' | 'coarse' | 'dust' | 'wash';

export interface FillPrimitive extends InkStyle {
  readonly type: 'fill';
  readonly contours: readonly Coordinates[];
  readonly fillRule: 'nonzero' | 'evenodd';
  readonly grain?: Grain;
}

/** Polylines with round joins, painted as one path. */
export interface LinePrimitive extends InkStyle {
  readonly type: 'line';
  readonly polylines: readonly Coordinates[];
  readonly widthPx: number;
  readonly isClosed?: boolean;
  /** Round by default. */
  readonly cap?: 'round' | 'butt';
  /** Alternating dash and gap lengths. */
  readonly dashPx?: readonly number[];
  /** How far into `dashPx` each polyline starts. */
  readonly dashOffsetPx?: number;
}

export type FontName = 'regular' | 'bold' | 'mono';

/** One line of text. (x, y) is on the baseline, at the side that `align` names. */
export interface TextPrimitive extends InkStyle {
  readonly type: 'text';
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly sizePx: number;
  /** Clockwise about (x, y). */
  readonly angleRadians: number;
  readonly align: 'left' | 'center' | 'right';
  readonly font: FontName;
}

/** What Skia, PDF and DXF output draw. No output knows about element kinds. */
export type Primitive = FillPrimitive | LinePrimitive | TextPrimitive;

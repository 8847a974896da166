import type { ElementBase } from './elements';
import type { Point, SheetPoint } from './geometry';
import type { FontName } from './primitives';

/**
 * What a shape's `points` mean:
 * - line, arrow: the start and the end, which has the arrowhead.
 * - rectangle, cloud: the four corners, in order.
 * - circle: the center and the ends of two radii at a right angle, so that stretching it is exact.
 * - polyline: two or more vertices, such as what the eraser left of another form.
 */
export type ShapeForm = 'line' | 'arrow' | 'rectangle' | 'cloud' | 'circle' | 'polyline';

export interface Shape extends ElementBase {
  readonly kind: 'shape';
  readonly form: ShapeForm;
  readonly points: readonly SheetPoint[];
  readonly widthMm: number;
  /** Alternating dash and gap lengths. */
  readonly dashPx?: readonly number[];
}

export interface Note extends ElementBase {
  readonly kind: 'note';
  /** Lines are separated by `\n`. */
  readonly text: string;
  /** At half the height of the first line's capitals, on the side that `align` names. */
  readonly position: SheetPoint;
  readonly angleRadians: number;
  readonly align: 'left' | 'center' | 'right';
  readonly font: FontName;
  readonly textSizeMm: number;
  /** In characters. Without it, lines never wrap. */
  readonly maxLineLength?: number;
  /** The point of the arrow that leads from the text. */
  readonly leaderTip?: SheetPoint;
}

export interface Stamp extends ElementBase {
  readonly kind: 'stamp';
  readonly title: string;
  /** As it is printed, so that it is the same in every time zone. */
  readonly date: string;
  readonly center: SheetPoint;
  readonly angleRadians: number;
  readonly textSizeMm: number;
}

/** From and to, in sheet pixels from the start of a wall. */
export type Opening = readonly [from: number, to: number];

export interface Wall {
  /** The reading: from the start of the wall's inside face to its end. */
  readonly vector: Point;
  /** What the eraser has removed, in order and without overlaps. */
  readonly openings: readonly Opening[];
}

/** A chain of measured walls. Its corners, its area and whether it is closed are derived. */
export interface Room extends ElementBase {
  readonly kind: 'room';
  readonly name: string;
  readonly start: SheetPoint;
  readonly walls: readonly Wall[];
  readonly wallThicknessPx: number;
  readonly textSizeMm: number;
  /** Whether the user has chosen to share a small closing error among the walls. */
  readonly isErrorAccepted: boolean;
}

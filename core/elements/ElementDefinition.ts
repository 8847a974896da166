import type { ObjectSchema } from 'joi';

import type { SheetElement } from '@/types/elements';
import type { Bounds, Matrix, SheetPoint } from '@/types/geometry';
import type { Coordinates, Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

/** The area within `radius` of a segment: what an eraser sweeps between two samples. */
export interface Capsule {
  readonly start: SheetPoint;
  readonly end: SheetPoint;
  readonly radius: number;
}

/** An element's line in the area schedule: an area in square sheet pixels, or a counted item. */
export type ScheduleEntry =
  | { readonly name: string; readonly areaPx: number }
  | { readonly name: string; readonly count: number };

/** Everything that the app knows about one kind of element. */
export interface ElementDefinition<T extends SheetElement> {
  readonly schema: ObjectSchema;
  getPrimitives(element: T, scale: SheetScale): Primitive[];
  /** Moves the geometry. Pen widths and text sizes are on paper and do not change. */
  transform(element: T, matrix: Matrix): T;
  /**
   * Replaces `transform` when `matrix`, a uniform scale and a translation, accompanies a change of
   * ratio. An element whose size follows the ratio by itself needs it, or is resized twice.
   */
  rescale?(element: T, matrix: Matrix): T;
  /** A faster equivalent of the bounds of the primitives. */
  getBounds?(element: T): Bounds;
  /**
   * Returns what is left outside `capsule`, or null when the element is not touched. Without this
   * method, the eraser removes the whole element when it touches one of its primitives.
   */
  erase?(element: T, capsule: Capsule): SheetElement[] | null;
  /** The end points and corners that other points snap to. */
  getSnapPoints?(element: T, scale: SheetScale): readonly SheetPoint[];
  /** The polylines whose crossings with other elements are snapped to. */
  getSnapPaths?(element: T): readonly Coordinates[];
  /** Returns null while the element has nothing to report, such as a room that is still open. */
  getScheduleEntry?(element: T): ScheduleEntry | null;
}

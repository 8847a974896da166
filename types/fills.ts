import type { ElementBase } from './elements';
import type { Coordinates } from './primitives';

export type HatchKind = 'diagonal' | 'brick' | 'concrete' | 'timber' | 'tile' | 'grass' | 'gravel';

export interface FillStyle {
  /** Null for a plain wash. */
  readonly hatch: HatchKind | null;
  /** Clockwise. */
  readonly hatchAngleRadians: number;
  readonly isLabelVisible: boolean;
}

/** A tinted area. Its label is derived from its contours and the sheet's scale. */
export interface Fill extends ElementBase, FillStyle {
  readonly kind: 'fill';
  /** Closed and free of crossings. Holes run in the opposite direction to outer contours. */
  readonly contours: readonly Coordinates[];
  /** Empty until the user names the fill. */
  readonly name: string;
  readonly textSizeMm: number;
}

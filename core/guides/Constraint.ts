import type { SheetPoint } from '@/types/geometry';

/** A straight stroke from `origin`, in either direction along `angleRadians`. */
export interface LineConstraint {
  readonly type: 'line';
  readonly origin: SheetPoint;
  readonly angleRadians: number;
  /** The direction that reads 0° on a protractor. Without it, the readout is the line's slope. */
  readonly zeroRadians?: number;
  /** A line in perspective has no true length or angle to read out. */
  readonly isForeshortened?: boolean;
}

/** A straight stroke from `origin` towards the pointer. */
export interface RayConstraint {
  readonly type: 'ray';
  readonly origin: SheetPoint;
  readonly zeroRadians?: number;
}

export interface ArcConstraint {
  readonly type: 'arc';
  readonly center: SheetPoint;
  readonly radiusPx: number;
  readonly startRadians: number;
}

export type Constraint = LineConstraint | RayConstraint | ArcConstraint;

/** What a guide offers a stroke. The stroke's first movement chooses among the `constraints`. */
export interface StrokeGuide {
  /** Never empty. */
  readonly constraints: readonly Constraint[];
  /** Whether angles go to `snapAngle`. */
  readonly isAngleSnapOn: boolean;
  /** Lengths are rounded to a multiple of this, unless it is null. */
  readonly lengthStepPx: number | null;
}

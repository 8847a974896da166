import type { SheetPoint } from '@/types/geometry';

/** Each is also the name of its tier feature. */
export type InstrumentKind = 'superRuler' | 'triangle' | 'protractor';

export interface InstrumentOptions {
  /** Whether strokes away from the instrument follow its directions too. */
  readonly isParallel: boolean;
  /** Whether angles and lengths are rounded. */
  readonly isSnapOn: boolean;
  /** The triangle's smallest angle. */
  readonly triangleDegrees: 30 | 45;
}

/** The origin is the ruler's zero, the triangle's right angle or the protractor's center. */
export interface InstrumentPose extends SheetPoint {
  /** Clockwise on the sheet. */
  readonly angleRadians: number;
  /** The ruler's graduated length, the triangle's base or the protractor's radius, in screen points. */
  readonly size: number;
}

/**
 * An instrument lies on the sheet, and keeps its size on the screen. Its local coordinates are
 * screen points from its origin, with x along `angleRadians`.
 */
export interface Instrument extends InstrumentOptions, InstrumentPose {
  readonly kind: InstrumentKind;
}

export type Units = 'mm' | 'cm' | 'm' | 'in' | 'ft';

/** A length in the real world, as opposed to on paper or on screen. */
export interface RealLength {
  readonly value: number;
  readonly units: Units;
}

export interface SheetScale {
  /** 50 for 1:50. Null means "Not to scale": no length may be shown or exported. */
  readonly scaleRatio: number | null;
  readonly units: Units;
}

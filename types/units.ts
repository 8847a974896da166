export type Units = 'mm' | 'cm' | 'm' | 'in' | 'ft';

export interface SheetScale {
  /** 50 for 1:50. Null means "Not to scale": no length may be shown or exported. */
  readonly scaleRatio: number | null;
  readonly units: Units;
}

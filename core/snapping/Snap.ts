import type { SheetPoint } from '@/types/geometry';

export type Snap =
  | { readonly kind: 'point' | 'intersection' | 'grid'; readonly point: SheetPoint }
  | {
      readonly kind: 'angle';
      readonly point: SheetPoint;
      readonly anchor: SheetPoint;
      readonly angleDegrees: number;
    };

export interface SnapSettings {
  readonly isGridVisible: boolean;
  /** Called when a point reaches a new target. It may run during a move, so it must not render. */
  readonly onSnap: () => void;
}

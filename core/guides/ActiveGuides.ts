import type { PerspectiveGuide } from '@/types/document';
import type { Bounds, SheetPoint } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

import type { Instrument } from './Instrument';

export interface GuideReadout {
  readonly text: string;
  readonly point: SheetPoint;
}

/** The guides that show and take touches. */
export interface ActiveGuides {
  readonly instrument: Instrument | null;
  readonly perspective: PerspectiveGuide | null;
  readonly hasPerspectiveHandles: boolean;
  readonly scale: SheetScale;
  /** The part of the screen in which handles and readouts stay clear of the tool bars. */
  readonly area: Bounds;
}

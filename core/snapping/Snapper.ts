import type { ToolContext } from '@/core/tools/Tool';
import type { SheetPoint } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';

import { findSnap, type SnapOptions } from './findSnap';
import type { Snap } from './Snap';
import { getSnapMarker } from './snapMarker';

/** Sliding along one angle is one target. */
function getTargetKey(snap: Snap | null): string | null {
  if (!snap) return null;
  return snap.kind === 'angle' ? `${snap.angleDegrees}` : `${snap.point.x} ${snap.point.y}`;
}

/** Snaps the points of one gesture, and gives haptic feedback once for each target. */
export class Snapper {
  private snap: Snap | null = null;

  constructor(
    private readonly context: ToolContext,
    private readonly options: SnapOptions = {},
  ) {}

  /** The kind of the last target. */
  get kind(): Snap['kind'] | null {
    return this.snap?.kind ?? null;
  }

  /** Returns `point` itself when nothing is near. `anchor` is the fixed end of a line. */
  snapPoint(point: SheetPoint, anchor?: SheetPoint): SheetPoint {
    const snap = findSnap(point, this.context, anchor, this.options);
    if (snap && getTargetKey(snap) !== getTargetKey(this.snap)) this.context.snapping?.onSnap();
    this.snap = snap;
    return snap?.point ?? point;
  }

  /** Marks the last target, for a tool's preview. */
  getMarker(): Primitive[] {
    return this.snap ? getSnapMarker(this.snap, this.context.zoom) : [];
  }
}

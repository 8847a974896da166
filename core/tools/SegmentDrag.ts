import { getDistance } from '@/core/geometry/points';
import type { Snapper } from '@/core/snapping/Snapper';
import type { SheetPoint } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';

import { getHandlePrimitives, HANDLE_TOUCH_RADIUS, TAP_DISTANCE } from './overlays';

export interface Segment {
  readonly start: SheetPoint;
  readonly end: SheetPoint;
}

export function getSegmentLength({ start, end }: Segment): number {
  return getDistance(start, end);
}

export function getSegmentHandles({ start, end }: Segment, zoom: number): Primitive[] {
  return [...getHandlePrimitives(start, zoom), ...getHandlePrimitives(end, zoom)];
}

function findTouchedEnd(segment: Segment, point: SheetPoint, zoom: number): keyof Segment | null {
  const key = getDistance(point, segment.start) < getDistance(point, segment.end) ? 'start' : 'end';
  return getDistance(point, segment[key]) * zoom <= HANDLE_TOUCH_RADIUS ? key : null;
}

/** One drag, which moves an end of `existing` if it starts on one, and else draws a new segment. */
export class SegmentDrag {
  readonly isNewSegment: boolean;
  segment: Segment;
  /** False while the drag could still be a tap. */
  hasMoved = false;
  private readonly movingKey: keyof Segment;
  private readonly origin: SheetPoint;

  constructor(
    existing: Segment | null,
    private readonly downPoint: SheetPoint,
    private readonly zoom: number,
    private readonly snapper?: Snapper,
  ) {
    const touchedKey = existing && findTouchedEnd(existing, downPoint, zoom);
    this.isNewSegment = !touchedKey;
    if (existing && touchedKey) {
      this.segment = existing;
    } else {
      const start = snapper?.snapPoint(downPoint) ?? downPoint;
      this.segment = { start, end: start };
    }
    this.movingKey = touchedKey ?? 'end';
    this.origin = this.isNewSegment ? downPoint : this.segment[this.movingKey];
  }

  get movingPoint(): SheetPoint {
    return this.segment[this.movingKey];
  }

  /** Whether the drag ended with a segment worth keeping. A handle may be nudged by any amount. */
  get isComplete(): boolean {
    return this.hasMoved && getSegmentLength(this.segment) * this.zoom >= 1;
  }

  getSnapMarker(): Primitive[] {
    return this.snapper?.getMarker() ?? [];
  }

  moveTo(point: SheetPoint): void {
    const minDistance = this.isNewSegment ? TAP_DISTANCE : 0;
    if (getDistance(point, this.downPoint) * this.zoom > minDistance) this.hasMoved = true;
    if (!this.hasMoved) return;
    const fixed = this.segment[this.movingKey === 'end' ? 'start' : 'end'];
    // The end keeps its offset from the finger, so that grabbing it does not move it.
    const x = this.origin.x + point.x - this.downPoint.x;
    const y = this.origin.y + point.y - this.downPoint.y;
    const moved = this.snapper?.snapPoint({ x, y }, fixed) ?? { x, y };
    this.segment = { start: this.segment.start, end: this.segment.end, [this.movingKey]: moved };
  }
}

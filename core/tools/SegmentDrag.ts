import { getDistance } from '@/core/geometry/points';
import type { SheetPoint } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';

import { getHandlePrimitives, HANDLE_TOUCH_RADIUS, TAP_DISTANCE } from './overlays';

export interface Segment {
  readonly start: SheetPoint;
  readonly end: SheetPoint;
}

/** In screen points: an end this close to level or plumb with the other end is aligned with it. */
const AXIS_SNAP_DISTANCE = 2;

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
  ) {
    const touchedKey = existing && findTouchedEnd(existing, downPoint, zoom);
    this.isNewSegment = !touchedKey;
    this.segment = existing && touchedKey ? existing : { start: downPoint, end: downPoint };
    this.movingKey = touchedKey ?? 'end';
    this.origin = this.segment[this.movingKey];
  }

  get movingPoint(): SheetPoint {
    return this.segment[this.movingKey];
  }

  /** Whether the drag ended with a segment worth keeping. A handle may be nudged by any amount. */
  get isComplete(): boolean {
    return this.hasMoved && getSegmentLength(this.segment) * this.zoom >= 1;
  }

  moveTo(point: SheetPoint): void {
    const minDistance = this.isNewSegment ? TAP_DISTANCE : 0;
    if (getDistance(point, this.downPoint) * this.zoom > minDistance) this.hasMoved = true;
    if (!this.hasMoved) return;
    const fixed = this.segment[this.movingKey === 'end' ? 'start' : 'end'];
    // The end keeps its offset from the finger, so that grabbing it does not move it.
    const x = this.origin.x + point.x - this.downPoint.x;
    const y = this.origin.y + point.y - this.downPoint.y;
    const [dx, dy] = [Math.abs(x - fixed.x), Math.abs(y - fixed.y)];
    // Limited to about 1°, at which aligning changes the length by 0.02%.
    const tolerance = Math.min(AXIS_SNAP_DISTANCE / this.zoom, Math.max(dx, dy) * 0.02);
    const moved = { x: dx < tolerance ? fixed.x : x, y: dy < tolerance ? fixed.y : y };
    this.segment = { start: this.segment.start, end: this.segment.end, [this.movingKey]: moved };
  }
}

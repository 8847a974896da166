import { compareElements } from '@/core/document/elementList';
import { applyOperation, invertOperations, type Operation } from '@/core/document/operations';
import { SheetIndex } from '@/core/document/SheetIndex';
import { getElementBounds } from '@/core/elements/elements';
import type { Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';
import type { Bounds } from '@/types/geometry';

import { uniteAllBounds } from './changedBounds';
import { getGrowthBounds, getPartialStroke } from './strokeProgress';
import type { LayerStroke, Timeline } from './timeline';

/** The sheet at one time of a timeline. A seek applies or inverts only the steps in between. */
export class TimelineCursor {
  private currentSheet: Sheet;
  private readonly index: SheetIndex;
  private appliedStepCount = 0;
  private growing: (LayerStroke & { readonly elapsedMs: number }) | null = null;

  constructor(private readonly timeline: Timeline) {
    this.currentSheet = timeline.startSheet;
    this.index = new SheetIndex(timeline.startSheet);
  }

  /** Without the stroke that is growing. */
  get sheet(): Sheet {
    return this.currentSheet;
  }

  /** Returns the layer's elements near `bounds` in paint order, with the stroke that is growing. */
  findElements(layerId: string, bounds: Bounds): SheetElement[] {
    const elements = this.index.findElements(layerId, bounds);
    if (this.growing?.layerId !== layerId) return elements;
    return [...elements, this.growing.stroke].sort(compareElements);
  }

  /** Returns the bounds of what has changed, or null when nothing has. */
  seek(timeMs: number): Bounds | null {
    const { steps } = this.timeline;
    const changes: (Bounds | null)[] = [];
    while (this.appliedStepCount < steps.length && steps[this.appliedStepCount].endMs <= timeMs) {
      const step = steps[this.appliedStepCount++];
      this.applyOperations(step.operations);
      changes.push(step.changedBounds);
    }
    while (this.appliedStepCount > 0 && steps[this.appliedStepCount - 1].endMs > timeMs) {
      const step = steps[--this.appliedStepCount];
      this.applyOperations(invertOperations(step.operations));
      changes.push(step.changedBounds);
    }
    return uniteAllBounds([...changes, this.growStroke(timeMs)]);
  }

  private applyOperations(operations: readonly Operation[]): void {
    for (const operation of operations) {
      this.currentSheet = applyOperation(this.currentSheet, operation);
      this.index.update(this.currentSheet, operation);
    }
  }

  private growStroke(timeMs: number): Bounds | null {
    const previous = this.growing;
    const { drawn = null, startMs = 0 } = this.timeline.steps.at(this.appliedStepCount) ?? {};
    const elapsedMs = timeMs - startMs;
    const next =
      drawn && elapsedMs >= 0
        ? { layerId: drawn.layerId, stroke: getPartialStroke(drawn.stroke, elapsedMs), elapsedMs }
        : null;
    this.growing = next;

    if (next && previous?.stroke.id === next.stroke.id && previous.elapsedMs <= elapsedMs) {
      return getGrowthBounds(previous.stroke, next.stroke, this.currentSheet);
    }
    return uniteAllBounds(
      [previous, next].map((state) => state && getElementBounds(state.stroke, this.currentSheet)),
    );
  }
}

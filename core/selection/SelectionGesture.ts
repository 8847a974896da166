import type { ToolContext, ToolPreview } from '@/core/tools/Tool';
import type { SheetPoint } from '@/types/geometry';

/** One touch, from just after its `pointerDown` until it ends. */
export interface SelectionGesture {
  moveTo(point: SheetPoint, context: ToolContext): void;
  finish(context: ToolContext): void;
  getPreview(context: ToolContext): ToolPreview;
}

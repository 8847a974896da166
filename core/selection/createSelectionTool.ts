import type { Tool, ToolContext } from '@/core/tools/Tool';
import type { SheetPoint } from '@/types/geometry';

import { findElementAt } from './findElements';
import type { SelectionEditor } from './SelectionEditor';
import type { SelectionGesture } from './SelectionGesture';
import { findHandle, getFrameOverlay } from './selectionHandles';
import { createTransformGesture } from './transformGesture';

export interface SelectionToolOptions {
  readonly selectionEditor: SelectionEditor;
  /** Called during a move, when a rotation reaches a snap angle. */
  readonly onSnap: () => void;
}

interface SelectionBehavior {
  readonly canResize: boolean;
  /** Starts the gesture of a touch that misses the selection. */
  startGesture(point: SheetPoint, context: ToolContext): SelectionGesture | null;
}

/** What the lasso and the stencil tool share: a frame whose handles transform the selection. */
export function createSelectionTool(
  { selectionEditor, onSnap }: SelectionToolOptions,
  { canResize, startGesture }: SelectionBehavior,
): Tool {
  let gesture: SelectionGesture | null = null;

  function startTransform(downPoint: SheetPoint, context: ToolContext): SelectionGesture | null {
    const selection = selectionEditor.getSelection();
    const handle = selection && findHandle(downPoint, selection.frame, context.zoom, canResize);
    if (!handle) return null;
    return createTransformGesture({
      selection,
      handle,
      downPoint,
      canResize,
      onSnap,
      onDrop: (replace) => selectionEditor.replaceElements(replace),
      onTap() {
        const element = findElementAt(downPoint, context);
        if (element) selectionEditor.select([element]);
      },
    });
  }

  return {
    editsActiveLayer: false,
    pointerDown(point, context) {
      gesture = startTransform(point, context) ?? startGesture(point, context);
    },
    pointerMove(point, context) {
      gesture?.moveTo(point, context);
    },
    pointerUp(point, context) {
      const finished = gesture;
      gesture = null;
      finished?.moveTo(point, context);
      finished?.finish(context);
    },
    cancel() {
      gesture = null;
    },
    getPreview(context) {
      if (gesture) return gesture.getPreview(context);
      const frame = selectionEditor.getSelection()?.frame;
      return frame ? { overlay: getFrameOverlay(frame, context.zoom, canResize) } : {};
    },
  };
}

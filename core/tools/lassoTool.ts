import {
  createSelectionTool,
  type SelectionToolOptions,
} from '@/core/selection/createSelectionTool';
import { createLoopGesture } from '@/core/selection/loopGesture';

import type { Tool } from './Tool';

interface LassoOptions extends SelectionToolOptions {
  /** Called when a gesture selects nothing, and had no selection to clear. */
  readonly onMiss: () => void;
}

export function createLassoTool(options: LassoOptions): Tool {
  const { selectionEditor, onMiss } = options;
  return createSelectionTool(options, {
    canResize: true,
    startGesture: (point) =>
      createLoopGesture(point, (elements) => {
        if (elements.length === 0 && !selectionEditor.getSelection()) onMiss();
        selectionEditor.select(elements);
      }),
  });
}

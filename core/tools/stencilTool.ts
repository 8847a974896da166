import {
  createSelectionTool,
  type SelectionToolOptions,
} from '@/core/selection/createSelectionTool';
import { createLoopGesture } from '@/core/selection/loopGesture';
import { getPoseMatrix } from '@/core/selection/matrices';
import type { SelectionGesture } from '@/core/selection/SelectionGesture';
import { createPlacement } from '@/core/stencils/createPlacement';
import { movePlacement } from '@/core/stencils/movePlacement';
import type { SheetPoint } from '@/types/geometry';
import type { Stencil } from '@/types/stencils';

import type { Tool, ToolContext } from './Tool';

interface StencilToolOptions extends SelectionToolOptions {
  /** Null until the user has chosen one. */
  readonly stencil: Stencil | null;
  /** Asked before each placement. When it refuses, it tells the user why. */
  readonly canPlace: (stencil: Stencil) => boolean;
}

/**
 * A tap or a drag places the stencil and selects it. While something is selected, a touch beside it
 * changes the selection instead, so that tapping away never places a copy by accident.
 */
export function createStencilTool(options: StencilToolOptions): Tool {
  const { selectionEditor, stencil, canPlace } = options;

  function startDrop(chosen: Stencil, center: SheetPoint, context: ToolContext): SelectionGesture {
    const { scaleRatio } = context.editor.sheet;
    const { color } = context.penStyle;
    const placement = createPlacement(chosen, { center, color, scaleRatio });
    const elements = [placement];
    let moved = movePlacement(placement, center, context);
    return {
      moveTo(point) {
        moved = movePlacement(placement, point, context);
      },
      finish: ({ activeLayerId }) => selectionEditor.insert([moved], activeLayerId),
      getPreview: () => ({
        floating: { elements, matrix: getPoseMatrix(placement, moved), opacity: 1 },
      }),
    };
  }

  return createSelectionTool(options, {
    // A slip of the finger must not falsify a real size. The lasso resizes.
    canResize: false,
    startGesture(point, context) {
      if (!stencil || selectionEditor.getSelection()) {
        return createLoopGesture(point, (elements) =>
          selectionEditor.select(elements.filter((element) => element.kind === 'stencil')),
        );
      }
      return canPlace(stencil) ? startDrop(stencil, point, context) : null;
    },
  });
}

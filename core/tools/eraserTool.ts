import { COLORS } from '@/constants/theme';
import { createElementEdit } from '@/core/document/operations';
import type { Capsule } from '@/core/elements/ElementDefinition';
import { getElementDefinition } from '@/core/elements/elements';
import { isElementTouched } from '@/core/elements/hitTest';
import { expandBounds, getPointBounds } from '@/core/geometry/bounds';
import { getCircleContour } from '@/core/geometry/polygon';
import type { SheetElement } from '@/types/elements';
import type { SheetPoint } from '@/types/geometry';
import type { SheetScale } from '@/types/units';

import { createOverlayFill, createOverlayLine } from './overlays';
import type { Tool, ToolContext } from './Tool';

interface EraserOptions {
  readonly mode: 'partial' | 'whole';
  /** In screen points. */
  readonly diameter: number;
}

/** Returns what replaces the element, or null when the eraser misses it. */
function eraseElement(
  element: SheetElement,
  capsule: Capsule,
  mode: EraserOptions['mode'],
  scale: SheetScale,
): SheetElement[] | null {
  const definition = getElementDefinition(element);
  if (!definition.erase) return isElementTouched(element, scale, capsule) ? [] : null;
  const pieces = definition.erase(element, capsule);
  return pieces && mode === 'whole' ? [] : pieces;
}

export function createEraserTool({ mode, diameter }: EraserOptions): Tool {
  let position: SheetPoint | null = null;

  function eraseTo(point: SheetPoint, { editor, activeLayerId, zoom }: ToolContext): void {
    const capsule = { start: position ?? point, end: point, radius: diameter / 2 / zoom };
    position = point;
    const bounds = expandBounds(getPointBounds([capsule.start, capsule.end]), capsule.radius);
    const removed: SheetElement[] = [];
    const added: SheetElement[] = [];
    for (const element of editor.findElements(activeLayerId, bounds)) {
      const pieces = eraseElement(element, capsule, mode, editor.sheet);
      if (!pieces) continue;
      removed.push(element);
      added.push(...pieces);
    }
    if (removed.length > 0) editor.applyDraft([createElementEdit(activeLayerId, removed, added)]);
  }

  return {
    editsActiveLayer: true,
    pointerDown: eraseTo,
    pointerMove: eraseTo,
    pointerUp(point, context) {
      if (point.x !== position?.x || point.y !== position.y) eraseTo(point, context);
      position = null;
      context.editor.commitDraft();
    },
    cancel() {
      position = null;
    },
    getPreview({ zoom }) {
      if (!position) return {};
      const ring = getCircleContour(position, diameter / 2 / zoom);
      return {
        overlay: [
          createOverlayFill(ring, COLORS.exportPaper, 0.5),
          { ...createOverlayLine([ring], 1 / zoom, COLORS.ink), isClosed: true },
        ],
      };
    },
  };
}

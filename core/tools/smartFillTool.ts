import { findFillAt } from '@/core/fills/fillCommands';
import { flattenPoints, getDistance } from '@/core/geometry/points';
import type { Fill } from '@/types/fills';
import type { SheetPoint } from '@/types/geometry';

import { createOverlayLine } from './overlays';
import type { Tool, ToolContext } from './Tool';

/** In screen points, between the samples of a drag. A shorter drag is a tap. */
const SAMPLE_SPACING = 10;

interface SmartFillOptions {
  /** One point for a tap, and several for a drag across the regions to join. */
  onRegionsChosen(points: readonly SheetPoint[], context: ToolContext): void;
  onFillTap(fill: Fill): void;
}

/** The search for the regions is asynchronous, and belongs to the caller. */
export function createSmartFillTool({ onRegionsChosen, onFillTap }: SmartFillOptions): Tool {
  let points: SheetPoint[] = [];
  return {
    editsActiveLayer: true,
    pointerDown(point) {
      points = [point];
    },
    pointerMove(point, { zoom }) {
      if (getDistance(points[points.length - 1], point) >= SAMPLE_SPACING / zoom)
        points.push(point);
    },
    pointerUp(_, context) {
      const chosen = points;
      points = [];
      const fill = chosen.length === 1 ? findFillAt(chosen[0], context) : undefined;
      if (fill) onFillTap(fill);
      else onRegionsChosen(chosen, context);
    },
    cancel() {
      points = [];
    },
    getPreview: ({ zoom }) =>
      points.length > 1 ? { overlay: [createOverlayLine([flattenPoints(points)], 3 / zoom)] } : {},
  };
}

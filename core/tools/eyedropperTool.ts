import type { SheetPoint } from '@/types/geometry';

import type { Tool, ToolContext } from './Tool';

/** Shows the magnifier while the finger is down, and reports the point where it lifts. */
export function createEyedropperTool(
  onPick: (point: SheetPoint, context: ToolContext) => void,
): Tool {
  let position: SheetPoint | undefined;
  const movePoint = (point?: SheetPoint): void => {
    position = point;
  };
  return {
    editsActiveLayer: false,
    pointerDown: movePoint,
    pointerMove: movePoint,
    pointerUp(point, context) {
      movePoint();
      onPick(point, context);
    },
    cancel: () => movePoint(),
    getPreview: () => ({ magnifierPoint: position }),
  };
}

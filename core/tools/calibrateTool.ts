import { flattenPoints } from '@/core/geometry/points';

import { createSegmentTool } from './createSegmentTool';
import { createOverlayLine } from './overlays';
import type { Segment } from './SegmentDrag';
import type { Tool } from './Tool';

interface CalibrateToolOptions {
  readonly initialLine: Segment | null;
  /** Called when a drag has drawn or adjusted the line. */
  readonly onLineChange: (line: Segment) => void;
}

export function createCalibrateTool({ initialLine, onLineChange }: CalibrateToolOptions): Tool {
  return createSegmentTool({
    initialSegment: initialLine,
    onChange: onLineChange,
    getPreview: ({ start, end }, { zoom }) => ({
      overlay: [createOverlayLine([flattenPoints([start, end])], 2 / zoom)],
    }),
  });
}

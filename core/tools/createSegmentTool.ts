import { Snapper } from '@/core/snapping/Snapper';

import { getSegmentHandles, SegmentDrag, type Segment } from './SegmentDrag';
import type { Tool, ToolContext, ToolPreview } from './Tool';

interface SegmentToolOptions {
  readonly initialSegment: Segment | null;
  readonly getPreview: (segment: Segment, context: ToolContext) => ToolPreview;
  readonly onChange?: (segment: Segment) => void;
}

/** A tool that holds one measuring segment with draggable ends, and adds nothing to the sheet. */
export function createSegmentTool(options: SegmentToolOptions): Tool {
  let segment = options.initialSegment;
  let drag: SegmentDrag | null = null;
  return {
    editsActiveLayer: false,
    pointerDown(point, context) {
      const snapper = new Snapper(context, { isMeasuring: true });
      drag = new SegmentDrag(segment, point, context.zoom, snapper);
    },
    pointerMove(point) {
      drag?.moveTo(point);
    },
    pointerUp(point) {
      drag?.moveTo(point);
      if (drag?.isComplete) {
        segment = drag.segment;
        options.onChange?.(segment);
      }
      drag = null;
    },
    cancel() {
      drag = null;
    },
    getPreview(context) {
      const shown = drag?.hasMoved ? drag.segment : segment;
      const magnifierPoint = drag?.movingPoint;
      const marker = drag?.getSnapMarker();
      if (!shown) return { marker, magnifierPoint };
      const preview = options.getPreview(shown, context);
      const overlay = [...(preview.overlay ?? []), ...getSegmentHandles(shown, context.zoom)];
      return { ...preview, overlay, marker, magnifierPoint };
    },
  };
}

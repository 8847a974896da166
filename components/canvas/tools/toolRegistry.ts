import type { CanvasTool } from './CanvasTool';
import { eraserTool } from './EraserTool';
import { lassoTool } from './LassoTool';
import { penTool } from './PenTool';
import { scalePenTool } from './ScalePenTool';
import { scaleRulerTool } from './ScaleRulerTool';
import { stencilTool } from './StencilTool';
import { underlayTool } from './UnderlayTool';

/** Every tool, in the order of its group's buttons. A group without tools has no button. */
export const CANVAS_TOOLS: readonly CanvasTool[] = [
  penTool,
  eraserTool,
  lassoTool,
  scalePenTool,
  scaleRulerTool,
  stencilTool,
  // No button: the underlay's row in the Layers panel starts it.
  underlayTool,
];

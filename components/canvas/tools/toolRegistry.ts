import type { CanvasTool } from './CanvasTool';
import { eraserTool } from './EraserTool';
import { penTool } from './PenTool';
import { scalePenTool } from './ScalePenTool';
import { scaleRulerTool } from './ScaleRulerTool';
import { underlayTool } from './UnderlayTool';

/** Every tool, in the order of its group's buttons. A group without tools has no button. */
export const CANVAS_TOOLS: readonly CanvasTool[] = [
  penTool,
  eraserTool,
  scalePenTool,
  scaleRulerTool,
  // No button: the underlay's row in the Layers panel starts it.
  underlayTool,
];

import type { CanvasTool } from './CanvasTool';
import { eraserTool } from './EraserTool';
import { protractorTool, superRulerTool, triangleTool } from './InstrumentTools';
import { lassoTool } from './LassoTool';
import { noteTool } from './NoteTool';
import { outlineFillTool } from './OutlineFillTool';
import { penTool } from './PenTool';
import { perspectiveTool } from './PerspectiveTool';
import { roomTool } from './RoomTool';
import { scalePenTool } from './ScalePenTool';
import { scaleRulerTool } from './ScaleRulerTool';
import { SHAPE_TOOLS } from './ShapeTools';
import { smartFillTool } from './SmartFillTool';
import { stampTool } from './StampTool';
import { stencilTool } from './StencilTool';
import { underlayTool } from './UnderlayTool';

/** Every tool, in the order of its group's buttons. A group without tools has no button. */
export const CANVAS_TOOLS: readonly CanvasTool[] = [
  penTool,
  eraserTool,
  lassoTool,
  scalePenTool,
  scaleRulerTool,
  roomTool,
  superRulerTool,
  triangleTool,
  protractorTool,
  perspectiveTool,
  stencilTool,
  noteTool,
  ...SHAPE_TOOLS,
  stampTool,
  outlineFillTool,
  smartFillTool,
  // No button: the underlay's row in the Layers panel starts it.
  underlayTool,
];

/** The tools that share a tool bar button. */
export function getGroupTools(group: CanvasTool['group']): CanvasTool[] {
  return CANVAS_TOOLS.filter((tool) => group !== null && tool.group === group);
}

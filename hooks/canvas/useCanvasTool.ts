import { useEffect } from 'react';

import type { Tool } from '@/core/tools/Tool';

import { useCanvasSession } from './CanvasSession';

/**
 * Gives `tool` the drawing gestures while the calling component is mounted. With no tool mounted,
 * the canvas draws freehand with the selected pen. `tool` must keep its identity between renders.
 */
export function useCanvasTool(tool: Tool): void {
  const session = useCanvasSession();
  useEffect(() => session.mountTool(tool), [session, tool]);
}

import type { Tool } from './Tool';

/** Draws nothing, and calls `onTap` at the end of each gesture. */
export function createTapTool(onTap: () => void): Tool {
  const ignoreEvent = (): void => undefined;
  return {
    editsActiveLayer: false,
    pointerDown: ignoreEvent,
    pointerMove: ignoreEvent,
    pointerUp: onTap,
    cancel: ignoreEvent,
    getPreview: () => ({}),
  };
}

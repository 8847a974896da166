import { createContours } from '@/core/fills/contours';
import { createFill } from '@/core/fills/fillCommands';

import { createToolDriver } from './createToolDriver';

/** The corners of a rectangle, clockwise. Reverse them for a hole. */
export function createRectangle(x, y, width, height) {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function createTestFill(rings, properties = {}) {
  return {
    ...createFill(createContours(rings), null, createToolDriver(null).context),
    ...properties,
  };
}

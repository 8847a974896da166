import { createSheet } from '@/core/document/createSheet';
import { SheetEditor } from '@/core/document/SheetEditor';
import { createPenStyle, PENS } from '@/core/pens/pens';
import type { Tool } from '@/core/tools/Tool';

export const TEST_PEN_STYLE = createPenStyle('technical', PENS.technical.defaults, '#000000');

export function createTestSheet(properties = {}) {
  return createSheet({ name: 'Sheet 1', scaleRatio: 100, units: 'm', ...properties });
}

/** Drives `tool` in sheet coordinates, on the top layer of `sheet`. */
export function createToolDriver(tool: Tool, sheet = createTestSheet(), zoom = 1) {
  const editor = new SheetEditor(sheet);
  const context = {
    editor,
    activeLayerId: sheet.layers.at(-1).id,
    zoom,
    penStyle: TEST_PEN_STYLE,
    snapping: { isGridVisible: false, onSnap: jest.fn() },
  };
  const driver = {
    editor,
    context,
    pointerDown: (x, y) => tool.pointerDown({ x, y }, context),
    pointerMove: (x, y) => tool.pointerMove({ x, y }, context),
    pointerUp: (x, y) => tool.pointerUp({ x, y }, context),
    cancel() {
      tool.cancel(context);
      editor.cancelDraft();
    },
    /** One point is a tap. */
    drag(...points: [number, number][]) {
      driver.pointerDown(...points[0]);
      points.slice(1).forEach((point) => driver.pointerMove(...point));
      driver.pointerUp(...points.at(-1));
    },
    getPreview: () => tool.getPreview(context),
    getElements: (layerIndex = -1) => editor.sheet.layers.at(layerIndex).elements.flat(),
  };
  return driver;
}

import { createElementEdit } from '@/core/document/operations';
import { SheetEditor } from '@/core/document/SheetEditor';
import { createStroke } from '@/core/elements/stroke';
import { SelectionEditor } from '@/core/selection/SelectionEditor';
import { findSymbols } from '@/core/stencils/catalog';
import { createPlacement } from '@/core/stencils/createPlacement';
import { getSymbolStencil } from '@/core/stencils/symbolStencil';
import type { Tool } from '@/core/tools/Tool';

import { createTestSheet, createToolDriver, TEST_PEN_STYLE } from './createToolDriver';

export const getStencil = (name: string) => getSymbolStencil(findSymbols(name)[0]);

export function createTestPlacement(stencil, x = 0, y = 0) {
  return createPlacement(stencil, { center: { x, y }, color: '#000000', scaleRatio: 100 });
}

export function createLineStroke(fromX, fromY, toX, toY, order = 0) {
  return createStroke(TEST_PEN_STYLE, [fromX, fromY, 0.5, 0, toX, toY, 0.5, 16], order);
}

export const getStrokeEnds = (stroke) => [0, 1, 4, 5].map((index) => stroke.points[index]);

/** Drives the tool that `createTool` returns, on a 1:100 sheet that starts with `elements`. */
export function createSelectionDriver(createTool, elements = [], options = {}) {
  const setup = new SheetEditor(createTestSheet());
  setup.apply([createElementEdit(setup.sheet.layers[0].id, [], elements)]);
  // The tool needs the driver's editor, so it gets its methods afterwards.
  const tool = {} as Tool;
  const driver = createToolDriver(tool, setup.sheet);
  const selectionEditor = new SelectionEditor(driver.editor);
  selectionEditor.connect();
  const callbacks = { onSnap: jest.fn(), onMiss: jest.fn(), canPlace: () => true };
  Object.assign(tool, createTool({ selectionEditor, ...callbacks, ...options }));
  return {
    ...driver,
    ...callbacks,
    selectionEditor,
    getSelected: () => selectionEditor.getSelection()?.elements ?? [],
  };
}

import { createStroke } from '@/core/elements/stroke';
import { createTestSheet, TEST_PEN_STYLE } from '@/testing/createToolDriver';

import { createElementEdit } from './operations';
import { getContentBounds } from './sheetBounds';
import { SheetEditor } from './SheetEditor';

const EVERYWHERE = { minX: -1e6, minY: -1e6, maxX: 1e6, maxY: 1e6 };

function createEditor() {
  const editor = new SheetEditor(createTestSheet());
  const layerId = editor.sheet.layers[0].id;
  const createAddition = (order) =>
    createElementEdit(layerId, [], [createStroke(TEST_PEN_STYLE, [order, 0, 0.5, 0], order)]);
  const findOrders = () => editor.findElements(layerId, EVERYWHERE).map(({ order }) => order);
  return { editor, createAddition, findOrders };
}

it('undoes at most 200 steps', () => {
  const { editor, createAddition, findOrders } = createEditor();
  for (let order = 0; order < 203; order++) editor.apply([createAddition(order)]);
  while (editor.canUndo) editor.undo();
  expect(findOrders()).toEqual([0, 1, 2]);
});

it('redoes an undone step', () => {
  const { editor, createAddition } = createEditor();
  editor.apply([createAddition(0)]);
  const expected = editor.sheet;
  editor.undo();
  editor.redo();
  expect(editor.sheet).toEqual(expected);
});

it('discards the redo steps on a new edit', () => {
  const { editor, createAddition } = createEditor();
  editor.apply([createAddition(0)]);
  editor.undo();
  editor.apply([createAddition(1)]);
  expect(editor.canRedo).toBe(false);
});

it('commits several drafts as one undo step', () => {
  const { editor, createAddition, findOrders } = createEditor();
  editor.applyDraft([createAddition(0)]);
  editor.applyDraft([createAddition(1)]);
  editor.commitDraft();
  editor.undo();
  expect(findOrders()).toEqual([]);
});

it('reports no commit for a cancelled draft', () => {
  const { editor, createAddition } = createEditor();
  const listener = jest.fn();
  editor.subscribeToCommits(listener);
  editor.applyDraft([createAddition(0)]);
  editor.cancelDraft();
  expect(listener).not.toHaveBeenCalled();
});

it('keeps a built index in step with edits', () => {
  const { editor, createAddition, findOrders } = createEditor();
  findOrders();
  [2, 0, 1].forEach((order) => editor.apply([createAddition(order)]));
  editor.undo();
  expect(findOrders()).toEqual([0, 2]);
});

it('replaces only the last chunk when a stroke is added', () => {
  const { editor, createAddition } = createEditor();
  for (let order = 0; order < 1000; order++) editor.apply([createAddition(order)]);
  const before = editor.sheet.layers[0].elements;
  editor.apply([createAddition(1000)]);
  const actual = editor.sheet.layers[0].elements.filter((chunk) => !before.includes(chunk));
  expect(actual).toHaveLength(1);
});

it('cancels a step that is not accepted', () => {
  const sheet = createTestSheet();
  const editor = new SheetEditor(sheet, () => false);
  const stroke = createStroke(TEST_PEN_STYLE, [0, 0, 0.5, 0], 0);
  editor.apply([createElementEdit(sheet.layers[0].id, [], [stroke])]);
  expect([editor.sheet, editor.canUndo]).toEqual([sheet, false]);
});

it('reports the content bounds that are left after an undo', () => {
  const { editor, createAddition } = createEditor();
  editor.getContentBounds();
  [0, 10, 500].forEach((order) => editor.apply([createAddition(order)]));
  editor.undo();
  expect(editor.getContentBounds()).toEqual(getContentBounds(editor.sheet));
});

it('reports no content bounds for an empty sheet', () => {
  expect(createEditor().editor.getContentBounds()).toBeNull();
});

import { createLayer } from '@/core/document/createSheet';
import { createElementList } from '@/core/document/elementList';
import { createStroke } from '@/core/elements/stroke';
import { createImageUnderlay } from '@/testing/createLibraryFixture';
import { createTestSheet, createToolDriver, TEST_PEN_STYLE } from '@/testing/createToolDriver';

import { createEraserTool } from './eraserTool';

const style = { ...TEST_PEN_STYLE, widthMm: 0.4 };
const createVerticalLine = () => createStroke(style, [100, 0, 0.5, 0, 100, 100, 0.5, 100], 0);

function createDriver(mode, ...layerElements) {
  const layers = layerElements.map((elements) => ({
    ...createLayer('Layer'),
    elements: createElementList(elements),
  }));
  const sheet = createTestSheet({ layers, underlay: createImageUnderlay('asset') });
  return createToolDriver(createEraserTool({ mode, diameter: 20 }), sheet);
}

it('cuts a line that lies between two samples', () => {
  const driver = createDriver('partial', [createVerticalLine()]);
  driver.drag([0, 50], [200, 50]);
  const actual = driver.getElements().map(({ points }) => [points[1], points.at(-3)]);
  expect(actual.sort()).toEqual([
    [0, 38],
    [62, 100],
  ]);
});

it('removes the whole stroke in whole-stroke mode', () => {
  const driver = createDriver('whole', [createVerticalLine()]);
  driver.drag([0, 50], [200, 50]);
  expect(driver.getElements()).toEqual([]);
});

it('leaves the layers below unchanged', () => {
  const lowerLine = createVerticalLine();
  const driver = createDriver('partial', [lowerLine], [createVerticalLine()]);
  driver.drag([0, 50], [200, 50]);
  expect(driver.getElements(0)).toEqual([lowerLine]);
});

it('leaves the underlay unchanged', () => {
  const driver = createDriver('partial', [createVerticalLine()], [createVerticalLine()]);
  driver.drag([0, 50], [200, 50]);
  expect(driver.editor.sheet.underlay).toEqual(createImageUnderlay('asset'));
});

it('removes a dot', () => {
  const driver = createDriver('partial', [createStroke(style, [100, 50, 0.5, 0], 0)]);
  driver.drag([102, 50]);
  expect(driver.getElements()).toEqual([]);
});

it('undoes a drag of several cuts in one step', () => {
  const line = createVerticalLine();
  const driver = createDriver('partial', [line]);
  driver.drag([0, 25], [200, 25], [200, 75], [0, 75]);
  driver.editor.undo();
  expect(driver.getElements()).toEqual([line]);
});

it('restores the ink when the gesture is cancelled', () => {
  const line = createVerticalLine();
  const driver = createDriver('partial', [line]);
  driver.pointerDown(100, 50);
  driver.cancel();
  expect(driver.getElements()).toEqual([line]);
});

it('adds no undo step when it touches nothing', () => {
  const driver = createDriver('partial', [createVerticalLine()]);
  driver.drag([0, 50], [50, 50]);
  expect(driver.editor.canUndo).toBe(false);
});

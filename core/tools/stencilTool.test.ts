import { createSelectionDriver, getStencil } from '@/testing/createSelectionDriver';

import { createStencilTool } from './stencilTool';

// At 1:100 the sofa is 220 × 90 px.
const createDriver = (options = {}) =>
  createSelectionDriver(createStencilTool, [], {
    stencil: getStencil('Sofa, 3 seats'),
    ...options,
  });

it('places and selects a stencil at its real size with a tap', () => {
  const driver = createDriver();
  driver.drag([300, 200]);
  const expected = { center: { x: 300, y: 200 }, width: 220, height: 90, angleRadians: 0 };
  expect(driver.selectionEditor.getSelection().frame).toEqual(expected);
});

it('drops a dragged stencil where the finger lifts', () => {
  const driver = createDriver();
  driver.drag([300, 200], [350, 260], [420, 310]);
  expect(driver.getElements()).toMatchObject([{ x: 420, y: 310 }]);
});

it('rotates the new stencil with its handle', () => {
  const driver = createDriver();
  driver.drag([300, 200]);
  driver.drag([300, 117], [400, 104]);
  expect(driver.getElements()).toMatchObject([{ angleRadians: expect.closeTo(Math.PI / 4, 9) }]);
});

it('moves the stencil from a corner, and does not resize it', () => {
  const driver = createDriver();
  driver.drag([300, 200]);
  driver.drag([410, 245], [450, 285]);
  expect(driver.getElements()).toMatchObject([{ x: 340, y: 240, scale: 1 }]);
});

it('deselects with the first tap beside the stencil, and places with the second', () => {
  const driver = createDriver();
  driver.drag([300, 200]);
  driver.drag([800, 600]);
  expect(driver.getElements()).toHaveLength(1);
  driver.drag([800, 600]);
  expect(driver.getElements()).toHaveLength(2);
});

it('places nothing when the placement is refused', () => {
  const driver = createDriver({ canPlace: () => false });
  driver.drag([300, 200]);
  expect(driver.getElements()).toEqual([]);
});

it('places nothing when a second finger cancels', () => {
  const driver = createDriver();
  driver.pointerDown(300, 200);
  driver.cancel();
  expect(driver.getElements()).toEqual([]);
});

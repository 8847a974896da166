import { getElementPrimitives } from '@/core/elements/elements';
import { getPrimitivesBounds } from '@/core/elements/primitiveBounds';
import { createSelectionDriver, getStencil } from '@/testing/createSelectionDriver';
import { createTestRoom } from '@/testing/draftingFixtures';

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

describe('a door near a measured room', () => {
  // The room is 4 × 3 m inside, from (0, 0) to (400, 300), with walls of 300 mm.
  const room = createTestRoom(
    [
      [400, 0],
      [0, 300],
      [-400, 0],
      [0, -300],
    ],
    { wallThicknessPx: 30 },
  );
  const createDoorDriver = () =>
    createSelectionDriver(createStencilTool, [room], { stencil: getStencil('Single door') });

  function getMaskBounds(driver) {
    const [mask] = getElementPrimitives(driver.getSelected()[0], driver.editor.sheet);
    return Object.values(getPrimitivesBounds([mask])).map((value) => Number(value.toFixed(3)));
  }

  it('opens the whole thickness of the wall', () => {
    const driver = createDoorDriver();
    driver.drag([405, 150]);
    expect(getMaskBounds(driver)).toEqual([397.5, 105, 432.5, 195]);
  });

  it.each([
    ['into the room', 380, 364],
    ['outward', 450, 466],
  ])('swings %s when it is held on that side', (_name, x, expectedX) => {
    const driver = createDoorDriver();
    driver.drag([x, 150]);
    expect(driver.getSelected()).toMatchObject([{ x: expect.closeTo(expectedX, 6), y: 150 }]);
  });

  it('turns when it is dragged to another wall', () => {
    const driver = createDoorDriver();
    driver.drag([405, 150]);
    driver.drag([364, 150], [200, 280]);
    expect(getMaskBounds(driver)).toEqual([155, 297.5, 245, 332.5]);
  });

  it('stays where it is dropped while snapping is off', () => {
    const driver = createDoorDriver();
    driver.context.snapping = undefined;
    driver.drag([405, 150]);
    expect(driver.getSelected()).toMatchObject([{ x: 405, y: 150, angleRadians: 0 }]);
  });
});

import { createCanvasDriver } from '@/testing/createCanvasDriver';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['performance'] }));
afterEach(() => jest.useRealTimers());

/** The first and last point of the only stroke. */
function getStrokeEnds(driver) {
  expect(driver.getStrokes()).toHaveLength(1);
  const points = driver.getLastPoints();
  return [...points[0], ...points.at(-1)];
}

describe('with one gesture', () => {
  const STYLUS = { isStylus: true };

  it('draws one stroke of 40 px in a still view while a touch moves beside the stylus', async () => {
    const driver = createCanvasDriver();
    const expectedViewport = driver.session.viewport.get();
    // Android reports the type of the first pointer for all of them.
    const palm = { id: 1, isStylus: true };
    await driver.pointerDown(10, 10, STYLUS);
    await driver.pointerDown(300, 400, palm);
    await driver.pointerMove(320, 420, palm);
    await driver.pointerMove(50, 10, STYLUS);
    await driver.pointerUp(50, 10, STYLUS);
    await driver.pointerUp(320, 420, palm);
    expect(getStrokeEnds(driver)).toEqual([10, 10, 50, 10]);
    expect(driver.session.viewport.get()).toEqual(expectedViewport);
  });

  it('draws with a stylus for which Android has cancelled a palm', async () => {
    const driver = createCanvasDriver();
    await driver.pointerDown(300, 400);
    await driver.pointerCancel(300, 400);
    await driver.pointerDown(10, 10, STYLUS);
    await driver.pointerMove(50, 10, STYLUS);
    await driver.pointerUp(50, 10, STYLUS);
    expect(getStrokeEnds(driver)).toEqual([10, 10, 50, 10]);
  });
});

// Both gestures number their touches from 0, and each reports the other's pointer type.
describe('with a gesture for each pointer kind', () => {
  const STYLUS = { pointerKind: 'stylus', isStylus: false };
  const PALM = { pointerKind: 'finger', isStylus: true };

  it('draws with a stylus that lands after a palm', async () => {
    const driver = createCanvasDriver();
    await driver.pointerDown(300, 400, PALM);
    await driver.pointerDown(10, 10, STYLUS);
    await driver.pointerMove(320, 420, PALM);
    await driver.pointerMove(50, 10, STYLUS);
    await driver.pointerUp(50, 10, STYLUS);
    await driver.pointerUp(320, 420, PALM);
    expect(getStrokeEnds(driver)).toEqual([10, 10, 50, 10]);
  });

  it.each(['pointerUp', 'pointerCancel'])("continues the stroke after a palm's %s", async (end) => {
    const driver = createCanvasDriver();
    await driver.pointerDown(10, 10, STYLUS);
    await driver.pointerDown(300, 400, PALM);
    await driver[end](300, 400, PALM);
    await driver.pointerMove(50, 10, STYLUS);
    await driver.pointerUp(50, 10, STYLUS);
    expect(getStrokeEnds(driver)).toEqual([10, 10, 50, 10]);
  });
});

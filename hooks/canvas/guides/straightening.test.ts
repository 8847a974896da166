import { createCanvasDriver } from '@/testing/createCanvasDriver';
import { createTestSheet } from '@/testing/createToolDriver';

jest.useFakeTimers();

// prettier-ignore
const WOBBLY_LINE = [[100, 100], [200, 112], [300, 92], [400, 108], [500, 104]];

async function drawAndHold(driver, [first, ...rest], holdMs = 700) {
  await driver.pointerDown(...first);
  for (const point of rest) await driver.pointerMove(...point);
  await jest.advanceTimersByTimeAsync(holdMs);
}

it('straightens a held stroke to a level line of even pressure', async () => {
  const driver = createCanvasDriver();
  await drawAndHold(driver, WOBBLY_LINE);
  await driver.pointerUp(500, 104);
  expect([...driver.getStrokes()[0].points]).toEqual([
    100,
    100,
    0.5,
    0,
    500,
    100,
    0.5,
    expect.any(Number),
  ]);
});

it('lets the end of a straightened stroke follow the pointer, and reads out its length', async () => {
  const driver = createCanvasDriver();
  await drawAndHold(driver, WOBBLY_LINE);
  await driver.pointerMove(103, 400);
  await driver.pointerUp(103, 400);
  expect(driver.getReadout()).toBe('3.00 m · 90°');
});

it('reads out no length on a sheet that is not to scale', async () => {
  const driver = createCanvasDriver({ sheet: createTestSheet({ scaleRatio: null }) });
  await drawAndHold(driver, WOBBLY_LINE);
  await driver.pointerUp(500, 104);
  expect(driver.getReadout()).toBe('0°');
});

it('leaves a stroke freehand after a short pause', async () => {
  const driver = createCanvasDriver();
  await drawAndHold(driver, WOBBLY_LINE, 300);
  await driver.pointerUp(500, 104);
  await jest.advanceTimersByTimeAsync(1000);
  expect(driver.getLastPoints().length).toBeGreaterThan(2);
});

it('leaves a held outline freehand', async () => {
  const driver = createCanvasDriver();
  await drawAndHold(driver, [
    [100, 100],
    [300, 100],
    [300, 300],
  ]);
  await driver.pointerUp(300, 300);
  expect(driver.getLastPoints()).toContainEqual([300, 100]);
});

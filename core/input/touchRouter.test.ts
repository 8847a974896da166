import {
  createTouchRouter,
  routeTouchCancel,
  routeTouchDown,
  routeTouchMove,
  routeTouchUp,
} from './touchRouter';

function createDriver(canFingerDraw = true) {
  const router = createTouchRouter();
  const commands = [];
  return {
    commands,
    getTypes: () => commands.map((command) => command.type),
    pointerDown: (id, x, y, isStylus = false) =>
      commands.push(
        ...routeTouchDown(router, { id, x, y }, { isStylus, canFingerDraw, timeMs: 0 }),
      ),
    pointerMove: (id, x, y) => commands.push(...routeTouchMove(router, [{ id, x, y }])),
    pointerUp: (id, x, y, timeMs = 100) =>
      commands.push(...routeTouchUp(router, { id, x, y }, timeMs)),
    pointerCancel: (id) => commands.push(...routeTouchCancel(router, [{ id, x: 0, y: 0 }])),
  };
}

function tapWithFingers(driver, fingerCount, durationMs = 100) {
  for (let id = 0; id < fingerCount; id++) driver.pointerDown(id, id * 50, 0);
  for (let id = 0; id < fingerCount; id++) driver.pointerUp(id, id * 50, 0, durationMs);
}

it('ignores a touch while the stylus draws', () => {
  const driver = createDriver();
  driver.pointerDown(0, 10, 10, true);
  driver.pointerDown(1, 300, 400);
  driver.pointerMove(1, 320, 420);
  driver.pointerMove(0, 50, 10);
  driver.pointerUp(0, 50, 10);
  driver.pointerMove(1, 340, 440);
  driver.pointerUp(1, 340, 440);
  expect(driver.commands).toMatchObject([
    { type: 'drawStart', point: { x: 10, y: 10 } },
    { type: 'drawMove', point: { x: 50, y: 10 } },
    { type: 'drawEnd', point: { x: 50, y: 10 } },
  ]);
});

it('discards the mark of a palm that lands before the stylus', () => {
  const driver = createDriver();
  driver.pointerDown(0, 300, 400);
  driver.pointerDown(1, 10, 10, true);
  driver.pointerMove(0, 310, 400);
  expect(driver.getTypes()).toEqual(['drawStart', 'drawCancel', 'drawStart']);
});

it("keeps the stylus's stroke when the system cancels a palm", () => {
  const driver = createDriver();
  driver.pointerDown(0, 10, 10, true);
  driver.pointerDown(1, 300, 400);
  driver.pointerCancel(1);
  driver.pointerUp(0, 50, 10);
  expect(driver.getTypes()).toEqual(['drawStart', 'drawEnd']);
});

it("cancels a finger's stroke and navigates when a second finger lands", () => {
  const driver = createDriver();
  driver.pointerDown(0, 10, 10);
  driver.pointerDown(1, 100, 10);
  driver.pointerMove(1, 150, 10);
  driver.pointerUp(1, 150, 10);
  driver.pointerUp(0, 10, 10);
  expect(driver.getTypes()).toEqual(['drawStart', 'drawCancel', 'navigate']);
});

it('pans with one finger when fingers do not draw', () => {
  const driver = createDriver(false);
  driver.pointerDown(0, 10, 10);
  driver.pointerMove(0, 60, 10);
  expect(driver.commands).toMatchObject([{ type: 'navigate', from: [{ x: 10 }], to: [{ x: 60 }] }]);
});

it.each([
  [2, 'undo'],
  [3, 'redo'],
])('turns a tap of %i fingers into %s', (fingerCount, expected) => {
  const driver = createDriver(false);
  tapWithFingers(driver, fingerCount);
  expect(driver.getTypes()).toEqual([expected]);
});

it('does not undo when two fingers rest', () => {
  const driver = createDriver(false);
  tapWithFingers(driver, 2, 1000);
  expect(driver.commands).toEqual([]);
});

it('starts again when the end of a touch was lost', () => {
  const driver = createDriver();
  driver.pointerDown(0, 10, 10, true);
  driver.pointerDown(0, 20, 20, true);
  expect(driver.getTypes()).toEqual(['drawStart', 'drawCancel', 'drawStart']);
});

import { revealPoints } from './revealPoints';

const VIEWPORT = { x: 0, y: 0, scale: 1, angleRadians: 0 };
const AREAS = {
  screen: { minX: 0, minY: 0, maxX: 400, maxY: 800 },
  uncovered: { minX: 0, minY: 0, maxX: 400, maxY: 400 },
  target: { minX: 0, minY: 100, maxX: 400, maxY: 350 },
};

const revealRange = (startY, endY) =>
  revealPoints(
    VIEWPORT,
    [startY, endY].map((y) => ({ x: 200, y })),
    AREAS,
  );

it('leaves uncovered points where they are', () => {
  expect(revealRange(20, 390)).toBeNull();
});

it('pans covered points to the nearest edge of the target', () => {
  expect(revealRange(450, 500)).toEqual({ ...VIEWPORT, y: -150 });
});

it('zooms out when the points do not fit the target', () => {
  expect(revealRange(200, 700).scale).toBe(0.5);
});

it('ignores a point that is off the screen', () => {
  expect(revealRange(200, 5000)).toBeNull();
});

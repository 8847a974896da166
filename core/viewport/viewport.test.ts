import {
  DEFAULT_VIEWPORT,
  fitViewport,
  followFingers,
  getScreenPoint,
  getSheetPoint,
} from './viewport';

const from = [
  { x: 100, y: 300 },
  { x: 200, y: 300 },
];
const twisted = [
  { x: 50, y: 280 },
  { x: 250, y: 320 },
];

it('keeps the angle at 0° during a twisted pinch while rotation is locked', () => {
  expect(followFingers(DEFAULT_VIEWPORT, from, twisted, true).angleRadians).toBe(0);
});

it('holds the current angle while rotation is locked', () => {
  const turned = { ...DEFAULT_VIEWPORT, angleRadians: 0.5 };
  expect(followFingers(turned, from, twisted, true).angleRadians).toBe(0.5);
});

it('keeps the sheet under a finger while rotation is unlocked', () => {
  const viewport = followFingers(DEFAULT_VIEWPORT, from, twisted, false);
  const actual = getScreenPoint(viewport, getSheetPoint(DEFAULT_VIEWPORT, from[1]));
  expect(actual).toEqual({ x: expect.closeTo(250), y: expect.closeTo(320) });
});

it('only pans when both fingers are on one point', () => {
  const actual = followFingers(DEFAULT_VIEWPORT, [from[0], from[0]], twisted, false);
  expect(actual).toEqual({ ...DEFAULT_VIEWPORT, x: -50, y: -20 });
});

it('centers the fitted bounds in the area', () => {
  const bounds = { minX: -1000, minY: 0, maxX: 1000, maxY: 1000 };
  const viewport = fitViewport(bounds, { minX: 0, minY: 100, maxX: 400, maxY: 700 }, 0);
  expect(viewport).toEqual({ x: 200, y: 300, scale: 0.2, angleRadians: 0 });
});

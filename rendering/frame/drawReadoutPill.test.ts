import { drawReadoutPill } from './drawReadoutPill';

const AREA = { minX: 0, minY: 0, maxX: 360, maxY: 640 };
const ANCHOR = { x: 100, y: 200 };
const canvas = { drawRRect: () => {} };

it('stays above its anchor when the magnifier is elsewhere', () => {
  const magnifier = { minX: 200, minY: 100, maxX: 296, maxY: 196 };
  expect(drawReadoutPill(canvas, 80, ANCHOR, AREA, magnifier)).toEqual({ x: 100, y: 164 });
});

it('moves below a magnifier that would cover it', () => {
  const magnifier = { minX: 30, minY: 100, maxX: 126, maxY: 196 };
  expect(drawReadoutPill(canvas, 80, ANCHOR, AREA, magnifier)).toEqual({ x: 100, y: 215 });
});

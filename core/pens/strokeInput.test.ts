import { TEST_PEN_STYLE } from '@/testing/createToolDriver';

import { appendSample, getStrokeValues, startStrokeInput } from './strokeInput';

function drawSamples(positions, { intervalMs = 16, force = null } = {}) {
  const [first, ...rest] = positions.map(([x, y], index) => ({
    x,
    y,
    force,
    timeMs: index * intervalMs,
  }));
  const input = startStrokeInput(TEST_PEN_STYLE, 1, first);
  rest.forEach((sample) => appendSample(input, sample));
  const values = getStrokeValues(input);
  return Array.from({ length: values.length / 4 }, (_, index) => {
    const [x, y, pressure] = values.slice(index * 4);
    return { x, y, pressure };
  });
}

const line = Array.from({ length: 20 }, (_, index) => [index * 10, 0]);

it('starts and ends exactly at the pointer', () => {
  const points = drawSamples([
    [10, 10],
    [30, 25],
    [50, 10],
  ]);
  expect([points[0], points.at(-1)]).toMatchObject([
    { x: 10, y: 10 },
    { x: 50, y: 10 },
  ]);
});

it('makes one point of a tap', () => {
  expect(
    drawSamples([
      [5, 5],
      [5, 5],
    ]),
  ).toHaveLength(1);
});

it('adds curve points between sparse samples', () => {
  const arc = [0, 0.5, 1, 1.5].map((angle) => [100 * Math.cos(angle), 100 * Math.sin(angle)]);
  expect(drawSamples(arc).length).toBeGreaterThan(12);
});

it('keeps a right-angled corner sharp', () => {
  const points = drawSamples([
    [0, 0],
    [50, 0],
    [100, 0],
    [100, 50],
    [100, 100],
  ]);
  expect(points).toContainEqual(expect.objectContaining({ x: 100, y: 0 }));
});

it('gives a fast finger less pressure than a slow one', () => {
  const [fast, slow] = [6, 100].map((intervalMs) => drawSamples(line, { intervalMs }).at(-1));
  expect(fast.pressure).toBeLessThan(slow.pressure / 2);
});

it("takes a stylus's pressure from its force, whatever its speed", () => {
  expect(drawSamples(line, { intervalMs: 4, force: 1 }).at(-1).pressure).toBe(1);
});

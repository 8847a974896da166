import { getContourPoints, isInsideContours, offsetContours } from '@/core/fills/contours';
import { createRectangle, createTestFill } from '@/testing/createTestFill';

import { getHatchLines } from './getHatchLines';
import { HATCH_KINDS } from './patterns';

const SCALE = { scaleRatio: 50, units: 'm' };
const { contours } = createTestFill([
  createRectangle(5, 5, 800, 600),
  createRectangle(205, 205, 200, 200).reverse(),
]);

function getRowSpacing(scale) {
  const rows = getHatchLines('tile', 0, contours, scale).filter((line) => line[1] === line[3]);
  return rows[1][1] - rows[0][1];
}

it('draws tiles of 300 mm on a metric sheet', () => {
  expect(getRowSpacing(SCALE)).toBeCloseTo(60);
});

it('draws tiles of one foot on an imperial sheet', () => {
  expect(getRowSpacing({ scaleRatio: 48, units: 'ft' })).toBeCloseTo(63.5);
});

describe.each(HATCH_KINDS)('%s', (hatch) => {
  it('stays inside the outline and out of the hole', () => {
    const allowed = offsetContours(contours, 0.01);
    const points = getHatchLines(hatch, 0.3, contours, SCALE).flatMap(getContourPoints);
    expect(points.length).toBeGreaterThan(20);
    expect(points.filter((point) => !isInsideContours(allowed, point))).toEqual([]);
  });

  it('is deterministic', () => {
    expect(getHatchLines(hatch, 0, contours, SCALE)).toEqual(
      getHatchLines(hatch, 0, contours, SCALE),
    );
  });

  it('has a bounded line count on 100 m of paper at 1:2500', () => {
    const huge = createTestFill([createRectangle(0, 0, 1e6, 1e6)]).contours;
    expect(getHatchLines(hatch, 0, huge, { scaleRatio: 2500, units: 'm' }).length).toBeLessThan(
      45_000,
    );
  });
});

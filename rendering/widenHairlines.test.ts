import { widenHairlines } from './widenHairlines';

const PIXEL_SCALE = 0.1;

function getWidthOfRows(rowCount, spacingPx) {
  const polylines = Array.from({ length: rowCount }, (_, index) => {
    const y = index * spacingPx;
    return [0, y, 1000, y];
  });
  return widenHairlines([{ type: 'line', polylines, widthPx: 1 }], PIXEL_SCALE)[0].widthPx;
}

it('widens lines that are far apart to 1.5 image pixels', () => {
  expect(getWidthOfRows(5, 200) * PIXEL_SCALE).toBeCloseTo(1.5);
});

it('leaves most of the paper between the lines of a dense hatch', () => {
  const spacingPx = 10;
  expect(getWidthOfRows(100, spacingPx)).toBeLessThan(spacingPx / 2);
});

it('never makes a line thinner', () => {
  expect(getWidthOfRows(1000, 1)).toBe(1);
});

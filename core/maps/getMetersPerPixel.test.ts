import { getMetersPerPixel } from './getMetersPerPixel';

it('gives 0.29858 m at latitude 60° and zoom 18', () => {
  expect(getMetersPerPixel(60, 18)).toBeCloseTo(0.29858, 5);
});

it('makes 100 × 100 px there 891.5 m²', () => {
  expect((100 * getMetersPerPixel(60, 18)) ** 2).toBeCloseTo(891.5, 1);
});

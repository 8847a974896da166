import { formatAreaSize } from './formatAreaSize';

it.each([
  [240.4, 170, 'm', '240 × 170 m'],
  [2400, 1700, 'm', '2.4 × 1.7 km'],
  [30.48, 60.96, 'ft', '100 × 200 ft'],
  [3218.7, 1609.4, 'ft', '2.0 × 1.0 mi'],
])('formats %d × %d m for units %s', (width, height, units, expected) => {
  expect(formatAreaSize({ width, height }, units)).toBe(expected);
});

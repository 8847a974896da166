import { formatScale } from './formatScale';

it.each([
  [50, 'm', '1:50 m'],
  [49.99999999, 'mm', '1:50 mm'],
  [37.4812, 'm', '1:37.48 m'],
  [0.5, 'mm', '2:1 mm'],
  [48, 'ft', `1/4" = 1'-0"`],
  [8, 'in', `1½" = 1'-0"`],
  [240, 'ft', `1" = 20'`],
  [50, 'ft', '1:50 ft'],
  [48, 'm', '1:48 m'],
  [null, 'm', 'Not to scale'],
] as const)('formats ratio %s in %s as %s', (scaleRatio, units, expected) => {
  expect(formatScale({ scaleRatio, units })).toBe(expected);
});

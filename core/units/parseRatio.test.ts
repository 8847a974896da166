import { UserFacingError } from '@/utils/UserFacingError';

import { parseRatio } from './parseRatio';

it.each([
  ['75', 75],
  ['1 : 75', 75],
  ['1/75', 75],
  ['1:33,3', 33.3],
  ['2:1', 0.5],
  [`1/4" = 1'-0"`, 48],
])('reads %j as %s', (text, expected) => {
  expect(parseRatio(text)).toBeCloseTo(expected, 9);
});

it.each(['', '1:0', '1:-5', '1:', 'large', '1:1,250', '5000:1'])('refuses %j', (text) => {
  expect(() => parseRatio(text)).toThrow(UserFacingError);
});

import { UserFacingError } from '@/utils/UserFacingError';

import { parseRatio } from './parseRatio';

it.each([
  ['75', 75],
  ['1 : 75', 75],
  ['1/75', 75],
  ['1:33,3', 33.3],
  ['2:1', 0.5],
  ['1:50 m', 50],
  ['1:48 FT', 48],
  ['1 cm : 2 m', 200],
  [`1/4" = 1'-0"`, 48],
])('reads %j as %s', (text, expected) => {
  expect(parseRatio(text)).toBeCloseTo(expected, 9);
});

it.each(['', '1:0', '1:-5', '1:', 'large', '1:1,250', '5000:1'])('refuses %j', (text) => {
  expect(() => parseRatio(text)).toThrow(UserFacingError);
});

it.each(['1/4"', '1" = 20', "1/8 = 1'", '50 m'])('refuses %j, which has one unit', (text) => {
  expect(() => parseRatio(text)).toThrow('Give both sides a unit');
});

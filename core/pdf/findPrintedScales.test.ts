import { findPrintedScales } from './findPrintedScales';

const findRatios = (text) => findPrintedScales(text).map(({ ratio }) => ratio);

it.each([
  ['SCALE 1:50', 50],
  ['Schaal 1 : 100 @ A1', 100],
  ['M1:2,5', 2.5],
  ['1:1,250', 1250],
  ['1:10 000', 10000],
  ['1:50 200 wide', 50],
  [`SCALE: 1/4" = 1'-0"`, 48],
  ['3/32”=1’-0”', 128],
  [`1 1/2" = 1'-0"`, 8],
  [`1-1/2" = 1' - 0"`, 8],
  ['¼″ = 1′', 48],
  [`1" = 20'`, 240],
  ['1 in = 40 ft', 480],
])('reads %s', (text, expected) => {
  expect(findRatios(text)).toEqual([expected]);
});

it.each([
  '11:50',
  '01:30',
  '1:45 PM',
  '1:23:45',
  'mix 1:2:4',
  'RAMP 1:12',
  'Fall to drain 1:80',
  '1:60 min. fall',
  '1:0',
])('finds no scale in %s', (text) => {
  expect(findRatios(text)).toEqual([]);
});

it('lists each of several scales once, the most frequent first', () => {
  expect(findRatios('1:50, 1:5\nDetail 1:5')).toEqual([5, 50]);
});

it('reads scales that only a comma separates', () => {
  expect(findRatios('1:100,1:50,1:5')).toEqual([100, 50, 5]);
});

it('tells a scale in inches from a plain ratio', () => {
  expect(findPrintedScales(`1/8" = 1'-0"`)).toEqual([{ ratio: 96, isImperial: true }]);
});

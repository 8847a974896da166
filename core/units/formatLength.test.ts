import { formatLength, formatSheetLength } from './formatLength';

it.each([
  [10, 'm', '10.00 m'],
  [1.005, 'm', '1.01 m'],
  [12.5, 'cm', '12.5 cm'],
  [3450, 'mm', '3450 mm'],
  [12 + 6.5 / 12, 'ft', `12'-6 1/2"`],
  [36.25, 'in', `3'-0 1/4"`],
  [6.5, 'in', '6 1/2"'],
  [3 / 16, 'in', '3/16"'],
  [0, 'ft', '0"'],
] as const)('formats %s %s as %s', (value, units, expected) => {
  expect(formatLength(value, units)).toBe(expected);
});

it('carries 16/16 inch into the next foot', () => {
  expect(formatLength(914 / 304.8, 'ft')).toBe(`3'-0"`);
});

it('labels 1000 px at 1:100 as 10.00 m', () => {
  expect(formatSheetLength(1000, 100, 'm')).toBe('10.00 m');
});

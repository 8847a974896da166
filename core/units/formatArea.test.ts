import { formatArea } from './formatArea';

it.each([
  ['m', '31.78 m²'],
  ['mm', '31.78 m²'],
  ['ft', '342.08 ft²'],
  ['in', '342.08 ft²'],
] as const)('formats an area on a sheet in %s as %s', (units, expected) => {
  expect(formatArea(317_800, 100, units)).toBe(expected);
});

it('rounds the 12.075 m² of 3.45 × 3.50 m up', () => {
  expect(formatArea(345 * 350, 100, 'm')).toBe('12.08 m²');
});

import { formatArea } from './formatArea';

it.each([
  ['m', '31.78 m²'],
  ['mm', '31.78 m²'],
  ['ft', '342.08 ft²'],
  ['in', '342.08 ft²'],
] as const)('formats an area on a sheet in %s as %s', (units, expected) => {
  expect(formatArea(317_800, 100, units)).toBe(expected);
});

import { getNameFromFile, getNumberedName } from './defaultNames';

it('skips a number that is in use', () => {
  expect(getNumberedName('Sheet', [{ name: 'Sheet 2' }])).toBe('Sheet 3');
});

it.each([
  ['Ground floor.JPEG', 'Ground floor'],
  ['Plan rev 1.2', 'Plan rev 1.2'],
  ['Tender', 'Tender'],
  ['Café 1/2 🌿.PDF', 'Café 1/2 🌿'],
  [`${'🌿'.repeat(39)}a🌿.png`, `${'🌿'.repeat(39)}a`],
  ['.png', 'Untitled'],
  [`${'a'.repeat(100)}.png`, 'a'.repeat(80)],
])('derives a sheet name from the file %s', (fileName, expected) => {
  expect(getNameFromFile(fileName)).toBe(expected);
});

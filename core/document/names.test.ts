import { getCopyName, getNameError, parseName, truncateName } from './names';

it('trims a name and replaces pasted line breaks', () => {
  expect(parseName('project', '\u00a0 Lake\r\nhouse\t')).toBe('Lake house');
});

it.each([
  ['project', '  ', 'Enter a name for the project.'],
  ['project', ` ${'x'.repeat(80)} `, null],
  ['folder', 'x'.repeat(61), 'This name has 61 characters. The limit is 60.'],
] as const)('checks the %s name "%s"', (kind, text, expected) => {
  expect(getNameError(kind, text)).toBe(expected);
});

it.each(['🏠', '👩🏽‍🔧', '🇨🇭', '1️⃣', 'e\u0301'])('does not split %s when truncating', (grapheme) => {
  const prefix = 'x'.repeat(81 - grapheme.length);
  expect(truncateName('project', prefix + grapheme)).toBe(prefix);
});

it('fits a copy name within the limit', () => {
  expect(getCopyName('project', 'x'.repeat(80))).toBe(`${'x'.repeat(75)} copy`);
});

it('numbers further copies', () => {
  expect(getCopyName('sheet', 'Plan copy', ['Plan', 'Plan copy', 'Plan copy 2'])).toBe(
    'Plan copy 3',
  );
});

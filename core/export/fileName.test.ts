import { createFileName } from './fileName';

it.each([
  ['Café 🌿 厨房', 'Café 🌿 厨房.pdf'],
  ['../../etc/passwd', 'etc-passwd.pdf'],
  ['Plan 1:50 "final"?', 'Plan 1-50 -final.pdf'],
  ['CON', 'CON_.pdf'],
  [' ... ', 'Drawing.pdf'],
])('turns %j into %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

it('shortens a long name between characters', () => {
  expect(createFileName('🌿'.repeat(80), 'pdf')).toBe(`${'🌿'.repeat(50)}.pdf`);
});

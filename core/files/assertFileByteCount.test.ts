import { assertFileByteCount } from './assertFileByteCount';

it('accepts exactly 100 MB', () => {
  expect(() => assertFileByteCount('PDF', 100 * 1024 ** 2)).not.toThrow();
});

it('refuses one byte more, with a size above the limit', () => {
  expect(() => assertFileByteCount('PDF', 100 * 1024 ** 2 + 1)).toThrow('This PDF is 100.1 MB.');
});

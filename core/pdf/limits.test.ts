import { assertPdfByteCount, assertPdfPageCount } from './limits';

it('accepts exactly 200 pages', () => {
  expect(() => assertPdfPageCount(200)).not.toThrow();
});

it('refuses 201 pages', () => {
  expect(() => assertPdfPageCount(201)).toThrow('This PDF has 201 pages. The limit is 200.');
});

it('accepts exactly 100 MB', () => {
  expect(() => assertPdfByteCount(100 * 1024 ** 2)).not.toThrow();
});

it('refuses one byte more, with a size above the limit', () => {
  expect(() => assertPdfByteCount(100 * 1024 ** 2 + 1)).toThrow('This PDF is 100.1 MB.');
});

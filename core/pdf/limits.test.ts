import { assertPdfPageCount } from './limits';

it('accepts exactly 200 pages', () => {
  expect(() => assertPdfPageCount(200)).not.toThrow();
});

it('refuses 201 pages', () => {
  expect(() => assertPdfPageCount(201)).toThrow('This PDF has 201 pages. The limit is 200.');
});

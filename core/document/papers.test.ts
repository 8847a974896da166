import { getPaperLabel } from './papers';

it.each([
  [{ widthMm: 420, heightMm: 297 }, 'A3 landscape'],
  [{ widthMm: 609.6, heightMm: 914.4 }, 'ARCH D portrait'],
  [{ widthMm: 209.9, heightMm: 297.04 }, 'A4 portrait'],
  [{ widthMm: 500.2, heightMm: 320 }, '500 × 320 mm'],
  [null, 'Unbounded'],
])('labels %j as %s', (paper, expected) => {
  expect(getPaperLabel(paper)).toBe(expected);
});

import { createPdfSheets } from './pdfSheets';

const paper = { widthMm: 841, heightMm: 594 };
const createSet = (...labels) => ({
  assetId: 'a',
  name: 'Tender',
  pages: labels.map((label) => ({ paper, label })),
});

it('creates the sheets in page order, whatever the order of selection', () => {
  const sheets = createPdfSheets(createSet(...Array(12).fill('')), [10, 6, 2], 'm');
  expect(sheets.map(({ underlay }) => underlay.pdfPage)).toEqual([2, 6, 10]);
});

it('creates a sheet at its physical size and not to scale', () => {
  const [sheet] = createPdfSheets(createSet(''), [1], 'm');
  expect(sheet).toMatchObject({
    paper,
    scaleRatio: null,
    underlay: { widthPx: 8410, heightPx: 5940 },
  });
});

it('names a sheet by its page label, unless that is only a number', () => {
  const sheets = createPdfSheets(createSet('A-101', '7'), [1, 2], 'm');
  expect(sheets.map(({ name }) => name)).toEqual(['A-101 · Tender', 'Page 2 · Tender']);
});

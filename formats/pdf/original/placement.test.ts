import '@/testing/installPhoneTextDecoder';

import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

import { createMark, createPdfSheet, exportMarkup, PX_PER_POINT } from '@/testing/createPdfExport';
import { addComment, createPdf } from '@/testing/pdfFixtures';
import { runPoppler } from '@/testing/poppler';
import { getCentroid, isRed, readDisplayedSizes, renderPdfRegion } from '@/testing/popplerGeometry';

const isBlack = (color) => color.every((value) => value < 100);

function findCenter(pdf, isMatch, region = [0, 0, 200, 200]) {
  return getCentroid(renderPdfRegion(pdf, region, 2).filter(({ color }) => isMatch(color)));
}

/** Removes the crop and the rotation, so that a rendering shows PDF space. */
async function showPdfSpace(pdf) {
  const document = await PDFDocument.load(pdf);
  ['CropBox', 'Rotate'].forEach((key) => document.getPage(0).node.delete(PDFName.of(key)));
  return document.save();
}

const near = (values) => values.map((value) => expect.closeTo(value, 0));

it('puts a mark 10 pt right of and 20 pt below a CropBox corner at (110, 730)', async () => {
  const asset = await createPdf([{ size: [1200, 800], CropBox: [100, 50, 1100, 750] }]);
  const sheet = createPdfSheet({ sizePt: [1000, 700], elements: [createMark(10, 20)] });
  const [x, y] = findCenter(await showPdfSpace(await exportMarkup(asset, [sheet])), isRed);
  expect([x, 800 - y]).toEqual(near([110, 730]));
});

it('puts a mark at displayed (100, 50) of a page with /Rotate 90 at (50, 100)', async () => {
  const asset = await createPdf([{ size: [1684, 2384], Rotate: 90 }]);
  const sheet = createPdfSheet({ sizePt: [2384, 1684], elements: [createMark(100, 50)] });
  const pdf = await showPdfSpace(await exportMarkup(asset, [sheet]));
  const [x, y] = findCenter(pdf, isRed, [0, 2184, 200, 200]);
  expect([x, 2384 - y]).toEqual(near([50, 100]));
});

it('writes a note upright on a page with /Rotate 90', async () => {
  const position = { x: 100 * PX_PER_POINT, y: 50 * PX_PER_POINT };
  const note = {
    kind: 'note',
    id: 'note',
    order: 0,
    color: '#000000',
    text: 'Upright',
    position,
    angleRadians: 0,
    align: 'left',
    font: 'regular',
    textSizeMm: 4,
  };
  const asset = await createPdf([{ size: [1684, 2384], Rotate: 90 }]);
  const pdf = await exportMarkup(asset, [
    createPdfSheet({ sizePt: [2384, 1684], elements: [note] }),
  ]);
  const words = runPoppler('pdftotext', pdf, ['-bbox'], ['-']).toString();
  const [minX, minY, maxX, maxY] = /xMin="(.+)" yMin="(.+)" xMax="(.+)" yMax="(.+)">Upright</
    .exec(words)
    .slice(1)
    .map(Number);
  expect([minX, (minY + maxY) / 2]).toEqual([expect.closeTo(100, 0), expect.closeTo(50, -0.5)]);
  expect(maxX - minX).toBeGreaterThan(2 * (maxY - minY));
});

it.each([0, 90, 180, 270, -90, 450])(
  'shows a mark where it was drawn with a crop and /Rotate %d',
  async (Rotate) => {
    const asset = await createPdf([
      { MediaBox: [-20, -10, 700, 500], CropBox: [650, 430, 50, 30], Rotate },
    ]);
    const sizePt = Rotate % 180 === 0 ? [600, 400] : [400, 600];
    const pdf = await exportMarkup(asset, [
      createPdfSheet({ sizePt, elements: [createMark(120, 70)] }),
    ]);
    expect(findCenter(pdf, isRed)).toEqual(near([120, 70]));
  },
);

it('places a mark in the user unit of the page', async () => {
  const asset = await createPdf([{ UserUnit: 2 }]);
  const sheet = createPdfSheet({ sizePt: [1200, 800], elements: [createMark(240, 140)] });
  // Poppler ignores /UserUnit.
  expect(findCenter(await exportMarkup(asset, [sheet]), isRed)).toEqual(near([120, 70]));
});

it('measures in real units on a page with a user unit', async () => {
  const asset = await createPdf([{ UserUnit: 2 }]);
  const pdf = await exportMarkup(asset, [createPdfSheet({ sizePt: [1200, 800], scaleRatio: 50 })]);
  const viewport = (await PDFDocument.load(pdf))
    .getPage(0)
    .node.lookup(PDFName.of('VP'))
    .toString();
  expect(Number(/\/C ([\d.]+)/.exec(viewport)[1])).toBeCloseTo((0.0254 / 72) * 2 * 50, 6);
});

it.each([
  ['one stream', '2 0 0 2 50 50 cm 0 0 1 1 re W n q q'],
  ['several streams', ['2 0 0 2 50 50 cm q', '0 0 1 1 re W n q']],
])('keeps the unbalanced graphics state of %s from the markup', async (_, content) => {
  const pdf = await exportMarkup(await createPdf([{ content }]), [
    createPdfSheet({ elements: [createMark(120, 70)] }),
  ]);
  expect(findCenter(pdf, isRed)).toEqual(near([120, 70]));
});

it('keeps mixed paper sizes', async () => {
  const asset = await createPdf([{ size: [600, 400] }, { size: [842, 1191], Rotate: 270 }]);
  const sheets = [createPdfSheet(), createPdfSheet({ pageNumber: 2, sizePt: [1191, 842] })];
  expect(readDisplayedSizes(await exportMarkup(asset, sheets))).toEqual([
    [600, 400],
    [1191, 842],
  ]);
});

it('adds no title block to a page on its own paper, even while it is hidden', async () => {
  const sheet = createPdfSheet({ elements: [createMark(5, 5)], underlay: { visible: false } });
  const pdf = await exportMarkup(await createPdf([{}]), [sheet], { hasTitleBlock: true });
  expect(findCenter(pdf, isRed)).toEqual(near([5, 5]));
});

describe('at half size on another paper', () => {
  const options = {
    paper: { widthMm: (300 * 25.4) / 72, heightMm: (200 * 25.4) / 72 },
    scaleRatio: 100,
  };
  const page = { size: [400, 600], Rotate: 90, content: '60 110 20 20 re f' };
  const createSheet = (elements) => createPdfSheet({ scaleRatio: 50, elements });

  it('moves the original', async () => {
    const pdf = await exportMarkup(await createPdf([page]), [createSheet([])], options);
    expect(findCenter(pdf, isBlack)).toEqual(near([60, 35]));
  });

  it('moves the markup', async () => {
    const pdf = await exportMarkup(
      await createPdf([page]),
      [createSheet([createMark(120, 70)])],
      options,
    );
    expect(findCenter(pdf, isRed)).toEqual(near([60, 35]));
  });

  it('moves the annotations', async () => {
    const asset = await createPdf([page], (document) =>
      addComment(document, 0, 'Check', [60, 110, 80, 130]),
    );
    const document = await PDFDocument.load(await exportMarkup(asset, [createSheet([])], options));
    const rectangle = document.getPage(0).node.Annots().lookup(0).lookup(PDFName.of('Rect'));
    expect(rectangle.asArray().map((value) => value.asNumber())).toEqual(near([30, 55, 40, 65]));
  });
});

import '@/testing/installPhoneTextDecoder';

import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import {
  createExportJob,
  createLayerWith,
  createLine,
  runExporter,
} from '@/testing/createExportFixture';
import { createTestSheet } from '@/testing/createToolDriver';
import {
  listPdfFonts,
  listPdfImages,
  measurePdfLines,
  readBookmarkTitles,
  readPageSizes,
  readPdfText,
  renderPdfPage,
} from '@/testing/poppler';
import { createTestInkResources } from '@/testing/skia';

import { exportPdf } from './exportPdf';

const A3 = { widthMm: 420, heightMm: 297 };
const FRAMED = { hasTitleBlock: true, hasScaleBar: true };

/** A dimension of `lengthPx` at 1:50, where 1000 px is 5 m. */
function createWallSheet(properties = {}, lengthPx = 1000) {
  const wall = {
    kind: 'scaleLine',
    id: 'wall',
    order: 0,
    start: { x: 500, y: 500 },
    end: { x: 500 + lengthPx, y: 500 },
    textSizeMm: 3,
    color: '#000000',
    opacity: 1,
    blend: 'normal',
  };
  const layers = [createLayerWith([wall], { name: 'Walls' })];
  return createTestSheet({ scaleRatio: 50, paper: A3, layers, ...properties });
}

function writePdf(sheets, options = {}) {
  return runExporter(exportPdf, createExportJob(sheets, options));
}

describe('scale', () => {
  it('prints a 5 m wall at 1:50 on A3 landscape as 283.46 pt', async () => {
    const pdf = await writePdf([createWallSheet()], { pageOptions: FRAMED });
    expect(readPageSizes(pdf)).toEqual([[1190.55, 841.89]]);
    expect(measurePdfLines(pdf)[0].lengthPt).toBeCloseTo(283.46, 1);
  });

  it('halves the wall at 1:100, and keeps its label', async () => {
    const pdf = await writePdf([createWallSheet()], {
      pageOptions: { ...FRAMED, scaleRatio: 100 },
    });
    expect(measurePdfLines(pdf)[0].lengthPt).toBeCloseTo(141.73, 1);
    expect(readPdfText(pdf)).toContain('5.00 m');
    expect(readPdfText(pdf)).toContain('1:100 at A3');
  });

  it('tells measuring tools the meters per point of the printed ratio', async () => {
    const pdf = await writePdf([createWallSheet()], { pageOptions: { scaleRatio: 100 } });
    const page = (await PDFDocument.load(Uint8Array.from(pdf))).getPage(0);
    const actual = Number(/\/C ([\d.]+)/.exec(String(page.node.get(PDFName.of('VP'))))[1]);
    expect(actual).toBeCloseTo((0.0254 / 72) * 100, 9);
  });

  it('states no length for a sheet that is not to scale', async () => {
    const pdf = await writePdf([createWallSheet({ scaleRatio: null })], { pageOptions: FRAMED });
    expect(readPdfText(pdf)).toContain('Not to scale');
    expect(readPdfText(pdf)).not.toMatch(/\d m|1:/);
  });
});

describe('text', () => {
  it.each(['Кухня ≥ 9 m²', 'Office (1) \\ ) Tj -> 3x4'])('keeps “%s” intact', async (name) => {
    const pdf = await writePdf([createWallSheet({ name })], { pageOptions: FRAMED });
    expect(readPdfText(pdf)).toContain(name);
  });

  it('embeds only the glyphs that are used', async () => {
    const pdf = await writePdf([createWallSheet()], { pageOptions: FRAMED });
    expect(listPdfFonts(pdf)).toMatch(/Inter-Regular.* yes/);
    expect(pdf.length).toBeLessThan(20_000);
  });

  it('shows glyphs that the bundled font lacks', async () => {
    const fontPath = execFileSync('fc-match', ['-f', '%{file}', ':lang=zh-cn']).toString();
    const resources = createTestInkResources([new Uint8Array(readFileSync(fontPath))]);
    const writeNamedPdf = (name) =>
      writePdf([createWallSheet({ name })], { pageOptions: FRAMED, resources });
    const [kitchen, bedroom] = [await writeNamedPdf('厨房'), await writeNamedPdf('卧室')];
    expect(listPdfImages(kitchen)).toContain('smask');
    // Two runs of missing-glyph boxes would be equal.
    expect(renderPdfPage(kitchen, 72).data.equals(renderPdfPage(bedroom, 72).data)).toBe(false);
  });
});

describe('a set', () => {
  const names = ['Site', 'Plan (é)', 'Section'];
  const sheets = names.map((name, index) => createWallSheet({ name }, 200 * (index + 1)));

  it('has the content of every sheet on its page', async () => {
    const pdf = await writePdf(sheets);
    const actual = [1, 2, 3].map((pageNumber) => readPdfText(pdf, pageNumber).trim());
    expect(actual).toEqual(['1.00 m', '2.00 m', '3.00 m']);
  });

  it('has a bookmark for each sheet', async () => {
    expect(readBookmarkTitles(await writePdf(sheets))).toEqual(names);
  });
});

describe('layers', () => {
  const hiddenLayer = createLayerWith([createLine({}, [0, 0, 900, 900])], {
    name: 'Private',
    visible: false,
  });

  it('lists the visible layers as optional content', async () => {
    const sheet = createWallSheet();
    const pdf = await writePdf([{ ...sheet, layers: [...sheet.layers, hiddenLayer] }]);
    const { catalog } = await PDFDocument.load(Uint8Array.from(pdf));
    const groups = catalog.lookup(PDFName.of('OCProperties')).lookup(PDFName.of('OCGs'));
    const actual = groups
      .asArray()
      .map((_, index) => groups.lookup(index).get(PDFName.of('Name')).decodeText());
    expect(actual).toEqual(['Walls']);
  });

  it('writes no object for a hidden layer', async () => {
    const sheet = createWallSheet();
    const countObjects = async (layers) => {
      const pdf = await writePdf([{ ...sheet, layers }]);
      return (await PDFDocument.load(Uint8Array.from(pdf))).context.largestObjectNumber;
    };
    expect(await countObjects([...sheet.layers, hiddenLayer])).toBe(
      await countObjects(sheet.layers),
    );
  });
});

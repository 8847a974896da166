import '@/testing/installPhoneTextDecoder';

import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { PNG } from 'pngjs';

import { exportPng } from '@/formats/raster/exportPng';
import { createSurface } from '@/rendering/createSurface';
import {
  createExportJob,
  createLayerWith,
  createLine,
  runExporter,
} from '@/testing/createExportFixture';
import { createTestSheet } from '@/testing/createToolDriver';
import { renderPdfPage } from '@/testing/poppler';

import { exportPdf } from './exportPdf';

const PAPER = { widthMm: 32, heightMm: 32 };
/** Both renderers snap glyphs to whole pixels, so a pixel must be small beside a block of 1.6 mm. */
const DPI = 508;
const BLOCK_SIZE = 32;
const ACROSS = [40, 160, 280, 160];
const DOWN = [160, 40, 160, 280];
const DIAGONAL = [60, 60, 260, 260];

function getBlockMean(image, left, top, channel) {
  let sum = 0;
  for (let y = top; y < top + BLOCK_SIZE; y++) {
    for (let x = left; x < left + BLOCK_SIZE; x++)
      sum += image.data[(y * image.width + x) * 4 + channel];
  }
  return sum / BLOCK_SIZE ** 2;
}

/** Compares block means, which differences in anti-aliasing hardly change. */
async function expectSameAppearance(job) {
  const actual = renderPdfPage(await runExporter(exportPdf, job), DPI);
  const expected = PNG.sync.read(await runExporter(exportPng, { ...job, dpi: DPI }));
  let maxDifference = 0;
  for (let top = 0; top < expected.height; top += BLOCK_SIZE) {
    for (let left = 0; left < expected.width; left += BLOCK_SIZE) {
      for (const channel of [0, 1, 2]) {
        const [first, second] = [actual, expected].map((image) =>
          getBlockMean(image, left, top, channel),
        );
        maxDifference = Math.max(maxDifference, Math.abs(first - second));
      }
    }
  }
  expect(expected.data.some((value) => value < 200)).toBe(true);
  expect(maxDifference).toBeLessThan(16);
}

describe('a PDF looks as Skia draws', () => {
  const blue = createLayerWith([createLine({ color: '#2060ff', widthMm: 8 }, ACROSS)]);
  const createCrossing = (style) => [
    createLine({ color: '#ffc000', widthMm: 8, ...style }, DOWN, 0),
    createLine({ color: '#ff4080', widthMm: 8, ...style }, DIAGONAL, 1),
  ];

  it.each([
    ['translucent ink', { opacity: 0.5 }, {}],
    ['multiply ink', { blend: 'multiply' }, {}],
    ['translucent grain', { pen: 'pencil', opacity: 0.6 }, {}],
    ['charcoal', { pen: 'charcoal' }, {}],
    ['watercolor', { pen: 'watercolor', blend: 'multiply' }, {}],
    ['dashes with an offset', { pen: 'dashed', widthMm: 1.4, dashOffsetPx: 90 }, {}],
    ['a translucent layer', {}, { opacity: 50 }],
    ['a multiply layer', {}, { blend: 'multiply' }],
    ['grain in a multiply layer', { pen: 'pencil' }, { blend: 'multiply', opacity: 80 }],
    ['multiply ink in a translucent layer', { blend: 'multiply' }, { opacity: 70 }],
  ])('%s', async (_name, style, layer) => {
    const layers = [blue, createLayerWith(createCrossing(style), layer)];
    await expectSameAppearance(createExportJob([createTestSheet({ paper: PAPER, layers })]));
  });

  const ink = { color: '#000000', opacity: 1, blend: 'normal' };
  const squares = [
    [32, 32, 288, 32, 288, 288, 32, 288],
    [96, 96, 224, 96, 224, 224, 96, 224],
  ];
  const line = { type: 'line', polylines: [ACROSS], widthPx: 30 };
  const text = { type: 'text', x: 160, y: 160, sizePx: 60, angleRadians: 0.5, align: 'center' };

  it.each([
    ['an even-odd fill', { type: 'fill', contours: squares, fillRule: 'evenodd' }],
    ['a nonzero fill', { type: 'fill', contours: squares, fillRule: 'nonzero' }],
    ['dashes with butt caps', { ...line, cap: 'butt', dashPx: [50, 30] }],
    ['a closed line', { ...line, polylines: squares, isClosed: true }],
    ['rotated, centered text', { ...text, text: '1:50 m²', font: 'bold' }],
    ['monospaced text', { ...text, text: 'fi 50', font: 'mono' }],
    ['text as an image', { ...text, text: 'Aa厨', font: 'regular', opacity: 0.6 }],
  ])('%s', async (_name, primitive) => {
    const job = createExportJob([createTestSheet({ paper: PAPER })]);
    const page = { ...job.pages[0], framePrimitives: [{ ...ink, ...primitive }] };
    await expectSameAppearance({ ...job, pages: [page] });
  });
});

describe('an underlay', () => {
  function encodeImage(format) {
    const surface = createSurface(200, 100);
    const paint = Skia.Paint();
    surface.getCanvas().clear(Skia.Color(format === ImageFormat.PNG ? '#00a00080' : '#00a000'));
    paint.setColor(Skia.Color('#c00000'));
    surface.getCanvas().drawRect({ x: 0, y: 0, width: 80, height: 50 }, paint);
    return surface.makeImageSnapshot().encodeToBytes(format, 95);
  }

  const underlay = {
    type: 'image',
    assetId: 'asset',
    widthPx: 200,
    heightPx: 100,
    placement: { x: 80, y: 40, scale: 1.2, angleRadians: 0.4 },
    visible: true,
    opacity: 60,
  };
  const createSheet = () => createTestSheet({ paper: PAPER, underlay });

  it.each(['JPEG', 'PNG'])('from a %s keeps its placement and opacity', async (format) => {
    const asset = encodeImage(ImageFormat[format]);
    await expectSameAppearance(createExportJob([createSheet()], { asset }));
  });

  it('from a JPEG is copied as it is, once for all sheets', async () => {
    const asset = encodeImage(ImageFormat.JPEG);
    const job = createExportJob([createSheet(), createSheet()], { asset });
    const pdf = await runExporter(exportPdf, job);
    expect(pdf.toString('latin1').split(Buffer.from(asset).toString('latin1'))).toHaveLength(2);
  });
});

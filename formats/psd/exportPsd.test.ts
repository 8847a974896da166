import { readPsd } from 'ag-psd';
import { PNG } from 'pngjs';

import { EXPORT_FORMATS } from '@/formats/export/exportFormats';
import { findResolutionRefusal } from '@/formats/export/resolutionLimit';
import {
  createExportJob,
  createLayerWith,
  createLine,
  getPixel,
  runExporter,
} from '@/testing/createExportFixture';
import { createImageUnderlay } from '@/testing/createLibraryFixture';
import { createTestSheet } from '@/testing/createToolDriver';
import { flattenPsdLayers, readPsdLayers, readPsdComposite } from '@/testing/imageMagick';

import { exportPsd } from './exportPsd';
import * as psdMemory from './psdMemory';

const PSD_FORMAT = EXPORT_FORMATS.find(({ label }) => label === 'PSD');

function createYellowImage() {
  const image = new PNG({ width: 400, height: 300 });
  image.data.fill(Buffer.from([255, 255, 0, 255]));
  return PNG.sync.write(image);
}

const createLineLayer = (color, line, properties) =>
  createLayerWith([createLine({ color }, line)], properties);

const sheet = createTestSheet({
  paper: { widthMm: 40, heightMm: 30 },
  underlay: { ...createImageUnderlay('0'.repeat(64)), widthPx: 400, heightPx: 300, opacity: 50 },
  layers: [
    createLineLayer('#ff0000', [50, 100, 350, 100], { name: 'Wände 墙', opacity: 60 }),
    createLineLayer('#0000ff', [50, 200, 350, 200], { name: 'Option B', visible: false }),
    createLineLayer('#00ffff', [200, 50, 200, 150], { name: 'Shade', blend: 'multiply' }),
  ],
});

const exportSheet = (source, options = {}) =>
  runExporter(exportPsd, createExportJob([source], { asset: createYellowImage(), ...options }));

afterEach(() => jest.restoreAllMocks());

it('holds the underlay and each visible layer, with its blend', async () => {
  expect(readPsdLayers(await exportSheet(sheet))).toEqual([
    { name: 'plan.png', compose: 'Over' },
    { name: expect.stringMatching(/^W/), compose: 'Over' },
    { name: 'Shade', compose: 'Multiply' },
  ]);
});

it('stores a layer name in Unicode', async () => {
  const expected = Buffer.from('Wände 墙', 'utf16le').swap16();
  expect((await exportSheet(sheet)).includes(expected)).toBe(true);
});

it('has layers that blend to its composite', async () => {
  const psd = await exportSheet(sheet);
  const [actual, expected] = [flattenPsdLayers(psd).data, readPsdComposite(psd).data];
  const { abs } = Math;
  expect(actual.filter((value, index) => abs(value - expected[index]) > 4)).toHaveLength(0);
});

it('leaves a hidden layer out of the composite', async () => {
  const composite = readPsdComposite(await exportSheet({ ...sheet, underlay: null }));
  expect(getPixel(composite, 100, 100)).toEqual([255, 102, 102, 255]);
  expect(getPixel(composite, 100, 200)).toEqual([255, 255, 255, 255]);
});

describe('a layer of marker and other ink', () => {
  const MARKER = { color: '#00ffff', blend: 'multiply' };
  const createMixedSheet = (elements, properties = {}) => ({
    ...sheet,
    underlay: null,
    layers: [
      createLineLayer('#ffff00', [50, 100, 350, 100], { name: 'Plan' }),
      createLayerWith(elements, { name: 'Notes', ...properties }),
    ],
  });
  const readLayers = (psd) =>
    readPsd(Uint8Array.from(psd), { skipLayerImageData: true, skipCompositeImageData: true })
      .children;

  it('shows the layer below through the marker', async () => {
    const elements = [
      createLine({}, [50, 250, 350, 250], 0),
      createLine(MARKER, [200, 50, 200, 150], 1),
    ];
    const image = flattenPsdLayers(await exportSheet(createMixedSheet(elements)));
    expect(getPixel(image, 200, 100)).toEqual([0, 255, 0, 255]);
  });

  it('keeps the order of overlapping strokes', async () => {
    const elements = [
      createLine({ color: '#ff00ff' }, [50, 200, 350, 200], 0),
      createLine(MARKER, [200, 50, 200, 280], 1),
      createLine({ color: '#ff0000' }, [50, 260, 350, 260], 2),
    ];
    const image = flattenPsdLayers(await exportSheet(createMixedSheet(elements)));
    expect([getPixel(image, 200, 200), getPixel(image, 200, 260)]).toEqual([
      [0, 0, 255, 255],
      [255, 0, 0, 255],
    ]);
  });

  it('is a group with one layer for each blend when no strokes overlap', async () => {
    const elements = [50, 150, 250, 350].map((x, order) =>
      createLine(order % 2 ? MARKER : {}, [x, 50, x, 250], order),
    );
    const [, actual] = readLayers(await exportSheet(createMixedSheet(elements, { opacity: 60 })));
    expect(actual).toMatchObject({
      name: 'Notes',
      opacity: 0.6,
      blendMode: 'pass through',
      children: [
        { name: 'Ink', blendMode: 'normal', opacity: 1 },
        { name: 'Marker', blendMode: 'multiply', opacity: 1 },
      ],
    });
  });
});

it('multiplies a layer of marker ink alone', async () => {
  const layers = [createLayerWith([createLine({ blend: 'multiply' }, [50, 50, 350, 50])])];
  const psd = await exportSheet({ ...sheet, underlay: null, layers });
  expect(readPsdLayers(psd)).toEqual([{ name: 'Layer', compose: 'Multiply' }]);
});

it('joins the strips of a large layer', async () => {
  const layers = [createLineLayer('#ff0000', [50, 50, 1550, 1550], {})];
  const paper = { widthMm: 160, heightMm: 160 };
  const image = flattenPsdLayers(await exportSheet(createTestSheet({ paper, layers })));
  expect(getPixel(image, 1500, 1500)).toEqual([255, 0, 0, 255]);
  expect(getPixel(image, 1400, 1500)).toEqual([255, 255, 255, 255]);
});

it('exports a narrow page', async () => {
  const paper = { widthMm: 10, heightMm: 800 };
  const layers = [createLineLayer('#ff0000', [50, 50, 50, 7900], {})];
  const image = readPsdComposite(await exportSheet(createTestSheet({ paper, layers })));
  expect(getPixel(image, 50, 7800)).toEqual([255, 0, 0, 255]);
});

it('refuses A1 at 300 dpi, and names the largest resolution', () => {
  const { pages } = createExportJob([createTestSheet({ paper: { widthMm: 841, heightMm: 594 } })]);
  const refusal = findResolutionRefusal(PSD_FORMAT, pages, 300);
  expect(refusal.message).toContain('The largest resolution that fits is 152 dpi.');
});

it('refuses layers that exceed the working memory, and names a resolution that fits', async () => {
  const estimate = psdMemory.estimatePeakByteCount;
  jest
    .spyOn(psdMemory, 'estimatePeakByteCount')
    .mockImplementation((...counts) => 1000 * estimate(...counts));
  const { maxDpi } = await exportSheet(sheet).catch((error) => error);
  expect(maxDpi).toBeLessThan(254);
  expect(readPsdLayers(await exportSheet(sheet, { dpi: maxDpi }))).toHaveLength(3);
});

it('stops when it is cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(exportSheet(sheet, options)).rejects.toMatchObject({ name: 'CancelledError' });
});

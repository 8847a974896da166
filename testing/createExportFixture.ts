import { Skia } from '@shopify/react-native-skia';

import { createLayer } from '@/core/document/createSheet';
import { createElementList } from '@/core/document/elementList';
import { createStroke } from '@/core/elements/stroke';
import { createPageSource, layOutPage } from '@/core/export/layOutPage';
import { measureTextWidth } from '@/rendering/drawText';

import { TEST_PEN_STYLE } from './createToolDriver';
import { createTestInkResources, testImageEncoder } from './skia';

const defaultResources = createTestInkResources();

export function createLine(style, [x1, y1, x2, y2], order = 0) {
  const values = [x1, y1, 0.5, 0, x2, y2, 0.5, 10];
  return createStroke({ ...TEST_PEN_STYLE, widthMm: 4, ...style }, values, order);
}

export function createLayerWith(elements, properties = {}) {
  return { ...createLayer('Layer'), elements: createElementList(elements), ...properties };
}

/** `asset` is the image, at most one tile in size, of every underlay in `sheets`. */
export function createExportJob(
  sheets,
  { pageOptions = {}, asset = null, resources = defaultResources, ...job } = {},
) {
  const options = {
    paper: null,
    scaleRatio: null,
    isReducedToFit: false,
    hasTitleBlock: false,
    hasScaleBar: false,
    ...pageOptions,
  };
  const context = {
    projectName: 'Garden studio',
    sheetCount: sheets.length,
    dateText: '10 Jan 2027',
    measureText: (text) => measureTextWidth(text, resources),
  };
  const loadTile = async () => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(asset));
  return {
    title: 'Garden studio',
    pages: sheets.map((sheet, index) =>
      layOutPage(createPageSource(sheet, index + 1), options, context),
    ),
    dpi: 254,
    isTransparent: false,
    content: {
      resources,
      imageEncoder: testImageEncoder,
      loadSheet: async (sheetId) => sheets.find((sheet) => sheet.id === sheetId),
      readAsset: async () => asset,
      getUnderlaySource: () => ({ minLevel: 0, maxLevel: 0, loadTile }),
    },
    onProgress: () => {},
    ...job,
  };
}

export async function runExporter(exporter, job) {
  const chunks = [];
  await exporter(job, async (bytes) => void chunks.push(Buffer.from(bytes)));
  return Buffer.concat(chunks);
}

export function getPixel({ data, width }, x, y) {
  return [...data.subarray((y * width + x) * 4, (y * width + x + 1) * 4)];
}

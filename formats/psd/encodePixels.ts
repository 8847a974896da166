import { concatBytes } from '@noble/hashes/utils.js';
import { readPsd, writePsdUint8Array, type LayerRawData, type PixelData } from 'ag-psd';

import type { PageRenderer } from '@/formats/raster/PageRenderer';
import { readRgbaPixels, RGBA_BYTE_COUNT } from '@/formats/raster/readRgbaPixels';
import type { Bounds } from '@/types/geometry';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

/** 8 MB. */
const STRIP_PIXEL_COUNT = 2e6;
/** A run-length encoded channel starts with the length of each row, in this many bytes. */
const ROW_LENGTH_BYTE_COUNT = 2;

type OnProgress = (fraction: number) => void;

/** Passes the rows of `region` to `onStrip` from the top, a bounded number at a time. */
async function renderStrips(
  renderer: PageRenderer,
  region: Bounds,
  onProgress: OnProgress,
  onStrip: (strip: PixelData, minY: number) => void,
): Promise<void> {
  const width = region.maxX - region.minX;
  const stripHeight = Math.ceil(STRIP_PIXEL_COUNT / width);
  for (let minY = region.minY; minY < region.maxY; minY += stripHeight) {
    const maxY = Math.min(region.maxY, minY + stripHeight);
    const data = await renderer.render(readRgbaPixels, { ...region, minY, maxY });
    onStrip({ width, height: maxY - minY, data }, minY);
    onProgress((maxY - region.minY) / (region.maxY - region.minY));
    await yieldToEventLoop();
  }
}

/** ag-psd exposes compressed channels only on a layer that it has read. */
function compressStrip(imageData: PixelData): LayerRawData {
  const psd = { width: 1, height: 1, children: [{ imageData }] };
  const bytes = writePsdUint8Array(psd, { noBackground: true });
  const { children } = readPsd(bytes, { useRawData: true, skipCompositeImageData: true });
  const rawData = children?.[0].rawData;
  if (!rawData) throw new Error(`A strip of ${imageData.width} px in width has no rawData`);
  return rawData;
}

/** Returns the compressed channels of `region`, which must not be empty. */
export async function compressRegion(
  renderer: PageRenderer,
  region: Bounds,
  onProgress: OnProgress,
): Promise<LayerRawData> {
  const strips: { rawData: LayerRawData; rowsOffset: number }[] = [];
  await renderStrips(renderer, region, onProgress, (strip) => {
    strips.push({
      rawData: compressStrip(strip),
      rowsOffset: strip.height * ROW_LENGTH_BYTE_COUNT,
    });
  });
  const channels = strips[0].rawData.channels.map((channel, channelIndex) => {
    const rowLengths: Uint8Array[] = [];
    const rows: Uint8Array[] = [];
    for (const { rawData, rowsOffset } of strips) {
      const { data = new Uint8Array() } = rawData.channels[channelIndex];
      rowLengths.push(data.subarray(0, rowsOffset));
      rows.push(data.subarray(rowsOffset));
    }
    return { ...channel, data: concatBytes(...rowLengths, ...rows) };
  });
  return { ...strips[0].rawData, channels };
}

export async function renderComposite(
  renderer: PageRenderer,
  onProgress: OnProgress,
): Promise<PixelData> {
  const { width, height } = renderer.size;
  const data = new Uint8Array(width * height * RGBA_BYTE_COUNT);
  const page = { minX: 0, minY: 0, maxX: width, maxY: height };
  await renderStrips(renderer, page, onProgress, (strip, minY) =>
    data.set(strip.data, minY * width * RGBA_BYTE_COUNT),
  );
  return { width, height, data };
}

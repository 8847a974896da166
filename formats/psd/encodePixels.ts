import { concatBytes } from '@noble/hashes/utils.js';
import { readPsd, writePsdUint8Array, type LayerRawData, type PixelData } from 'ag-psd';

import type { ExportJob } from '@/formats/export/Exporter';
import type { PageRenderer } from '@/formats/raster/PageRenderer';
import { readRgbaPixels, RGBA_BYTE_COUNT } from '@/formats/raster/readRgbaPixels';
import type { Bounds } from '@/types/geometry';
import { runInSlices } from '@/utils/runInSlices';

/** Rendered at a time: 8 MB. */
const STRIP_PIXEL_COUNT = 2e6;
/** Compressed at a time. */
const BAND_PIXEL_COUNT = 1e5;
/** A run-length encoded channel starts with the length of each row, in this many bytes. */
const ROW_LENGTH_BYTE_COUNT = 2;

/** Consecutive rows, run-length encoded. */
export interface Band {
  readonly rawData: LayerRawData;
  readonly rowCount: number;
}

/** ag-psd exposes compressed channels only on a layer that it has read. */
function compressBand(imageData: PixelData): Band {
  const psd = { width: 1, height: 1, children: [{ imageData }] };
  const bytes = writePsdUint8Array(psd, { noBackground: true });
  const { children } = readPsd(bytes, { useRawData: true, skipCompositeImageData: true });
  const rawData = children?.[0].rawData;
  if (!rawData) throw new Error(`A band of ${imageData.width} px in width has no rawData`);
  return { rawData, rowCount: imageData.height };
}

function* compressStrip(pixels: Uint8Array, width: number): Generator<void, Band[]> {
  const rowByteCount = width * RGBA_BYTE_COUNT;
  const bandByteCount = Math.ceil(BAND_PIXEL_COUNT / width) * rowByteCount;
  const bands: Band[] = [];
  for (let offset = 0; offset < pixels.length; offset += bandByteCount) {
    yield;
    const data = pixels.subarray(offset, offset + bandByteCount);
    bands.push(compressBand({ width, height: data.length / rowByteCount, data }));
  }
  return bands;
}

/** Returns the bands of `region`, which must not be empty, from the top. */
export async function compressRegion(
  renderer: PageRenderer,
  region: Bounds,
  { signal, onProgress }: Pick<ExportJob, 'signal' | 'onProgress'>,
): Promise<Band[]> {
  const width = region.maxX - region.minX;
  const stripHeight = Math.ceil(STRIP_PIXEL_COUNT / width);
  const bands: Band[] = [];
  for (let minY = region.minY; minY < region.maxY; minY += stripHeight) {
    const maxY = Math.min(region.maxY, minY + stripHeight);
    const pixels = await renderer.render(readRgbaPixels, { ...region, minY, maxY });
    bands.push(...(await runInSlices(compressStrip(pixels, width), signal)));
    onProgress((maxY - region.minY) / (region.maxY - region.minY));
  }
  return bands;
}

/** Returns the row lengths of all of `channelIds`, and then their rows. */
function joinChannels(bands: readonly Band[], channelIds: readonly number[]): Uint8Array {
  const rowLengths: Uint8Array[] = [];
  const rows: Uint8Array[] = [];
  for (const channelId of channelIds) {
    for (const { rawData, rowCount } of bands) {
      const data = rawData.channels.find(({ id }) => id === channelId)?.data ?? new Uint8Array();
      rowLengths.push(data.subarray(0, rowCount * ROW_LENGTH_BYTE_COUNT));
      rows.push(data.subarray(rowCount * ROW_LENGTH_BYTE_COUNT));
    }
  }
  return concatBytes(...rowLengths, ...rows);
}

export function getLayerData(bands: readonly Band[]): LayerRawData {
  const [{ rawData }] = bands;
  const channels = rawData.channels.map((channel) => ({
    ...channel,
    data: joinChannels(bands, [channel.id]),
  }));
  return { ...rawData, channels };
}

/** The red, green and blue channels, as the last section of a file holds them. */
export function getCompositeData(bands: readonly Band[]): Uint8Array {
  return joinChannels(bands, [0, 1, 2]);
}

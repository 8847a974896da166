import { ImageFormat } from '@shopify/react-native-skia';
import { Zlib } from 'fflate';

import type { AppendBytes, Exporter, ExportJob } from '@/formats/export/Exporter';
import { MAX_SURFACE_SIDE_PX } from '@/rendering/createSurface';
import { runInSlices } from '@/utils/runInSlices';

import { createPageRenderer, type PageRenderer } from './PageRenderer';
import {
  createChunk,
  createHeaderChunk,
  createResolutionChunk,
  PNG_HEADER_BYTE_COUNT,
  PNG_SIGNATURE,
} from './pngChunks';
import { readRgbaPixels, RGBA_BYTE_COUNT } from './readRgbaPixels';

/** 144 MB, which holds A2 at 300 dpi. */
const MAX_SURFACE_PIXEL_COUNT = 36e6;

/** 16 MB. */
const STRIP_PIXEL_COUNT = 4e6;

/** Returns PNG scanlines for the rows minY..maxY. Each starts with a zero byte: no filter. */
async function renderScanlines(
  renderer: PageRenderer,
  minY: number,
  maxY: number,
): Promise<Uint8Array[]> {
  const { width } = renderer.size;
  const scanlines = Array.from(
    { length: maxY - minY },
    () => new Uint8Array(1 + width * RGBA_BYTE_COUNT),
  );
  for (let minX = 0; minX < width; minX += MAX_SURFACE_SIDE_PX) {
    const maxX = Math.min(width, minX + MAX_SURFACE_SIDE_PX);
    const pixels = await renderer.render(readRgbaPixels, { minX, minY, maxX, maxY });
    const rowByteCount = (maxX - minX) * RGBA_BYTE_COUNT;
    scanlines.forEach((scanline, rowIndex) => {
      const row = pixels.subarray(rowIndex * rowByteCount, (rowIndex + 1) * rowByteCount);
      scanline.set(row, 1 + minX * RGBA_BYTE_COUNT);
    });
  }
  return scanlines;
}

function* compressScanlines(
  compressor: Zlib,
  scanlines: readonly Uint8Array[],
): Generator<void, void> {
  for (const scanline of scanlines) {
    compressor.push(scanline);
    yield;
  }
}

async function writeInStrips(
  renderer: PageRenderer,
  job: ExportJob,
  append: AppendBytes,
): Promise<void> {
  const { width, height } = renderer.size;
  const pendingChunks = [
    PNG_SIGNATURE,
    createHeaderChunk(renderer.size),
    createResolutionChunk(job.dpi),
  ];
  const compressor = new Zlib({ level: 1 }, (data) => {
    if (data.length > 0) pendingChunks.push(createChunk('IDAT', data));
  });
  const stripHeight = Math.min(MAX_SURFACE_SIDE_PX, Math.ceil(STRIP_PIXEL_COUNT / width));
  for (let minY = 0; minY < height; minY += stripHeight) {
    const maxY = Math.min(height, minY + stripHeight);
    const scanlines = await renderScanlines(renderer, minY, maxY);
    await runInSlices(compressScanlines(compressor, scanlines), job.signal);
    if (maxY === height) compressor.push(new Uint8Array(0), true);
    for (const chunk of pendingChunks.splice(0)) await append(chunk);
    job.onProgress(maxY / height);
  }
  await append(createChunk('IEND', []));
}

export const exportPng: Exporter = async (job, append) => {
  const renderer = await createPageRenderer(job.pages[0], job);
  const { width, height } = renderer.size;
  if (Math.max(width, height) > MAX_SURFACE_SIDE_PX || width * height > MAX_SURFACE_PIXEL_COUNT) {
    return writeInStrips(renderer, job, append);
  }
  const png = await renderer.render((image) => {
    job.onProgress(0.5);
    return job.content.imageEncoder.encodeImage(image, ImageFormat.PNG, 100);
  });
  await append(png.subarray(0, PNG_HEADER_BYTE_COUNT));
  await append(createResolutionChunk(job.dpi));
  await append(png.subarray(PNG_HEADER_BYTE_COUNT));
  job.onProgress(1);
};

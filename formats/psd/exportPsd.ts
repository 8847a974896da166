import { writePsdUint8Array, type Layer as PsdLayer } from 'ag-psd';

import { getContentBounds, getPaperBounds } from '@/core/document/sheetBounds';
import { getPixelSize } from '@/core/export/resolution';
import { transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import { getPixelRegion } from '@/core/geometry/pixelRegion';
import type { Exporter, ExportJob } from '@/formats/export/Exporter';
import { ResolutionError } from '@/formats/export/ResolutionError';
import { createPageRenderer, getPageScale } from '@/formats/raster/PageRenderer';
import type { Bounds } from '@/types/geometry';
import { throwIfAborted } from '@/utils/runInSlices';

import { compressRegion, renderComposite } from './encodePixels';
import { listPsdLayers, type PsdLayerSource } from './psdLayers';
import { estimatePeakByteCount, MAX_PSD_WORKING_BYTE_COUNT } from './psdMemory';

const WRITE_BYTE_COUNT = 4e6;
/** Compressed rows shrink less than the square of the resolution does. */
const DPI_SAFETY_FACTOR = 0.95;

/** The image pixels that the layer's content covers, or null when it has none on the page. */
function getLayerRegion(source: PsdLayerSource, { pages, dpi }: ExportJob): Bounds | null {
  const [{ paper, placement }] = pages;
  const contentBounds = getContentBounds(source.sheet);
  const pageBounds =
    source.framePrimitives.length > 0
      ? getPaperBounds(paper)
      : contentBounds && transformBounds(contentBounds, getPlacementMatrix(placement));
  if (!pageBounds) return null;
  const scale = getPageScale(dpi);
  const imageBounds = transformBounds(pageBounds, [scale, 0, 0, scale, 0, 0]);
  return getPixelRegion(imageBounds, getPixelSize(paper, dpi));
}

async function createLayer(source: PsdLayerSource, job: ExportJob): Promise<PsdLayer> {
  const { name, opacity, blend, sheet, framePrimitives } = source;
  const properties = { name, opacity: opacity / 100, blendMode: blend };
  const region = getLayerRegion(source, job);
  if (!region) return properties;
  const content = { ...job.content, loadSheet: async () => sheet };
  const page = { ...job.pages[0], framePrimitives };
  const renderer = await createPageRenderer(page, { ...job, content, isTransparent: true });
  const { minX: left, minY: top, maxX: right, maxY: bottom } = region;
  const rawData = await compressRegion(renderer, region, job.onProgress);
  return { ...properties, left, top, right, bottom, rawData };
}

function getByteCount({ rawData }: PsdLayer): number {
  return rawData?.channels.reduce((sum, { data }) => sum + (data?.length ?? 0), 0) ?? 0;
}

/** Compresses one layer at a time, so memory holds no uncompressed image but the composite. */
export const exportPsd: Exporter = async (job, append) => {
  const { dpi, content, signal } = job;
  const [page] = job.pages;
  const { width, height } = getPixelSize(page.paper, dpi);
  const sources = listPsdLayers(await content.loadSheet(page.source.sheetId), page.framePrimitives);
  const createProgressListener = (index: number) => (fraction: number) =>
    job.onProgress((index + fraction) / (sources.length + 1));

  const children: PsdLayer[] = [];
  let layerByteCount = 0;
  let memoryRatio = 0;
  for (const [index, source] of sources.entries()) {
    const layer = await createLayer(source, { ...job, onProgress: createProgressListener(index) });
    layerByteCount += getByteCount(layer);
    memoryRatio =
      estimatePeakByteCount(width * height, layerByteCount) / MAX_PSD_WORKING_BYTE_COUNT;
    // Beyond the limit, layers are only measured, to name the resolution that fits.
    if (memoryRatio <= 1) children.push(layer);
  }
  if (memoryRatio > 1) {
    throw new ResolutionError(
      `At ${dpi} dpi, the layers of “${page.source.name}” need more memory than a PSD can use.`,
      Math.floor((dpi * DPI_SAFETY_FACTOR) / Math.sqrt(memoryRatio)),
    );
  }

  const renderer = await createPageRenderer(page, { ...job, isTransparent: false });
  const imageData = await renderComposite(renderer, createProgressListener(sources.length));
  throwIfAborted(signal);
  const resolutionInfo = {
    horizontalResolution: dpi,
    horizontalResolutionUnit: 'PPI',
    widthUnit: 'Centimeters',
    verticalResolution: dpi,
    verticalResolutionUnit: 'PPI',
    heightUnit: 'Centimeters',
  } as const;
  const psd = { width, height, imageData, children, imageResources: { resolutionInfo } };
  const bytes = writePsdUint8Array(psd);
  for (let offset = 0; offset < bytes.length; offset += WRITE_BYTE_COUNT) {
    await append(bytes.subarray(offset, offset + WRITE_BYTE_COUNT));
  }
};

import type { Layer as PsdLayer } from 'ag-psd';

import { getContentBounds, getPaperBounds } from '@/core/document/sheetBounds';
import { getPixelSize } from '@/core/export/resolution';
import { transformBounds } from '@/core/geometry/bounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import { getPixelRegion } from '@/core/geometry/pixelRegion';
import { appendParts } from '@/formats/export/appendParts';
import type { Exporter, ExportJob } from '@/formats/export/Exporter';
import { ResolutionError } from '@/formats/export/ResolutionError';
import { createPageRenderer, getPageScale } from '@/formats/raster/PageRenderer';
import type { Bounds } from '@/types/geometry';
import { runInSlices } from '@/utils/runInSlices';

import { compressRegion, getCompositeData, getLayerData } from './encodePixels';
import { listLayerSources, type LayerSource, type RasterSource } from './psdLayers';
import { estimatePeakByteCount, MAX_PSD_WORKING_BYTE_COUNT } from './psdMemory';
import { writeLayerSections } from './writeLayerSections';

/** Compressed rows shrink less than the square of the resolution does. */
const DPI_SAFETY_FACTOR = 0.95;

/** The image pixels that the layer's content covers, or null when it has none on the page. */
function getLayerRegion(source: RasterSource, { pages, dpi }: ExportJob): Bounds | null {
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

async function createRasterLayer(source: RasterSource, job: ExportJob): Promise<PsdLayer> {
  const { name, opacity, blend, sheet, framePrimitives } = source;
  const properties = { name, opacity: opacity / 100, blendMode: blend };
  const region = getLayerRegion(source, job);
  if (!region) return properties;
  const content = { ...job.content, loadSheet: async () => sheet };
  const page = { ...job.pages[0], framePrimitives };
  const renderer = await createPageRenderer(page, { ...job, content, isTransparent: true });
  const { minX: left, minY: top, maxX: right, maxY: bottom } = region;
  const rawData = getLayerData(await compressRegion(renderer, region, job));
  return { ...properties, left, top, right, bottom, rawData };
}

function getByteCount({ rawData }: PsdLayer): number {
  return rawData?.channels.reduce((sum, { data }) => sum + (data?.length ?? 0), 0) ?? 0;
}

function listRasterSources(sources: readonly LayerSource[]): RasterSource[] {
  return sources.flatMap((source) => ('parts' in source ? source.parts : source));
}

/** Compresses one layer at a time. Rejects with ResolutionError when they need too much memory. */
async function createLayers(sources: readonly LayerSource[], job: ExportJob): Promise<PsdLayer[]> {
  const { dpi, pages } = job;
  const { width, height } = getPixelSize(pages[0].paper, dpi);
  const rasterSources = listRasterSources(sources);
  const layers = new Map<RasterSource, PsdLayer>();
  let byteCount = 0;
  let memoryRatio = 0;
  for (const [index, source] of rasterSources.entries()) {
    const onProgress = (fraction: number): void =>
      job.onProgress((index + fraction) / rasterSources.length);
    const layer = await createRasterLayer(source, { ...job, onProgress });
    byteCount += getByteCount(layer);
    memoryRatio = estimatePeakByteCount(width * height, byteCount) / MAX_PSD_WORKING_BYTE_COUNT;
    // Beyond the limit, layers are only measured, to name the resolution that fits.
    if (memoryRatio <= 1) layers.set(source, layer);
  }
  if (memoryRatio > 1) {
    throw new ResolutionError(
      `At ${dpi} dpi, the layers of “${pages[0].source.name}” need more memory than a PSD can use.`,
      Math.floor((dpi * DPI_SAFETY_FACTOR) / Math.sqrt(memoryRatio)),
    );
  }
  return sources.flatMap((source): PsdLayer | [] => {
    if (!('parts' in source)) return layers.get(source) ?? [];
    const children = source.parts.flatMap((part) => layers.get(part) ?? []);
    return {
      name: source.name,
      opacity: source.opacity / 100,
      blendMode: 'pass through',
      children,
    };
  });
}

/** Memory never holds more uncompressed pixels than one strip. */
export const exportPsd: Exporter = async (job, append) => {
  const { dpi, content, signal } = job;
  const [page] = job.pages;
  const size = getPixelSize(page.paper, dpi);
  const sheet = await content.loadSheet(page.source.sheetId);
  const sources = await runInSlices(listLayerSources(sheet, page), signal);
  const compositeShare = 1 / (listRasterSources(sources).length + 1);

  const layers = await createLayers(sources, {
    ...job,
    onProgress: (fraction) => job.onProgress(fraction * (1 - compositeShare)),
  });
  await appendParts([writeLayerSections(layers, size, dpi)], append, signal);

  const renderer = await createPageRenderer(page, { ...job, isTransparent: false });
  const pageRegion = { minX: 0, minY: 0, maxX: size.width, maxY: size.height };
  const bands = await compressRegion(renderer, pageRegion, {
    signal,
    onProgress: (fraction) => job.onProgress(1 - (1 - fraction) * compositeShare),
  });
  await appendParts([getCompositeData(bands)], append, signal);
};

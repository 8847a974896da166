import { JpegEmbedder, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';

import type { ExportJob } from '@/formats/export/Exporter';
import { getTileAddresses } from '@/rendering/tiles/tileGrid';
import { UNDERLAY_TILE_SIZE } from '@/rendering/UnderlaySource';
import type { Underlay } from '@/types/document';
import type { Bounds } from '@/types/geometry';
import { throwIfAborted } from '@/utils/runInSlices';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { FormWriter } from './FormWriter';
import { embedFlattenedImage, getImageMatrix } from './pdfImages';

function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

function getSourceBounds({ widthPx, heightPx }: Underlay): Bounds {
  return { minX: 0, minY: 0, maxX: widthPx, maxY: heightPx };
}

async function paintTiles(
  form: FormWriter,
  context: PDFContext,
  underlay: Underlay,
  { content, signal }: ExportJob,
): Promise<void> {
  const source = content.getUnderlaySource(underlay);
  const tiles = getTileAddresses(getSourceBounds(underlay), 0, UNDERLAY_TILE_SIZE);
  for (const { level, column, row } of tiles) {
    await yieldToEventLoop();
    throwIfAborted(signal);
    const image = await source.loadTile(level, column, row);
    const size = { width: image.width(), height: image.height() };
    const matrix = getImageMatrix(column * UNDERLAY_TILE_SIZE, row * UNDERLAY_TILE_SIZE, size);
    try {
      form.paintObject(await embedFlattenedImage(context, image, content.imageEncoder), { matrix });
    } finally {
      image.dispose();
    }
  }
}

/**
 * Returns a form that paints the underlay in its source pixels. A JPEG file is copied as it is.
 * Any other source is embedded tile by tile, so that it is never in memory as a whole.
 */
export async function embedUnderlay(
  context: PDFContext,
  underlay: Underlay,
  job: ExportJob,
): Promise<PDFRef> {
  const form = new FormWriter(context);
  const bytes = await job.content.readAsset(underlay.assetId);
  if (isJpeg(bytes)) {
    const imageRef = await (await JpegEmbedder.for(bytes)).embedIntoContext(context);
    const size = { width: underlay.widthPx, height: underlay.heightPx };
    form.paintObject(imageRef, { matrix: getImageMatrix(0, 0, size) });
  } else {
    await paintTiles(form, context, underlay, job);
  }
  // A group, so that opacity does not show where a reader lets tiles overlap.
  return form.finish(getSourceBounds(underlay), { Group: { S: 'Transparency', I: true } });
}

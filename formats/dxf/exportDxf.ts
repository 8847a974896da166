import { utf8ToBytes } from '@noble/hashes/utils.js';

import { getElementBounds } from '@/core/elements/elements';
import { doBoundsIntersect } from '@/core/geometry/bounds';
import { appendParts } from '@/formats/export/appendParts';
import type { Exporter, ExportJob } from '@/formats/export/Exporter';
import type { Sheet } from '@/types/document';
import { runInSlices } from '@/utils/runInSlices';

import { DxfDrawing } from './DxfDrawing';
import { createLayerNames } from './dxfText';
import { getDxfPrimitives } from './getDxfPrimitives';

/** Returns the text of the entities, in one part for each chunk of elements. */
function* writeLayers(
  drawing: DxfDrawing,
  sheet: Sheet,
  job: ExportJob,
): Generator<void, Uint8Array[]> {
  const [{ sheetBounds }] = job.pages;
  const layers = sheet.layers.filter((layer) => layer.visible);
  const layerNames = createLayerNames(layers.map((layer) => layer.name));
  const parts: Uint8Array[] = [];
  for (const [layerIndex, { elements: chunks }] of layers.entries()) {
    drawing.addLayer(layerNames[layerIndex]);
    for (const [chunkIndex, elements] of chunks.entries()) {
      let text = '';
      for (const element of elements) {
        if (!doBoundsIntersect(getElementBounds(element, sheet), sheetBounds)) continue;
        for (const primitive of getDxfPrimitives(element, sheet)) {
          drawing.addPrimitive(primitive, layerNames[layerIndex]);
        }
        text += drawing.flushEntities();
        yield;
      }
      parts.push(utf8ToBytes(text));
      job.onProgress((layerIndex + (chunkIndex + 1) / chunks.length) / layers.length);
    }
  }
  return parts;
}

/** Writes the visible ink of one sheet as an AutoCAD 2007 DXF, which is UTF-8. */
export const exportDxf: Exporter = async (job, append) => {
  const [{ source, sheetBounds }] = job.pages;
  const sheet = await job.content.loadSheet(source.sheetId);
  const drawing = new DxfDrawing(sheet);
  const entityParts = await runInSlices(writeLayers(drawing, sheet, job), job.signal);
  const prologue = utf8ToBytes(drawing.formatPrologue(source.contentBounds ?? sheetBounds));
  const epilogue = utf8ToBytes(drawing.formatEpilogue());
  await appendParts([prologue, ...entityParts, epilogue], append, job.signal);
};

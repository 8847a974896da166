import { utf8ToBytes } from '@noble/hashes/utils.js';

import { getElementBounds } from '@/core/elements/elements';
import { doBoundsIntersect } from '@/core/geometry/bounds';
import type { Exporter, ExportJob } from '@/formats/export/Exporter';
import type { Sheet } from '@/types/document';
import { runInSlices } from '@/utils/runInSlices';

import { DxfDrawing } from './DxfDrawing';
import { createLayerNames } from './dxfText';
import { getDxfPrimitives } from './getDxfPrimitives';

function* addLayers(drawing: DxfDrawing, sheet: Sheet, job: ExportJob): Generator<void, void> {
  const layers = sheet.layers.filter((layer) => layer.visible);
  const layerNames = createLayerNames(layers.map((layer) => layer.name));
  for (const [layerIndex, { elements: chunks }] of layers.entries()) {
    drawing.addLayer(layerNames[layerIndex]);
    for (const [chunkIndex, elements] of chunks.entries()) {
      for (const element of elements) {
        if (!doBoundsIntersect(getElementBounds(element, sheet), job.pages[0].sheetBounds))
          continue;
        for (const primitive of getDxfPrimitives(element, sheet)) {
          drawing.addPrimitive(primitive, layerNames[layerIndex]);
        }
        yield;
      }
      job.onProgress((layerIndex + (chunkIndex + 1) / chunks.length) / layers.length);
    }
  }
}

/** Writes the visible ink of one sheet as an AutoCAD 2007 DXF, which is UTF-8. */
export const exportDxf: Exporter = async (job, append) => {
  const sheet = await job.content.loadSheet(job.pages[0].source.sheetId);
  const drawing = new DxfDrawing(sheet);
  await runInSlices(addLayers(drawing, sheet, job), job.signal);
  await append(utf8ToBytes(drawing.serialize()));
};

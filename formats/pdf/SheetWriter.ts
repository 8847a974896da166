import type { PDFRef } from '@cantoo/pdf-lib';

import { getElementBounds } from '@/core/elements/elements';
import { getVisiblePrimitives } from '@/core/elements/visiblePrimitives';
import { doBoundsIntersect } from '@/core/geometry/bounds';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import { isPdfSheet } from '@/core/pdf/pdfSheets';
import type { ExportJob } from '@/formats/export/Exporter';
import { hasMultiplyInk } from '@/rendering/drawLayers';
import type { Layer, Sheet, Underlay } from '@/types/document';
import type { Bounds } from '@/types/geometry';
import { runInSlices } from '@/utils/runInSlices';

import { embedUnderlay } from './embedUnderlay';
import { FormWriter } from './FormWriter';
import type { OptionalContent } from './OptionalContent';
import type { PdfResources } from './PdfResources';
import { writePrimitive } from './writePrimitive';

/** Keeps a stroke's outline within 5 µm, the step in which paths are written, with fewer points. */
const DETAIL_PIXEL_SCALE = 2;

/** Each report renders the Export screen. */
const ELEMENTS_PER_PROGRESS_REPORT = 250;

/** Turns the sheets of one document into forms in sheet pixels. */
export class SheetWriter {
  /** By asset id, so that sheets over one image share it. */
  private readonly underlayRefs = new Map<string, PDFRef>();

  constructor(
    private readonly resources: PdfResources,
    private readonly optionalContent: OptionalContent,
    private readonly job: ExportJob,
  ) {}

  /** Returns a form of the visible underlay and layers within `bounds`, without a PDF page. */
  async writeSheet(
    sheet: Sheet,
    bounds: Bounds,
    onProgress: (fraction: number) => void,
  ): Promise<PDFRef> {
    const form = new FormWriter(this.resources.context);
    const layers = sheet.layers.filter((layer) => layer.visible && layer.elements.length > 0);
    const elementCount = layers.flatMap((layer) => layer.elements.flat()).length;
    let visitedCount = 0;
    const onElement = (): void => {
      if (++visitedCount % ELEMENTS_PER_PROGRESS_REPORT === 0)
        onProgress(visitedCount / elementCount);
    };

    if (sheet.underlay?.visible && !isPdfSheet(sheet)) {
      form.paintObject(await this.writeUnderlay(sheet.underlay, bounds), {});
    }
    for (const layer of layers) {
      const ref = await runInSlices(
        this.writeLayer(sheet, layer, bounds, onElement),
        this.job.signal,
      );
      const state = this.resources.getGraphicsState(layer.opacity / 100, layer.blend);
      form.paintObject(ref, { state });
    }
    return form.finish(bounds);
  }

  private async writeUnderlay(underlay: Underlay, bounds: Bounds): Promise<PDFRef> {
    const { context } = this.resources;
    const ref =
      this.underlayRefs.get(underlay.assetId) ?? (await embedUnderlay(context, underlay, this.job));
    this.underlayRefs.set(underlay.assetId, ref);
    const form = new FormWriter(context);
    form.paintObject(ref, {
      matrix: getPlacementMatrix(underlay.placement),
      state: this.resources.getGraphicsState(underlay.opacity / 100, 'normal'),
    });
    return form.finish(bounds, { OC: this.optionalContent.getGroup('Underlay') });
  }

  private *writeLayer(
    sheet: Sheet,
    layer: Layer,
    bounds: Bounds,
    onElement: () => void,
  ): Generator<void, PDFRef> {
    const form = new FormWriter(this.resources.context);
    const elements = layer.elements.flat();
    for (const element of elements) {
      onElement();
      if (!doBoundsIntersect(getElementBounds(element, sheet), bounds)) continue;
      for (const primitive of getVisiblePrimitives(element, sheet, DETAIL_PIXEL_SCALE)) {
        writePrimitive(form, primitive, this.resources);
      }
      yield;
    }
    // The same three cases as rendering/saveLayerGroup.ts.
    const isGroup = layer.opacity < 100 || layer.blend !== 'normal';
    const isIsolated = layer.blend !== 'normal' || !hasMultiplyInk(elements);
    return form.finish(bounds, {
      OC: this.optionalContent.getGroup(layer.name),
      Group: isGroup ? { S: 'Transparency', I: isIsolated } : undefined,
    });
  }
}

import { PDFDocument, PrintScaling, type PDFRef } from '@cantoo/pdf-lib';

import { getPaperBounds } from '@/core/document/sheetBounds';
import type { PageLayout } from '@/core/export/PageLayout';
import { getPlacementMatrix } from '@/core/geometry/matrix';
import { appendParts } from '@/formats/export/appendParts';
import type { Exporter } from '@/formats/export/Exporter';
import { runInSlices, throwIfAborted } from '@/utils/runInSlices';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { addBookmarks } from './addBookmarks';
import { addMeasureViewport } from './addMeasureViewport';
import { createPage, paintForm, type SheetPage } from './createPage';
import { FormWriter } from './FormWriter';
import { OptionalContent } from './OptionalContent';
import { OriginalPages } from './original/OriginalPages';
import { PdfResources } from './PdfResources';
import { serializeDocument } from './serializeDocument';
import { SheetWriter } from './SheetWriter';
import { writePrimitive } from './writePrimitive';

const APP_NAME = 'Plumbleaf';

function* paintPage(
  { page, matrix }: SheetPage,
  layout: PageLayout,
  sheetRef: PDFRef,
  resources: PdfResources,
): Generator<void, void> {
  const form = new FormWriter(resources.context);
  form.paintObject(sheetRef, { matrix: getPlacementMatrix(layout.placement) });
  for (const primitive of layout.framePrimitives) {
    writePrimitive(form, primitive, resources);
    yield;
  }
  paintForm(page, form.finish(getPaperBounds(layout.paper)), matrix);
}

export const exportPdf: Exporter = async (job, append) => {
  const document = await PDFDocument.create();
  const resources = await PdfResources.create(document.context, job.content.resources);
  const optionalContent = new OptionalContent(document);
  const sheetWriter = new SheetWriter(resources, optionalContent, job);
  const originalPages = new OriginalPages(document, resources, optionalContent, job);

  for (const [index, layout] of job.pages.entries()) {
    await yieldToEventLoop();
    throwIfAborted(job.signal);
    const sheet = await job.content.loadSheet(layout.source.sheetId);
    const sheetPage = (await originalPages.addPage(layout)) ?? createPage(document, layout);
    const reportProgress = (fraction: number): void =>
      job.onProgress((index + fraction) / job.pages.length);
    const sheetRef = await sheetWriter.writeSheet(sheet, layout.sheetBounds, reportProgress);
    await runInSlices(paintPage(sheetPage, layout, sheetRef, resources), job.signal);
    addMeasureViewport(sheetPage, layout);
    reportProgress(1);
  }

  await resources.embedFonts();
  optionalContent.addToCatalog();
  const sheetNames = job.pages.map((layout) => layout.source.name);
  addBookmarks(document, sheetNames);
  document.setTitle(job.title);
  document.setCreator(APP_NAME);
  document.setProducer(APP_NAME);
  // Print dialogs otherwise default to "fit to page", which changes the scale.
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  await appendParts(serializeDocument(document.context), append, job.signal);
};

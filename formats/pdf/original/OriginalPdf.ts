import { PDFArray, PDFDocument, PDFName, type PDFObject, type PDFRef } from '@cantoo/pdf-lib';

import type { PageLayout } from '@/core/export/PageLayout';
import { paintForm, type SheetPage } from '@/formats/pdf/createPage';
import { FormWriter } from '@/formats/pdf/FormWriter';
import type { OptionalContent } from '@/formats/pdf/OptionalContent';
import type { PdfResources } from '@/formats/pdf/PdfResources';
import { runInSlices } from '@/utils/runInSlices';

import { copyAnnotations, type PageCopy } from './copyAnnotations';
import { createPageCopy } from './createPageCopy';
import { readNamedDestinations } from './destinations';
import { embedPageContent } from './embedPageContent';
import { lookUpDict } from './lookUp';
import { ObjectCopier } from './ObjectCopier';
import { readPageGeometry } from './pageGeometry';

/** One imported PDF, whose pages go into the export as they are: vectors, text and annotations. */
export class OriginalPdf {
  private readonly contentRefs = new Map<number, PDFRef>();
  private readonly pageCopies: PageCopy[] = [];

  private constructor(
    private readonly source: PDFDocument,
    private readonly document: PDFDocument,
    private readonly copier: ObjectCopier,
  ) {}

  /** `pageNumbers` holds every page that will be added to `document`. */
  static async load(
    bytes: Uint8Array,
    pageNumbers: ReadonlySet<number>,
    document: PDFDocument,
  ): Promise<OriginalPdf> {
    const source = await PDFDocument.load(bytes, { updateMetadata: false });
    const isPartial = pageNumbers.size < source.getPageCount();
    return new OriginalPdf(source, document, new ObjectCopier(source, document.context, isPartial));
  }

  /** Appends a page that shows the original at `opacity`, in 0..1. */
  async addPage(
    { pageNumber, opacity }: { pageNumber: number; opacity: number },
    layout: PageLayout,
    { resources, signal }: { resources: PdfResources; signal?: AbortSignal },
  ): Promise<SheetPage> {
    const { context } = this.document;
    const original = this.source.getPage(pageNumber - 1).node;
    const contentRef =
      this.contentRefs.get(pageNumber) ??
      (await runInSlices(embedPageContent(original, this.copier, context), signal));
    this.contentRefs.set(pageNumber, contentRef);

    const pageCopy = createPageCopy(this.document, original, layout, this.copier);
    this.pageCopies.push(pageCopy);
    let formRef = contentRef;
    if (opacity < 1) {
      // A group, so that the page fades as a whole and overlapping lines do not show through.
      const { cropBox } = readPageGeometry(original);
      const group = new FormWriter(context);
      group.paintObject(contentRef, {});
      const groupRef = group.finish(cropBox, { Group: { S: 'Transparency', I: true } });
      const faded = new FormWriter(context);
      faded.paintObject(groupRef, { state: resources.getGraphicsState(opacity, 'normal') });
      formRef = faded.finish(cropBox);
    }
    paintForm(pageCopy.page, formRef, pageCopy.moveMatrix ?? [1, 0, 0, 1, 0, 0]);
    return pageCopy;
  }

  /** Call once, after the last `addPage`: a link may lead to any page. */
  finish(optionalContent: OptionalContent): void {
    const { copier, pageCopies } = this;
    const namedDestinations = readNamedDestinations(this.source.catalog);
    for (const pageCopy of pageCopies) {
      copyAnnotations(pageCopy, { copier, namedDestinations, pageCopies });
    }
    this.addOptionalContent(optionalContent);
  }

  /** Without their default state, the layers that the original hides would show. */
  private addOptionalContent(optionalContent: OptionalContent): void {
    const properties = lookUpDict(this.source.catalog, 'OCProperties');
    const defaults = lookUpDict(properties, 'D');
    const getRefs = (array: PDFObject | undefined): PDFObject[] =>
      array instanceof PDFArray ? array.asArray() : [];
    const onRefs = getRefs(defaults?.lookup(PDFName.of('ON')));
    const offRefs = getRefs(defaults?.lookup(PDFName.of('OFF')));
    const isOffByDefault = defaults?.lookup(PDFName.of('BaseState')) === PDFName.of('OFF');
    for (const ref of getRefs(properties?.lookup(PDFName.of('OCGs')))) {
      const copiedRef = this.copier.findCopy(ref);
      const isOff = offRefs.includes(ref) || (isOffByDefault && !onRefs.includes(ref));
      if (copiedRef) optionalContent.addOriginalGroup(copiedRef, !isOff);
    }
  }
}

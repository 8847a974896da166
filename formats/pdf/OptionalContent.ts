import { PDFHexString, PDFName, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

/** The layers that a PDF reader lists. Layers with one name share a switch across the whole set. */
export class OptionalContent {
  private readonly groups = new Map<string, PDFRef>();

  constructor(private readonly document: PDFDocument) {}

  getGroup(name: string): PDFRef {
    const { context } = this.document;
    const group =
      this.groups.get(name) ??
      context.register(context.obj({ Type: 'OCG', Name: PDFHexString.fromText(name) }));
    this.groups.set(name, group);
    return group;
  }

  /** Call once, after the last `getGroup`. */
  addToCatalog(): void {
    if (this.groups.size === 0) return;
    const { catalog, context } = this.document;
    const topFirst = [...this.groups.values()].reverse();
    catalog.set(
      PDFName.of('OCProperties'),
      context.obj({ OCGs: topFirst, D: { Order: topFirst } }),
    );
  }
}

import { PDFHexString, PDFName, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

/** The layers that a PDF reader lists. Layers with one name share a switch across the whole set. */
export class OptionalContent {
  private readonly groups = new Map<string, PDFRef>();
  private readonly originalGroups: { ref: PDFRef; isOn: boolean }[] = [];

  constructor(private readonly document: PDFDocument) {}

  getGroup(name: string): PDFRef {
    const { context } = this.document;
    const group =
      this.groups.get(name) ??
      context.register(context.obj({ Type: 'OCG', Name: PDFHexString.fromText(name) }));
    this.groups.set(name, group);
    return group;
  }

  /** Lists a layer of an imported PDF below the sheets' own. */
  addOriginalGroup(ref: PDFRef, isOn: boolean): void {
    this.originalGroups.push({ ref, isOn });
  }

  /** Call once, after the last `getGroup`. */
  addToCatalog(): void {
    const { catalog, context } = this.document;
    const topFirst = [...this.groups.values()]
      .reverse()
      .concat(this.originalGroups.map(({ ref }) => ref));
    if (topFirst.length === 0) return;
    const offRefs = this.originalGroups.filter(({ isOn }) => !isOn).map(({ ref }) => ref);
    catalog.set(
      PDFName.of('OCProperties'),
      context.obj({ OCGs: topFirst, D: { Order: topFirst, OFF: offRefs } }),
    );
  }
}

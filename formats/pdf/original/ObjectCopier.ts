import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNull,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFDocument,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { decodeContent, decodeContentInSteps } from './decodeContent';
import { findUsedNames } from './findUsedNames';
import { getAnnotations, getStreams, lookUpDict } from './lookUp';

const createNames = (...texts: string[]): Set<PDFObject | undefined> =>
  new Set(texts.map((text) => PDFName.of(text)));

const DOCUMENT_TYPES = createNames('Catalog', 'Pages', 'Page', 'StructTreeRoot', 'StructElem');
/** Private data of the authoring program, and indices into a structure tree that is not copied. */
const OMITTED_KEYS = createNames('PieceInfo', 'StructParent', 'StructParents');
/** Content uses these resources only by name. Color spaces also apply implicitly. */
const NAMED_CATEGORIES = createNames(
  'XObject',
  'Pattern',
  'Shading',
  'Font',
  'ExtGState',
  'Properties',
);

/**
 * Copies objects of an imported PDF into the export, each one once. Unlike pdf-lib's copier, it
 * never follows a reference to a page, an annotation or a form field, through which the pages that
 * were left out would enter the file.
 */
export class ObjectCopier {
  private readonly copiedRefs = new Map<PDFRef, PDFRef>();
  private readonly annotations: ReadonlySet<PDFObject | undefined>;

  /** With `isPartial`, resources that the copied content does not name are left out. */
  constructor(
    private readonly source: PDFDocument,
    private readonly destination: PDFContext,
    private readonly isPartial: boolean,
  ) {
    this.annotations = new Set(source.getPages().flatMap(({ node }) => getAnnotations(node)));
  }

  findCopy(ref: PDFObject): PDFRef | undefined {
    return ref instanceof PDFRef ? this.copiedRefs.get(ref) : undefined;
  }

  copy(object: PDFObject): PDFObject {
    if (object instanceof PDFRef) return this.copyReference(object);
    if (object instanceof PDFDict) return this.copyDict(object);
    if (object instanceof PDFArray) {
      return this.destination.obj(object.asArray().map((item) => this.copy(item)));
    }
    if (object instanceof PDFRawStream) {
      return PDFRawStream.of(this.copyDict(object.dict, [object]), object.contents);
    }
    return object;
  }

  /** `streams` is the page's content. */
  *copyPageResources(
    resources: PDFDict,
    streams: readonly PDFRawStream[],
  ): Generator<void, PDFDict> {
    if (!this.isPartial) return this.copyDict(resources);
    const contents: Uint8Array[] = [];
    for (const stream of streams) contents.push(yield* decodeContentInSteps(stream));
    return this.copyUsedResources(resources, contents);
  }

  /** Pages often share one dictionary that lists the images and forms of all of them. */
  private copyUsedResources(resources: PDFDict, contents: readonly Uint8Array[]): PDFDict {
    const usedNames = findUsedNames(contents, resources);
    const usedResources = resources.clone();
    for (const category of resources.keys().filter((key) => NAMED_CATEGORIES.has(key))) {
      const entries = lookUpDict(resources, category.decodeText())?.entries() ?? [];
      const usedEntries = new Map(entries.filter(([name]) => usedNames.has(name)));
      usedResources.set(category, PDFDict.fromMapWithContext(usedEntries, resources.context));
    }
    return this.copyDict(usedResources);
  }

  /** `streams` is the content that uses the dictionary's resources: by default, a Type 3 font's. */
  private copyDict(dict: PDFDict, streams = getGlyphStreams(dict)): PDFDict {
    const copy = this.destination.obj({});
    for (const [key, value] of dict.entries()) {
      if (OMITTED_KEYS.has(key)) continue;
      const resources =
        this.isPartial && key === PDFName.Resources && lookUpDict(dict, 'Resources');
      copy.set(
        key,
        resources
          ? this.copyUsedResources(resources, streams.map(decodeContent))
          : this.copy(value),
      );
    }
    return copy;
  }

  private copyReference(ref: PDFRef): PDFObject {
    const copiedRef = this.copiedRefs.get(ref);
    if (copiedRef) return copiedRef;
    const object = this.source.context.lookup(ref);
    if (!object || this.isDocumentPart(object)) return PDFNull;
    const newRef = this.destination.nextRef();
    this.copiedRefs.set(ref, newRef);
    this.destination.assign(newRef, this.copy(object));
    return newRef;
  }

  private isDocumentPart(object: PDFObject): boolean {
    if (!(object instanceof PDFDict)) return false;
    const isFormField = object.has(PDFName.of('FT')) || object.has(PDFName.of('Kids'));
    return (
      isFormField || this.annotations.has(object) || DOCUMENT_TYPES.has(object.lookup(PDFName.Type))
    );
  }
}

function getGlyphStreams(font: PDFDict): PDFRawStream[] {
  const glyphs = lookUpDict(font, 'CharProcs')?.values() ?? [];
  return glyphs.flatMap((glyph) => getStreams(font.context.lookup(glyph)));
}

import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
  type PDFObject,
  type PDFPageLeaf,
} from '@cantoo/pdf-lib';

// Imported files break the specification in many ways, and pdf-lib's typed lookups throw on an
// entry of the wrong type. These treat such an entry as missing, as PDF readers do.

export function lookUpDict(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  const value = dict?.lookup(PDFName.of(key));
  return value instanceof PDFDict ? value : undefined;
}

export function lookUpInherited(page: PDFPageLeaf, key: string): PDFObject | undefined {
  return page.context.lookup(page.getInheritableAttribute(PDFName.of(key)));
}

/** Returns the items of an array with references resolved, and none for any other object. */
export function getItems(object: PDFObject | undefined): (PDFObject | undefined)[] {
  if (!(object instanceof PDFArray)) return [];
  return object.asArray().map((_, index) => object.lookup(index));
}

export function getNumbers(object: PDFObject | undefined): number[] {
  return getItems(object)
    .filter((item) => item instanceof PDFNumber)
    .map((item) => item.asNumber());
}

/** A page's /Contents is one stream, an array of streams, or missing. */
export function getStreams(object: PDFObject | undefined): PDFRawStream[] {
  return [object, ...getItems(object)].filter((item) => item instanceof PDFRawStream);
}

export function getAnnotations(page: PDFDict): PDFDict[] {
  return getItems(page.lookup(PDFName.Annots)).filter((item) => item instanceof PDFDict);
}

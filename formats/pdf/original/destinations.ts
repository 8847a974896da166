import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFCatalog,
  type PDFObject,
} from '@cantoo/pdf-lib';

import { getItems, lookUpDict } from './lookUp';

export type NamedDestinations = ReadonlyMap<string, PDFObject | undefined>;

function getNameText(object: PDFObject | undefined): string | undefined {
  const isText =
    object instanceof PDFName || object instanceof PDFString || object instanceof PDFHexString;
  return isText ? object.decodeText() : undefined;
}

/** Reads both the name tree and the older dictionary. */
export function readNamedDestinations(catalog: PDFCatalog): NamedDestinations {
  const destinations = new Map<string, PDFObject | undefined>();
  for (const [name, value] of lookUpDict(catalog, 'Dests')?.entries() ?? []) {
    destinations.set(name.decodeText(), catalog.context.lookup(value));
  }
  const nodes = new Set<PDFObject | undefined>([lookUpDict(lookUpDict(catalog, 'Names'), 'Dests')]);
  for (const node of nodes) {
    if (!(node instanceof PDFDict)) continue;
    getItems(node.lookup(PDFName.of('Kids'))).forEach((child) => nodes.add(child));
    const pairs = getItems(node.lookup(PDFName.of('Names')));
    for (let index = 0; index < pairs.length; index += 2) {
      destinations.set(getNameText(pairs[index]) ?? '', pairs[index + 1]);
    }
  }
  return destinations;
}

/**
 * Returns the page and the view that a link to the same document leads to: an empty array when the
 * link is broken, and null for any other annotation.
 */
export function findDestination(
  annotation: PDFDict,
  namedDestinations: NamedDestinations,
): (PDFObject | undefined)[] | null {
  const action = lookUpDict(annotation, 'A');
  const isGoTo = action?.lookup(PDFName.of('S')) === PDFName.of('GoTo');
  const target = isGoTo ? action.lookup(PDFName.of('D')) : annotation.lookup(PDFName.of('Dest'));
  if (!target) return null;
  const named =
    target instanceof PDFArray ? target : namedDestinations.get(getNameText(target) ?? '');
  return getItems(named instanceof PDFDict ? named.lookup(PDFName.of('D')) : named);
}

import { PDFName, type PDFDict } from '@cantoo/pdf-lib';

import { decodeContent } from './decodeContent';
import { getStreams, lookUpDict } from './lookUp';

const SLASH = '/'.charCodeAt(0);
const NAME_TERMINATORS = new Set([...'\0\t\n\f\r ()<>[]{}/%'].map((text) => text.charCodeAt(0)));
/** The limit of the PDF specification. Inline image data can look like a longer name. */
const MAX_NAME_LENGTH = 127;

function findNames(bytes: Uint8Array): PDFName[] {
  const texts = new Set<string>();
  for (let start = bytes.indexOf(SLASH); start >= 0; start = bytes.indexOf(SLASH, start + 1)) {
    const maxEnd = Math.min(bytes.length, start + 1 + MAX_NAME_LENGTH);
    let end = start + 1;
    while (end < maxEnd && !NAME_TERMINATORS.has(bytes[end])) end++;
    texts.add(String.fromCharCode(...bytes.subarray(start + 1, end)));
  }
  // `PDFName.of` decodes only upper-case escapes, while the parser decodes both cases.
  return [...texts].map((text) =>
    PDFName.of(text.replace(/#../g, (escape) => escape.toUpperCase())),
  );
}

/** Returns every name in the decoded `contents`, and in the forms they paint that inherit `resources`. */
export function findUsedNames(contents: readonly Uint8Array[], resources: PDFDict): Set<PDFName> {
  const names = new Set(contents.flatMap(findNames));
  const xObjects = lookUpDict(resources, 'XObject');
  // Iterating a set also visits the entries that are added meanwhile.
  for (const name of names) {
    const [stream] = getStreams(xObjects?.lookup(name));
    const isForm = stream?.dict.lookup(PDFName.of('Subtype')) === PDFName.of('Form');
    if (isForm && !lookUpDict(stream.dict, 'Resources')) {
      findNames(decodeContent(stream)).forEach((inheritedName) => names.add(inheritedName));
    }
  }
  return names;
}

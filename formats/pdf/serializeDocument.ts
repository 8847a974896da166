import {
  PDFCrossRefSection,
  PDFStream,
  PDFTrailer,
  PDFTrailerDict,
  type PDFContext,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { utf8ToBytes } from '@noble/hashes/utils.js';

type Serializable = Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>;

/** Ends with a line feed. */
function serializeLine(value: Serializable): Uint8Array {
  const bytes = new Uint8Array(value.sizeInBytes() + 1);
  bytes[value.copyBytesInto(bytes, 0)] = '\n'.charCodeAt(0);
  return bytes;
}

function serializeObject(object: PDFObject): Uint8Array[] {
  if (!(object instanceof PDFStream)) return [serializeLine(object)];
  object.updateDict();
  return [
    serializeLine(object.dict),
    utf8ToBytes('stream\n'),
    object.getContents(),
    utf8ToBytes('\nendstream\n'),
  ];
}

/**
 * Yields the file in parts. pdf-lib's `save` copies every stream byte by byte into one buffer, which
 * takes seconds for an imported set, doubles its memory and cannot be cancelled.
 */
export function* serializeDocument(context: PDFContext): Generator<Uint8Array, void> {
  const header = serializeLine(context.header);
  yield header;
  let offset = header.length;
  const crossReferences = PDFCrossRefSection.create();
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    crossReferences.addEntry(ref, offset);
    const opening = utf8ToBytes(`${ref.objectNumber} ${ref.generationNumber} obj\n`);
    for (const part of [opening, ...serializeObject(object), utf8ToBytes('endobj\n')]) {
      offset += part.length;
      yield part;
    }
  }
  const { Root, Info } = context.trailerInfo;
  const trailerDict = context.obj({ Size: context.largestObjectNumber + 1, Root, Info });
  yield serializeLine(crossReferences);
  yield serializeLine(PDFTrailerDict.of(trailerDict));
  yield serializeLine(PDFTrailer.forLastCrossRefSectionOffset(offset));
}

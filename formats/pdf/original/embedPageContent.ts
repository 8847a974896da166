import {
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFContext,
  type PDFPageLeaf,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { concatBytes } from '@noble/hashes/utils.js';
import { Zlib } from 'fflate';

import { decodeContentInSteps } from './decodeContent';
import { getStreams, lookUpInherited } from './lookUp';
import type { ObjectCopier } from './ObjectCopier';
import { getBoxArray, readPageGeometry } from './pageGeometry';

const COMPRESSION_STEP_BYTE_COUNT = 65_536;
const LINE_FEED = Uint8Array.of(0x0a);

function* joinStreams(streams: readonly PDFRawStream[]): Generator<void, Uint8Array> {
  const chunks: Uint8Array[] = [];
  const compressor = new Zlib({ level: 1 }, (chunk) => chunks.push(chunk));
  for (const stream of streams) {
    const bytes = yield* decodeContentInSteps(stream);
    for (let offset = 0; offset < bytes.length; offset += COMPRESSION_STEP_BYTE_COUNT) {
      compressor.push(bytes.subarray(offset, offset + COMPRESSION_STEP_BYTE_COUNT));
      yield;
    }
    compressor.push(LINE_FEED);
  }
  compressor.push(LINE_FEED, true);
  return concatBytes(...chunks);
}

/**
 * Returns a form with the content of `page`, in the page's own user space. A form, unlike a q/Q
 * pair, confines the graphics state even of content that leaves its own q unbalanced.
 */
export function* embedPageContent(
  page: PDFPageLeaf,
  copier: ObjectCopier,
  context: PDFContext,
): Generator<void, PDFRef> {
  const streams = getStreams(page.lookup(PDFName.Contents));
  const resources = lookUpInherited(page, 'Resources');
  const dict = context.obj({
    Type: 'XObject',
    Subtype: 'Form',
    BBox: getBoxArray(readPageGeometry(page).cropBox),
    Resources:
      resources instanceof PDFDict ? yield* copier.copyPageResources(resources, streams) : {},
  });
  if (streams.length !== 1) {
    dict.set(PDFName.of('Filter'), PDFName.FlateDecode);
    return context.register(PDFRawStream.of(dict, yield* joinStreams(streams)));
  }
  // A single stream keeps its encoding, which saves decoding it.
  for (const key of [PDFName.of('Filter'), PDFName.of('DecodeParms')]) {
    const value = streams[0].dict.get(key);
    if (value) dict.set(key, copier.copy(value));
  }
  return context.register(PDFRawStream.of(dict, streams[0].contents));
}

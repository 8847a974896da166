import '@/testing/installPhoneTextDecoder';

import { PDFDocument, PDFHexString, PDFName } from '@cantoo/pdf-lib';

import { serializeDocument } from './serializeDocument';

async function serializeSample() {
  const document = await PDFDocument.create();
  const { context } = document;
  const stream = context.stream(Uint8Array.of(0, 10, 255), { Label: PDFHexString.fromText('é') });
  document.addPage().node.set(PDFName.of('Sample'), context.register(stream));
  return Buffer.concat([...serializeDocument(context)]);
}

it('keeps the bytes of a stream', async () => {
  const document = await PDFDocument.load(Uint8Array.from(await serializeSample()));
  const { contents } = document.getPage(0).node.lookup(PDFName.of('Sample'));
  expect([...contents]).toEqual([0, 10, 255]);
});

// Readers repair a wrong table without an error, so no rendering test would notice one.
it('lists the offset of every object in the table that the trailer points at', async () => {
  const text = (await serializeSample()).toString('latin1');
  const table = text.slice(Number(/startxref\n(\d+)/.exec(text)[1]));
  const actual = [...table.matchAll(/^(\d{10}) 00000 n/gm)].map((match) => Number(match[1]));
  const expected = [...text.matchAll(/^\d+ 0 obj/gm)].map((match) => match.index);
  expect(table).toMatch(/^xref/);
  expect(actual).toEqual(expected);
});

import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';

const A1_PT = [2383.94, 1683.78];

/**
 * Builds a PDF from page descriptions: `size` in points, `text` near the bottom left, `content` as
 * raw operators (an array makes several streams), and any other key as an entry of the page.
 * `edit` receives the document before it is saved.
 */
export async function createPdfBytes(pages, edit = async (_document) => {}) {
  const document = await PDFDocument.create();
  const { context } = document;
  const font = context.register(
    context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' }),
  );
  for (const { size = [600, 400], text, content = '', ...entries } of pages) {
    const { node } = document.addPage(size);
    const parts = [content].flat();
    if (text) parts[0] = `BT /F1 14 Tf 20 20 Td (${text}) Tj ET ${parts[0]}`;
    const refs = parts.map((part) => context.register(context.flateStream(part)));
    const allEntries = { Contents: refs, Resources: { Font: { F1: font } }, ...entries };
    for (const [key, value] of Object.entries(allEntries))
      node.set(PDFName.of(key), context.obj(value));
  }
  await edit(document);
  return document.save({ addDefaultPage: false });
}

export async function createPdf(...args: Parameters<typeof createPdfBytes>) {
  return Buffer.from(await createPdfBytes(...args));
}

export function addAnnotation(document, pageIndex, entries) {
  const ref = document.context.register(document.context.obj({ Type: 'Annot', ...entries }));
  document.getPage(pageIndex).node.addAnnot(ref);
  return ref;
}

export function addComment(document, pageIndex, text, Rect = [100, 100, 120, 120]) {
  return addAnnotation(document, pageIndex, {
    Subtype: 'Text',
    Contents: PDFString.of(text),
    Rect,
  });
}

/** Page `n` reads "Drawing n" and "Scale 1:50", and has a black square in the nth of ten columns. */
export function createDrawingSet(pageCount, size = A1_PT) {
  const side = size[0] / 10;
  const pages = Array.from({ length: pageCount }, (_, index) => ({
    size,
    text: `Drawing ${index + 1}  Scale 1:50`,
    content: `${(index % 10) * side} ${(size[1] - side) / 2} ${side} ${side} re f`,
  }));
  return createPdf(pages);
}

export function createEncryptedPdf(passwords) {
  return createPdf(
    [{ text: 'Confidential plan', content: '200 100 200 200 re f' }],
    async (document) => document.encrypt(passwords),
  );
}

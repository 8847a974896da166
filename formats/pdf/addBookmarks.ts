import { PDFHexString, PDFName, type PDFDocument } from '@cantoo/pdf-lib';

/** `titles` has one entry per page. */
export function addBookmarks(document: PDFDocument, titles: readonly string[]): void {
  const { catalog, context } = document;
  const rootRef = context.nextRef();
  const refs = titles.map(() => context.nextRef());
  refs.forEach((ref, index) => {
    const bookmark = context.obj({
      Title: PDFHexString.fromText(titles[index]),
      Parent: rootRef,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      Dest: [document.getPage(index).ref, 'Fit'],
    });
    context.assign(ref, bookmark);
  });
  const root = { Type: 'Outlines', First: refs[0], Last: refs.at(-1), Count: refs.length };
  context.assign(rootRef, context.obj(root));
  catalog.set(PDFName.of('Outlines'), rootRef);
}

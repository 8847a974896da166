import '@/testing/installPhoneTextDecoder';

import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream, PDFString } from '@cantoo/pdf-lib';
import { randomBytes } from 'node:crypto';

import { createMark, createPdfSheet, exportMarkup } from '@/testing/createPdfExport';
import { addAnnotation, addComment, createPdf } from '@/testing/pdfFixtures';
import { listPdfImages, readPdfText } from '@/testing/poppler';
import { renderPdfRegion } from '@/testing/popplerGeometry';

const SQUARE = '0 390 10 10 re f';
const readCornerGray = (pdf) => renderPdfRegion(pdf, [4, 4, 1, 1])[0].color[0];
const createSheets = (...pageNumbers) =>
  pageNumbers.map((pageNumber) => createPdfSheet({ pageNumber }));

async function readAnnotations(pdf, pageIndex = 0) {
  const annotations = (await PDFDocument.load(pdf)).getPage(pageIndex).node.Annots();
  return annotations.asArray().map((_, index) => annotations.lookup(index));
}

async function readComments(pdf, pageIndex = 0) {
  const annotations = await readAnnotations(pdf, pageIndex);
  return annotations.map((annotation) => annotation.lookup(PDFName.of('Contents')).decodeText());
}

/** Every object of the file, reachable or not, with its stream decoded. */
async function dumpObjects(pdf) {
  const objects = (await PDFDocument.load(pdf)).context.enumerateIndirectObjects();
  const dumpObject = (object) =>
    object instanceof PDFRawStream
      ? Buffer.from(decodePDFRawStream(object).decode()).toString('latin1')
      : object.toString();
  return objects.map(([, object]) => dumpObject(object)).join('\n');
}

function addForm({ context }, content, entries = {}) {
  return context.register(
    context.stream(content, { Subtype: 'Form', BBox: [0, 0, 600, 400], ...entries }),
  );
}

function setResources(document, resources) {
  document.getPages().forEach(({ node }) => node.set(PDFName.Resources, resources));
}

it('keeps the text of the original, and adds no image', async () => {
  const pdf = await exportMarkup(await createPdf([{ text: 'Ground floor' }]), createSheets(1));
  expect(readPdfText(pdf)).toContain('Ground floor');
  expect(listPdfImages(pdf)).not.toMatch(/\d+ +image/);
});

it('keeps two existing comments beside new ink', async () => {
  const asset = await createPdf([{}], (document) =>
    ['First', 'Second'].forEach((text) => addComment(document, 0, text)),
  );
  const pdf = await exportMarkup(asset, [createPdfSheet({ elements: [createMark(50, 50)] })]);
  expect(await readComments(pdf)).toEqual(['First', 'Second']);
});

it('keeps a reply attached to its comment', async () => {
  const asset = await createPdf([{}], (document) =>
    addAnnotation(document, 0, {
      Subtype: 'Text',
      Rect: [0, 0, 9, 9],
      IRT: addComment(document, 0, 'First'),
    }),
  );
  const [comment, reply] = await readAnnotations(await exportMarkup(asset, createSheets(1)));
  expect(reply.lookup(PDFName.of('IRT'))).toBe(comment);
});

it('stores an image of 1 MB that 40 pages share once', async () => {
  const asset = await createPdf(Array(40).fill({ content: '/Logo Do' }), (document) => {
    const { context } = document;
    const entries = {
      Subtype: 'Image',
      Width: 1024,
      Height: 1024,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    };
    const Logo = context.register(context.stream(new Uint8Array(randomBytes(1024 ** 2)), entries));
    setResources(document, context.obj({ XObject: { Logo } }));
  });
  const pdf = await exportMarkup(
    asset,
    createSheets(...Array.from({ length: 40 }, (_, index) => index + 1)),
  );
  expect(pdf.length / 1024 ** 2).toBeGreaterThan(1);
  expect(pdf.length / 1024 ** 2).toBeLessThan(2);
});

it('gives two sheets over one page their own markup', async () => {
  const sheets = [createPdfSheet({ elements: [createMark(4.5, 4.5)] }), createPdfSheet()];
  const pdf = await exportMarkup(await createPdf([{}]), sheets);
  const greens = [1, 2].map(
    (pageNumber) => renderPdfRegion(pdf, [4, 4, 1, 1], 1, pageNumber)[0].color[1],
  );
  expect(greens).toEqual([0, 255]);
});

it('gives two sheets over one page its comments', async () => {
  const asset = await createPdf([{}], (document) => addComment(document, 0, 'First'));
  expect(await readComments(await exportMarkup(asset, createSheets(1, 1)), 1)).toEqual(['First']);
});

it('leaves a hidden page and its comments out of the file', async () => {
  const asset = await createPdf([{ text: 'Secret' }], (document) =>
    addComment(document, 0, 'Secret'),
  );
  const pdf = await exportMarkup(asset, [createPdfSheet({ underlay: { visible: false } })]);
  expect(await dumpObjects(pdf)).not.toContain('Secret');
});

it('fades a translucent page as a whole', async () => {
  const asset = await createPdf([{ content: `${SQUARE} ${SQUARE}` }]);
  const pdf = await exportMarkup(asset, [createPdfSheet({ underlay: { opacity: 40 } })]);
  expect(readCornerGray(pdf)).toBeCloseTo(153, -1);
});

it('keeps a layer that the original switches off hidden', async () => {
  const asset = await createPdf([{ content: `/OC /Grid BDC ${SQUARE} EMC` }], (document) => {
    const { context, catalog } = document;
    const Grid = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Grid') }));
    catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [Grid], D: { OFF: [Grid] } }));
    setResources(document, context.obj({ Properties: { Grid } }));
  });
  expect(readCornerGray(await exportMarkup(asset, createSheets(1)))).toBe(255);
});

it('points a named link at the exported copy of its page', async () => {
  const asset = await createPdf([{}, {}, {}], (document) => {
    const Dests = { Names: [PDFString.of('detail'), [document.getPage(2).ref, 'Fit']] };
    document.catalog.set(PDFName.of('Names'), document.context.obj({ Dests }));
    addAnnotation(document, 0, {
      Subtype: 'Link',
      Rect: [0, 0, 9, 9],
      A: { S: 'GoTo', D: PDFString.of('detail') },
    });
  });
  const pdf = await exportMarkup(asset, createSheets(1, 3));
  const [link] = await readAnnotations(pdf);
  expect(link.lookup(PDFName.of('Dest')).get(0)).toBe((await PDFDocument.load(pdf)).getPage(1).ref);
});

it('keeps a resource that is named at the end of long content', async () => {
  const content = ['q Q '.repeat(50_000) + '/Square', 'Do'];
  const asset = await createPdf([{ content }, {}], (document) =>
    setResources(
      document,
      document.context.obj({ XObject: { Square: addForm(document, SQUARE) } }),
    ),
  );
  expect(readCornerGray(await exportMarkup(asset, createSheets(1)))).toBe(0);
});

describe('a page that is left out', () => {
  it('does not enter the file through a link', async () => {
    const asset = await createPdf([{}, { text: 'Secret' }], (document) =>
      addAnnotation(document, 0, {
        Subtype: 'Link',
        Rect: [0, 0, 9, 9],
        Dest: [document.getPage(1).ref, 'Fit'],
      }),
    );
    expect(await dumpObjects(await exportMarkup(asset, createSheets(1)))).not.toContain('Secret');
  });

  it('does not enter the file through the fields of a form', async () => {
    const asset = await createPdf([{}, {}], (document) => {
      const Parent = document.context.nextRef();
      const widget = {
        Subtype: 'Widget',
        Rect: [0, 0, 9, 9],
        Parent,
        AP: { N: addForm(document, '') },
      };
      const Kids = [0, 1].map((index) =>
        addAnnotation(document, index, { ...widget, V: PDFString.of(index ? 'Secret' : '') }),
      );
      document.context.assign(Parent, document.context.obj({ FT: 'Tx', Kids }));
    });
    expect(await dumpObjects(await exportMarkup(asset, createSheets(1)))).not.toContain('Secret');
  });

  /** One dictionary serves both pages and the outer form. The inner form inherits it. */
  const createSharedResourcesPdf = () =>
    createPdf([{ content: '/Outer Do' }, { content: '/Other Do' }], (document) => {
      const Resources = document.context.nextRef();
      const XObject = {
        Outer: addForm(document, '/Inner Do', { Resources }),
        Inner: addForm(document, '/Square Do'),
        Square: addForm(document, SQUARE),
        Other: addForm(document, '% Secret'),
      };
      document.context.assign(Resources, document.context.obj({ XObject }));
      setResources(document, Resources);
    });

  it('does not enter the file through shared resources', async () => {
    const pdf = await exportMarkup(await createSharedResourcesPdf(), createSheets(1));
    expect(await dumpObjects(pdf)).not.toContain('Secret');
  });

  it('takes no resource away from the exported page', async () => {
    expect(
      readCornerGray(await exportMarkup(await createSharedResourcesPdf(), createSheets(1))),
    ).toBe(0);
  });
});

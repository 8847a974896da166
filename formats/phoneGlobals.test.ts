import { PNG } from 'pngjs';

import { createElementEdit } from '@/core/document/operations';
import { OPEN_PDF, RENDER_PDF } from '@/core/mediaWorker/pdfRequests';
import {
  CLOSE_VIDEO,
  FINISH_VIDEO,
  PATCH_VIDEO,
  START_VIDEO,
} from '@/core/mediaWorker/videoRequests';
import { planElevation } from '@/core/rectification/planElevation';
import { createDispatcher } from '@/media-worker/createDispatcher';
import { createRoute } from '@/media-worker/Handler';
import { createMediaWorker } from '@/services/mediaWorker/createMediaWorker';
import { createExportJob, createLayerWith, createLine } from '@/testing/createExportFixture';
import { createImageUnderlay, createLibraryFixture } from '@/testing/createLibraryFixture';
import { createPdfSheet } from '@/testing/createPdfExport';
import { createTestTimeline, createTimedLine } from '@/testing/createRecordingFixture';
import { createRectangle, createTestFill } from '@/testing/createTestFill';
import { createTestSheet } from '@/testing/createToolDriver';
import { createTestNote, createTestRoom, L_READINGS } from '@/testing/draftingFixtures';
import { runAfterEntry, runWithPhoneGlobals } from '@/testing/phoneGlobals';
import { createPhotoFixture } from '@/testing/photoFixtures';
import { readPdfText } from '@/testing/poppler';
import { createTestInkResources, testImageEncoder } from '@/testing/skia';

import { EXPORT_FORMATS } from './export/exportFormats';
import { importImage } from './images/importImage';
import { openPdfFile } from './pdfImport/openPdfFile';
import { createPdfUnderlaySource } from './pdfImport/pdfUnderlaySource';
import { findPerspective } from './photos/findPerspective';
import { rectifyPhoto } from './photos/rectifyPhoto';
import { exportVideo } from './video/exportVideo';

const PNG_BYTES = new Uint8Array(PNG.sync.write(new PNG({ width: 4, height: 3 })));
const ELEMENTS = [
  createLine({ pen: 'pencil' }, [500, 500, 900, 500]),
  createTestNote('Кухня', { id: 'cyrillic', order: 1 }),
  createTestNote('厨房', { id: 'chinese', order: 2 }),
  createTestRoom(L_READINGS, { order: 3 }),
  createTestFill([createRectangle(0, 0, 300, 300)], { hatch: 'brick', order: 4 }),
];

/** The real client and protocol. Each reply is a request, its result and, optionally, its output. */
function createWorker(replies) {
  const routes = replies.map(([request, result, output]) =>
    createRoute(request, async () => ({
      async default(_, { writeOutput }) {
        if (output) await writeOutput(output);
        return result;
      },
    })),
  );
  return createMediaWorker({
    addInput: async (url) => ({ url, remove: async () => {} }),
    startPage(listener) {
      listener.onLoad();
      return { send: createDispatcher(routes, listener.onMessage), stop() {} };
    },
  });
}

it('hides the globals that only Node has', async () => {
  const actual = await runAfterEntry(async () =>
    ['Buffer', 'WebAssembly', 'crypto'].filter((name) => name in globalThis),
  );
  expect(actual).toEqual([]);
});

it("cannot decode Latin-1 without the entry's polyfill", async () => {
  await expect(runWithPhoneGlobals(async () => new TextDecoder('latin1'))).rejects.toThrow();
});

it.each(EXPORT_FORMATS)('loads and runs the $label exporter', async ({ loadExporter }) => {
  const sheet = createTestSheet({
    paper: { widthMm: 297, heightMm: 210 },
    underlay: createImageUnderlay('asset'),
    layers: [createLayerWith(ELEMENTS)],
  });
  const pageOptions = { hasTitleBlock: true };
  const job = createExportJob([sheet], { dpi: 30, asset: PNG_BYTES, pageOptions });
  let byteCount = 0;

  await runAfterEntry(async () => {
    const exportFile = await loadExporter();
    await exportFile(job, async (bytes) => void (byteCount += bytes.length));
  });

  expect(byteCount).toBeGreaterThan(500);
});

it('copies a page of an imported PDF', async () => {
  let pdf;

  await runAfterEntry(async () => {
    const { createPdfBytes } = await import('@/testing/pdfFixtures');
    const asset = await createPdfBytes([{ text: 'Ground floor', content: ['q', 'Q'] }, {}]);
    const exportFile = await EXPORT_FORMATS[0].loadExporter();
    await exportFile(
      createExportJob([createPdfSheet()], { asset }),
      async (bytes) => void (pdf = bytes),
    );
  });

  expect(readPdfText(pdf)).toContain('Ground floor');
});

it('imports an image', async () => {
  const { files, fileContents, library } = await createLibraryFixture();
  fileContents.set('picked', PNG_BYTES);
  const imageDecoder = {
    normalizeImage: async () => ({ bytes: PNG_BYTES, widthPx: 4, heightPx: 3 }),
  };
  const file = { uri: 'picked', type: 'image', name: 'Plan', byteCount: PNG_BYTES.length };

  const actual = await runAfterEntry(() =>
    importImage(file, { files, library, imageDecoder, imageEncoder: testImageEncoder }),
  );

  expect(actual).toMatchObject({ widthPx: 4, heightPx: 3 });
});

describe('a photo', () => {
  const SIZE = { width: 200, height: 150 };

  it('is stored and straightened', async () => {
    const corners = [
      { x: 20, y: 20 },
      { x: 180, y: 30 },
      { x: 180, y: 120 },
      { x: 20, y: 130 },
    ];

    const actual = await runAfterEntry(async () => {
      const { photo, access } = await createPhotoFixture(SIZE, () => {});
      const plan = planElevation({ corners, width: 6, height: 3, units: 'm' }, photo);
      return rectifyPhoto(photo, plan, access);
    });

    expect(actual.widthPx / actual.heightPx).toBeCloseTo(2, 1);
  });

  it('is searched for vanishing points', async () => {
    const { photo, source } = await createPhotoFixture(SIZE, () => {});
    expect(await runAfterEntry(() => findPerspective(photo, source))).toBeNull();
  });
});

describe('through the media worker', () => {
  // The client's idle timer would keep Jest running.
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  it('opens a PDF and renders its page', async () => {
    const { files } = await createLibraryFixture();
    const pages = [{ paper: { widthMm: 297, heightMm: 210 }, label: 'A-101' }];
    const mediaWorker = createWorker([
      [OPEN_PDF, { status: 'ready', pages, isRewritten: false }],
      [RENDER_PDF, null, PNG_BYTES],
    ]);
    const file = { uri: 'picked', name: 'Tender.pdf', byteCount: 1 };
    const { signal } = new AbortController();

    const actual = await runAfterEntry(async () => {
      const pdf = await openPdfFile(file, { files, mediaWorker }, { password: '', signal });
      return pdf.renderThumbnail(1, signal);
    });

    expect(actual).toEqual(PNG_BYTES);
  });

  it('loads a tile of an imported PDF page', async () => {
    const { files, library } = await createLibraryFixture();
    const underlay = { ...createPdfSheet().underlay, assetId: await library.addAsset(PNG_BYTES) };
    const mediaWorker = createWorker([[RENDER_PDF, null, PNG_BYTES]]);
    const source = createPdfUnderlaySource(underlay, { files, library, mediaWorker });

    const actual = await runAfterEntry(() => source.loadTile(0, 0, 0));

    expect(actual.width()).toBe(4);
  });

  it('exports a video', async () => {
    const expected = Uint8Array.of(1, 2, 3);
    const sheet = createTestSheet();
    const edit = createElementEdit(sheet.layers[0].id, [], [createTimedLine(100)]);
    const job = {
      timeline: await createTestTimeline(sheet, [edit]),
      speed: 16,
      content: { resources: createTestInkResources() },
      mediaWorker: createWorker([
        [START_VIDEO, null],
        [PATCH_VIDEO, null],
        [FINISH_VIDEO, null, expected],
        [CLOSE_VIDEO, null],
      ]),
      onProgress() {},
    };
    const append = jest.fn();

    await runAfterEntry(() => exportVideo(job, append));

    expect(append.mock.calls).toEqual([[expected]]);
  });
});

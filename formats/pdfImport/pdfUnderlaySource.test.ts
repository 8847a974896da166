import { PNG } from 'pngjs';

import { createPdfSheets } from '@/core/pdf/pdfSheets';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { createId } from '@/utils/createId';

import { createPdfUnderlaySource } from './pdfUnderlaySource';

const A4 = { paper: { widthMm: 297, heightMm: 210 }, label: '' };
const A1 = { paper: { widthMm: 841, heightMm: 594 }, label: '' };

function createFixture({ hasAsset = true, pages = [A4, A4] } = {}) {
  const assetId = createId();
  const files = createMemoryFileStore(
    new Map(hasAsset ? [[`documents/${assetId}`, Uint8Array.of(1)]] : []),
  );
  const request = jest.fn(async () => ({
    bytes: new Uint8Array(PNG.sync.write(new PNG({ width: 1, height: 1 }))),
  }));
  const access = {
    files,
    library: { cacheDirectory: 'cache/local', getAssetPath: (id) => `documents/${id}` },
    mediaWorker: { request, addInput: async (url) => ({ url, remove: async () => {} }) },
  };
  const pageNumbers = pages.map((_, index) => index + 1);
  const sheets = createPdfSheets({ assetId, name: 'Tender', pages }, pageNumbers, 'm');
  return {
    files,
    request,
    sources: sheets.map(({ underlay }) => createPdfUnderlaySource(underlay, access)),
  };
}

it('renders a zoomed tile from the original, cut at the edge of the page', async () => {
  const { request, sources } = createFixture();
  await sources[1].loadTile(1, 5, 2);
  const expected = { pageNumber: 2, pageWidth: 5940, x: 5120, y: 2048, width: 820, height: 1024 };
  expect(request.mock.calls[0][1]).toMatchObject(expected);
});

it('renders the preview of each page once', async () => {
  const { request, sources } = createFixture();
  for (const source of [...sources, ...sources]) await source.loadTile(source.minLevel, 0, 0);
  expect(request.mock.calls.map(([, { pageNumber }]) => pageNumber)).toEqual([1, 2]);
});

it('decodes at most three of 40 A1 pages at once', async () => {
  const { request, sources } = createFixture({ pages: new Array(40).fill(A1) });
  const renderPage = request.getMockImplementation();
  const concurrentCounts = [];
  let runningCount = 0;
  request.mockImplementation(async () => {
    concurrentCounts.push(++runningCount);
    await new Promise(setImmediate);
    runningCount--;
    return renderPage();
  });
  await Promise.all(sources.map((source) => source.loadTile(source.minLevel, 0, 0)));
  expect(concurrentCounts).toHaveLength(40);
  expect(Math.max(...concurrentCounts)).toBeLessThanOrEqual(3);
});

it('shows a page when storage is full', async () => {
  const { files, sources } = createFixture();
  jest.spyOn(files, 'write').mockRejectedValue(new Error('ENOSPC'));
  expect((await sources[0].loadTile(0, 0, 0)).width()).toBe(1);
});

it('names a PDF that is not on the device', async () => {
  const { sources } = createFixture({ hasAsset: false });
  await expect(sources[0].loadTile(0, 0, 0)).rejects.toThrow(
    "The PDF “Tender” isn't on this device.",
  );
});

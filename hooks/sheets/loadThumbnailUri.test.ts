import { decodeImage } from '@/rendering/renderImage';
import { createDrawnSheet, createLibraryFixture } from '@/testing/createLibraryFixture';
import { createTestInkResources, readPixels } from '@/testing/skia';

import { loadThumbnailUri } from './loadThumbnailUri';

async function setUp(strokeCount) {
  const { files, library, projectId, sheet } = await createLibraryFixture(
    createDrawnSheet(strokeCount),
  );
  const app = { services: { files }, library, inkResources: createTestInkResources() };
  const { contentVersion } = library.store.getState().sheets[projectId][0];
  const key = { projectId, sheetId: sheet.id, contentVersion };
  return {
    files,
    library,
    loadUri: () => loadThumbnailUri(app, key, new AbortController().signal),
  };
}

it('keeps thin strokes of a large drawing visible', async () => {
  const { files, loadUri } = await setUp(10);
  const { bytes } = readPixels(await decodeImage(await files.readUri(await loadUri())));
  expect(bytes.reduce((minimum, value) => Math.min(minimum, value))).toBeLessThan(80);
});

it('loads the sheet once for one content version', async () => {
  const { library, loadUri } = await setUp(1);
  const loadSheet = jest.spyOn(library, 'loadSheet');
  await Promise.all([loadUri(), loadUri()]);
  expect(loadSheet).toHaveBeenCalledTimes(1);
});

it('has no thumbnail for an empty sheet', async () => {
  expect(await (await setUp(0)).loadUri()).toBeNull();
});

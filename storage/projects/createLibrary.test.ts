import { createSheet } from '@/core/document/createSheet';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import {
  createDrawnSheet,
  createImageUnderlay,
  createLibraryFixture,
  getElements,
} from '@/testing/createLibraryFixture';

describe('reopening a library', () => {
  it('restores the projects and sheet summaries', async () => {
    const { library, openLibrary } = await createLibraryFixture();
    expect((await openLibrary()).store.getState()).toEqual(library.store.getState());
  });

  it('restores a sheet exactly', async () => {
    const { sheet, reloadSheet } = await createLibraryFixture();
    expect(await reloadSheet()).toEqual(sheet);
  });

  it('restores a blank sheet', async () => {
    const blankSheet = createSheet({ name: 'Blank', scaleRatio: null, units: 'ft' });
    const { reloadSheet } = await createLibraryFixture(blankSheet);
    expect(await reloadSheet()).toEqual(blankSheet);
  });

  it('loads 5,000 strokes of 100 points from a store that rejects values above 2 MB', async () => {
    const { sheet, reloadSheet } = await createLibraryFixture(createDrawnSheet(5000, 100));
    const getLastValues = (strokes) => strokes.map(({ id, points }) => [id, ...points.slice(-4)]);
    expect(getLastValues(getElements(await reloadSheet()))).toEqual(
      getLastValues(getElements(sheet)),
    );
  });

  it('finds the underlay after the document directory has moved', async () => {
    const { library, projectId, sheet, fileContents, openLibrary } = await createLibraryFixture();
    const expected = Uint8Array.of(1, 2, 3);
    const underlay = createImageUnderlay(await library.addAsset(expected));
    library.scheduleSave(projectId, { ...sheet, underlay });
    await library.flushPendingSaves();

    const files = createMemoryFileStore(fileContents, 'memory:///moved/');
    const reopened = await openLibrary({ files });
    const { assetId } = (await reopened.loadSheet(projectId, sheet.id)).underlay!;

    expect(await files.readUri(await files.getUri(reopened.getAssetPath(assetId)))).toEqual(
      expected,
    );
  });

  it('shows nothing of another namespace', async () => {
    const { openLibrary } = await createLibraryFixture();
    expect((await openLibrary({ namespace: 'user1' })).store.getState().projects).toEqual({});
  });
});

import { serializeRecord } from '@/core/records/recordText';
import { encodeManifest } from '@/core/records/sheetManifest';
import { addStrokes, createDrawnSheet, createLibraryFixture } from '@/testing/createLibraryFixture';

async function createTwoSheetFixture() {
  const fixture = await createLibraryFixture();
  const { library, projectId, values } = fixture;
  const [chunkKey, manifestKey] = [...values.keys()].filter((key) => key.includes('/blobs/'));
  const secondSheet = createDrawnSheet(3, 20, 'Section');
  await library.addSheets(projectId, [secondSheet]);
  const getSummaries = () => library.store.getState().sheets[projectId];
  const getNames = () => getSummaries().map((summary) => summary.name);
  return { ...fixture, keys: { chunkKey, manifestKey }, secondSheet, getSummaries, getNames };
}

describe('sheet order', () => {
  it('inserts sheets at an index', async () => {
    const { library, projectId, getNames } = await createTwoSheetFixture();
    await library.addSheets(
      projectId,
      [createDrawnSheet(1, 1, 'A'), createDrawnSheet(1, 1, 'B')],
      1,
    );
    expect(getNames()).toEqual(['Plan', 'A', 'B', 'Section']);
  });

  it('puts a duplicate after its source', async () => {
    const { library, projectId, sheet, getNames } = await createTwoSheetFixture();
    await library.duplicateSheet(projectId, sheet.id);
    expect(getNames()).toEqual(['Plan', 'Plan copy', 'Section']);
  });

  it('restores a deleted sheet once, at its index', async () => {
    const { library, projectId, sheet, getNames } = await createTwoSheetFixture();
    const undoDeletion = await library.deleteSheet(projectId, sheet.id);
    await Promise.all([undoDeletion(), undoDeletion()]);
    expect(getNames()).toEqual(['Plan', 'Section']);
  });

  it('drops no sheet when reordered by an outdated list', async () => {
    const { library, projectId, secondSheet, getNames } = await createTwoSheetFixture();
    await library.reorderSheets(projectId, ['unknown', secondSheet.id]);
    expect(getNames()).toEqual(['Section', 'Plan']);
  });
});

it('shortens the name of an imported sheet', async () => {
  const { sheet, reloadSheet } = await createLibraryFixture(
    createDrawnSheet(1, 1, 'x'.repeat(200)),
  );
  expect((await reloadSheet(sheet.id)).name).toBe('x'.repeat(80));
});

it.each([
  ['a stroke', (sheet) => addStrokes(sheet, 1)],
  ['a scale change', (sheet) => ({ ...sheet, scaleRatio: 100 })],
])('changes contentVersion after %s', async (_name, edit) => {
  const { library, projectId, sheet, getSummaries } = await createTwoSheetFixture();
  const previous = getSummaries()[0].contentVersion;
  library.scheduleSave(projectId, edit(sheet));
  await library.flushPendingSaves();
  expect(getSummaries()[0].contentVersion).not.toBe(previous);
});

describe.each(['chunkKey', 'manifestKey'])('with a bad value at %s', (keyName) => {
  async function createCorruptFixture() {
    const fixture = await createTwoSheetFixture();
    fixture.values.set(fixture.keys[keyName], 'corrupt');
    return fixture;
  }

  it('reports the sheet as damaged', async () => {
    const { reloadSheet } = await createCorruptFixture();
    await expect(reloadSheet()).rejects.toThrow(/“Plan” is damaged/);
  });

  it('still loads the other sheet', async () => {
    const { secondSheet, reloadSheet } = await createCorruptFixture();
    expect(await reloadSheet(secondSheet.id)).toEqual(secondSheet);
  });

  it('leaves the value untouched by later saves and collections', async () => {
    const { values, keys, projectId, secondSheet, openLibrary } = await createCorruptFixture();
    const library = await openLibrary();
    library.scheduleSave(projectId, addStrokes(secondSheet, 1));
    await library.flushPendingSaves();
    await library.collectGarbage();
    expect(values.get(keys[keyName])).toBe('corrupt');
  });
});

describe('a blob from a newer version', () => {
  const NEWER_BLOB = serializeRecord(2, {});

  async function loadWithManifest({ library, projectId, sheet, reloadSheet }, manifestBlob) {
    const { blobs, records } = library.context;
    const [manifestHash] = await blobs.add([manifestBlob]);
    const entry = records.getEntry(projectId, sheet.id);
    await library.context.replaceEntry(projectId, { ...entry, manifestHash });
    return reloadSheet();
  }

  it('asks for an update when it is the manifest', async () => {
    const result = loadWithManifest(await createLibraryFixture(), NEWER_BLOB);
    await expect(result).rejects.toThrow('newer version');
  });

  it('asks for an update when it is a chunk', async () => {
    const fixture = await createLibraryFixture();
    const { elements, ...layer } = fixture.sheet.layers[0];
    const chunks = [await fixture.library.context.blobs.add([NEWER_BLOB])];
    const result = loadWithManifest(fixture, encodeManifest({ layers: [{ ...layer, chunks }] }));
    await expect(result).rejects.toThrow('newer version');
  });
});

import fc from 'fast-check';

import {
  addStrokes,
  createDrawnSheet,
  createImageUnderlay,
  createLibraryFixture,
  getElements,
} from '@/testing/createLibraryFixture';

const DAY_MS = 86_400_000;
const BYTES = Uint8Array.of(1, 2, 3);

const getBlobKeys = (values) => [...values.keys()].filter((key) => key.includes('/blobs/'));

async function saveSheets({ library, projectId }, sheets) {
  for (const sheet of sheets) {
    library.scheduleSave(projectId, sheet);
    await library.flushPendingSaves();
  }
}

async function createUnderlayFixture() {
  const fixture = await createLibraryFixture();
  const assetId = await fixture.library.addAsset(BYTES);
  await saveSheets(fixture, [{ ...fixture.sheet, underlay: createImageUnderlay(assetId) }]);
  return { ...fixture, assetId, assetPath: fixture.library.getAssetPath(assetId) };
}

describe('removes', () => {
  it('the blobs of all but the last two saves', async () => {
    const fixture = await createLibraryFixture();
    await saveSheets(
      fixture,
      [1, 2, 3, 4].map((count) => addStrokes(fixture.sheet, count)),
    );
    await fixture.library.collectGarbage();
    expect(getBlobKeys(fixture.values)).toHaveLength(4);
  });

  it('everything of a purged project', async () => {
    const { values, fileContents, files, projectId, assetId, openLibrary } =
      await createUnderlayFixture();
    const library = await openLibrary();
    await files.write(`${library.cacheDirectory}/tiles/${assetId}/0.png`, BYTES);
    await library.deleteProject(projectId);
    await library.purgeProject(projectId);
    await library.collectGarbage();
    expect([...values.keys(), ...fileContents.keys()]).toEqual([]);
  });

  it('only the thumbnails of content that no sheet has', async () => {
    const { library, files, projectId } = await createLibraryFixture();
    const directory = `${library.cacheDirectory}/thumbnails` as const;
    const [{ contentVersion }] = library.store.getState().sheets[projectId];
    await files.write(`${directory}/${contentVersion}.jpg`, BYTES);
    await files.write(`${directory}/outdated.jpg`, BYTES);
    await library.collectGarbage();
    expect(await files.list(directory)).toEqual([`${contentVersion}.jpg`]);
  });

  it.each([
    [30 * DAY_MS - 1, 1],
    [30 * DAY_MS, 0],
  ])('a deleted project by its age: after %i ms, %i remain', async (elapsedMs, expected) => {
    const { projectId, openLibrary } = await createLibraryFixture();
    await (await openLibrary({ now: () => 1000 })).deleteProject(projectId);
    const library = await openLibrary({ now: () => 1000 + elapsedMs });
    await library.collectGarbage();
    expect(Object.keys(library.store.getState().projects)).toHaveLength(expected);
  });
});

describe('keeps', () => {
  it("a PDF's page tiles after the next launch", async () => {
    const { library, files, assetId, openLibrary } = await createUnderlayFixture();
    const path = `${library.cacheDirectory}/tiles/${assetId}/2/0-0-0` as const;
    await files.write(path, BYTES);
    await (await openLibrary()).collectGarbage();
    expect(await files.exists(path)).toBe(true);
  });

  it('the underlay of a template whose project was purged', async () => {
    const { files, projectId, sheet, assetPath, openLibrary, library } =
      await createUnderlayFixture();
    await library.putRecord(
      'template',
      { name: 'Site' },
      await library.loadSheet(projectId, sheet.id),
    );
    await library.deleteProject(projectId);
    await library.purgeProject(projectId);
    await (await openLibrary()).collectGarbage();
    expect(await files.exists(assetPath)).toBe(true);
  });

  it('what a duplicate shares with a purged project', async () => {
    const { files, projectId, assetPath, openLibrary } = await createUnderlayFixture();
    const library = await openLibrary();
    const copy = await library.duplicateProject(projectId);
    await library.deleteProject(projectId);
    await library.purgeProject(projectId);
    await library.collectGarbage();
    const strokes = getElements(await library.loadSheet(copy.id, copy.sheetIds[0]));
    expect([strokes.length, await files.exists(assetPath)]).toEqual([10, true]);
  });

  it('the sheets of a project in Recently deleted', async () => {
    const { library, projectId, sheet, reloadSheet } = await createLibraryFixture();
    await library.deleteProject(projectId);
    await library.collectGarbage();
    expect(await reloadSheet()).toEqual(sheet);
  });

  it('the asset and tiles of an import that has not added its sheet yet', async () => {
    const { library, files, fileContents } = await createLibraryFixture();
    const assetId = await library.addAsset(BYTES);
    await files.write(`${library.cacheDirectory}/tiles/${assetId}/0.png`, BYTES);
    await library.collectGarbage();
    expect(fileContents.size).toBe(2);
  });

  it('a deleted sheet whose deletion can be undone', async () => {
    const { library, projectId, sheet, reloadSheet } = await createLibraryFixture();
    const undoDeletion = await library.deleteSheet(projectId, sheet.id);
    await library.renameProject(projectId, 'Villa');
    await library.collectGarbage();
    await undoDeletion();
    expect(await reloadSheet()).toEqual(sheet);
  });

  it('a removed underlay that an undo history can restore', async () => {
    const { files, projectId, sheet, assetPath, openLibrary } = await createUnderlayFixture();
    const library = await openLibrary();
    await library.loadSheet(projectId, sheet.id);
    await saveSheets({ library, projectId }, [sheet, addStrokes(sheet, 1)]);
    await library.collectGarbage();
    expect(await files.exists(assetPath)).toBe(true);
  });

  it('the blobs of another namespace', async () => {
    const { sheet, openLibrary, reloadSheet } = await createLibraryFixture();
    await (await openLibrary({ namespace: 'user1' })).collectGarbage();
    expect(await reloadSheet()).toEqual(sheet);
  });

  it.each(['/records/', '/blobs/'])(
    'everything while the values of %s are unreadable',
    async (part) => {
      const { values, openLibrary } = await createLibraryFixture();
      [...values.keys()].filter((key) => key.includes(part)).forEach((key) => values.set(key, '?'));
      values.set(`local/blobs/${'0'.repeat(64)}`, 'unreferenced');
      const expected = new Map(values);
      await (await openLibrary()).collectGarbage();
      expect(values).toEqual(expected);
    },
  );
});

it('writes a collected chunk again when undo restores it', async () => {
  const fixture = await createLibraryFixture();
  await saveSheets(fixture, [addStrokes(fixture.sheet, 1), addStrokes(fixture.sheet, 2)]);
  await fixture.library.collectGarbage();
  await saveSheets(fixture, [fixture.sheet]);
  expect(await fixture.reloadSheet()).toEqual(fixture.sheet);
});

it('loses nothing in any interleaving of saves, loads and collections', async () => {
  const property = fc.asyncProperty(fc.scheduler(), async (scheduler) => {
    const { keyValue, projectId, sheet, openLibrary, reloadSheet } = await createLibraryFixture(
      createDrawnSheet(2, 2),
    );
    const delayedMethods = Object.entries(keyValue).map(([name, method]) => [
      name,
      (argument) => scheduler.schedule(Promise.resolve()).then(() => method(argument)),
    ]);
    const library = await scheduler.waitFor(
      openLibrary({ keyValue: Object.fromEntries(delayedMethods) }),
    );
    const versions = [
      addStrokes(sheet, 1, 2),
      addStrokes(sheet, 2, 2),
      sheet,
      addStrokes(sheet, 3, 2),
    ];
    await scheduler.waitFor(
      Promise.all([
        library.loadSheet(projectId, sheet.id),
        saveSheets({ library, projectId }, versions),
        ...versions.map(() => library.collectGarbage()),
      ]),
    );
    expect(await reloadSheet()).toEqual(versions.at(-1));
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

import {
  addStrokes,
  createDrawnSheet,
  createLibraryFixture,
  getElements,
} from '@/testing/createLibraryFixture';

it('adds none of the sheets when the import is cancelled midway', async () => {
  const { library, projectId } = await createLibraryFixture();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  const sheets = [createDrawnSheet(1), createDrawnSheet(1)];
  await expect(library.addSheets(projectId, sheets, undefined, options)).rejects.toThrow();
  expect(library.store.getState().sheets[projectId]).toHaveLength(1);
});

it('rescales only the named sheets', async () => {
  const { library, projectId, sheet } = await createLibraryFixture();
  const page = createDrawnSheet(1);
  await library.addSheets(projectId, [page]);
  await library.rescaleSheets(projectId, [{ id: page.id, scaleRatio: 48, units: 'ft' }]);
  expect(library.store.getState().sheets[projectId]).toMatchObject([
    { scaleRatio: sheet.scaleRatio },
    { scaleRatio: 48, units: 'ft' },
  ]);
});

it('keeps both the unsaved ink and the new scale of a rescaled sheet', async () => {
  const { library, projectId, sheet } = await createLibraryFixture(createDrawnSheet(1));
  library.scheduleSave(projectId, addStrokes(sheet, 2));
  await library.rescaleSheets(projectId, [{ id: sheet.id, scaleRatio: 48, units: 'ft' }]);
  await library.flushPendingSaves();
  const actual = await library.loadSheet(projectId, sheet.id);
  expect([actual.scaleRatio, getElements(actual).length]).toEqual([48, 3]);
});

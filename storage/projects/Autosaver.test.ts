import { applyOperation, createElementEdit } from '@/core/document/operations';
import * as chunkCodec from '@/core/records/chunkCodec';
import {
  addStrokes,
  createDrawnSheet,
  createLibraryFixture,
  getElements,
} from '@/testing/createLibraryFixture';

const FULL_STORAGE_ERROR = new Error('No space left on device');

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function createEditingFixture(initialSheet?) {
  const fixture = await createLibraryFixture(initialSheet);
  let { sheet } = fixture;
  return {
    ...fixture,
    drawStroke: () =>
      fixture.library.scheduleSave(fixture.projectId, (sheet = addStrokes(sheet, 1))),
    getStoredStrokeCount: async () => getElements(await fixture.reloadSheet()).length,
  };
}

describe('timing', () => {
  it.each([
    [999, 10],
    [1000, 11],
  ])('%i ms after the 11th stroke, has stored %i strokes', async (elapsedMs, expected) => {
    const { drawStroke, getStoredStrokeCount } = await createEditingFixture();
    drawStroke();
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect(await getStoredStrokeCount()).toBe(expected);
  });

  it('saves within 2 s during continuous drawing', async () => {
    const { drawStroke, getStoredStrokeCount } = await createEditingFixture();
    for (let index = 0; index < 4; index++) {
      drawStroke();
      await jest.advanceTimersByTimeAsync(500);
    }
    expect(await getStoredStrokeCount()).toBe(14);
  });

  it('loads edits that are not saved yet', async () => {
    const { library, projectId, sheet, drawStroke } = await createEditingFixture();
    drawStroke();
    expect(getElements(await library.loadSheet(projectId, sheet.id))).toHaveLength(11);
  });

  it('keeps an edit that is made during a save', async () => {
    const { library, keyValue, drawStroke, getStoredStrokeCount } = await createEditingFixture();
    const { setMany } = keyValue;
    jest.spyOn(keyValue, 'setMany').mockImplementationOnce((entries) => {
      drawStroke();
      return setMany(entries);
    });
    drawStroke();
    await library.flushPendingSaves();
    await jest.advanceTimersByTimeAsync(1000);
    expect(await getStoredStrokeCount()).toBe(12);
  });
});

describe('a failed save', () => {
  async function createFailedSave() {
    const fixture = await createEditingFixture();
    const setMany = jest.spyOn(fixture.keyValue, 'setMany').mockRejectedValue(FULL_STORAGE_ERROR);
    fixture.drawStroke();
    await jest.advanceTimersByTimeAsync(60_000);
    return { ...fixture, setMany };
  }

  it('names its cause', async () => {
    const { library } = await createFailedSave();
    expect(library.store.getState().saveError).toContain('storage is full');
  });

  it('is retried until it succeeds', async () => {
    const { library, setMany, getStoredStrokeCount } = await createFailedSave();
    setMany.mockRestore();
    await jest.advanceTimersByTimeAsync(30_000);
    expect([await getStoredStrokeCount(), library.store.getState().saveError]).toEqual([11, null]);
  });

  it('leaves the stored sheet readable when an element is invalid', async () => {
    const { library, projectId, sheet, reloadSheet } = await createEditingFixture();
    const invalidStroke = { ...getElements(sheet)[0], id: 'invalid', color: 'red' };
    const edit = createElementEdit(sheet.layers[0].id, [], [invalidStroke]);
    library.scheduleSave(projectId, applyOperation(sheet, edit));
    expect([await library.flushPendingSaves(), await reloadSheet()]).toEqual([false, sheet]);
  });
});

describe('the cost of a save', () => {
  async function getEncodedChunkCount(initialSheet, edit) {
    const { projectId, sheet, openLibrary } = await createLibraryFixture(initialSheet);
    const library = await openLibrary();
    const loadedSheet = await library.loadSheet(projectId, sheet.id);
    const encodeChunk = jest.spyOn(chunkCodec, 'encodeChunk');
    library.scheduleSave(projectId, edit(loadedSheet));
    await library.flushPendingSaves();
    return encodeChunk.mock.calls.length;
  }

  it('is one chunk for a stroke added to a loaded sheet', async () => {
    const edit = (sheet) => addStrokes(sheet, 1);
    expect(await getEncodedChunkCount(createDrawnSheet(1000), edit)).toBe(1);
  });

  it('is one chunk for a stroke removed from the middle', async () => {
    const edit = (sheet) =>
      applyOperation(sheet, createElementEdit(sheet.layers[0].id, [getElements(sheet)[500]], []));
    expect(await getEncodedChunkCount(createDrawnSheet(1000), edit)).toBe(1);
  });

  it('is one blob of at most 64 KB when an in-memory chunk spans many', async () => {
    const { library, drawStroke } = await createEditingFixture(createDrawnSheet(30, 4000));
    const encodeChunk = jest.spyOn(chunkCodec, 'encodeChunk');
    drawStroke();
    await library.flushPendingSaves();
    expect(encodeChunk.mock.results.flatMap(({ value }) => value.blobs)).toHaveLength(1);
  });

  it('is no write for an unchanged sheet', async () => {
    const { projectId, sheet, keyValue, openLibrary } = await createLibraryFixture();
    const library = await openLibrary();
    const setMany = jest.spyOn(keyValue, 'setMany');
    library.scheduleSave(projectId, await library.loadSheet(projectId, sheet.id));
    await library.flushPendingSaves();
    expect(setMany).not.toHaveBeenCalled();
  });
});

describe('with an open editor', () => {
  it.each(['before', 'after'])('keeps both a rename and a stroke drawn %s it', async (order) => {
    const { library, projectId, sheet, drawStroke, reloadSheet } = await createEditingFixture();
    if (order === 'before') drawStroke();
    await library.renameSheet(projectId, sheet.id, 'Ground floor');
    if (order === 'after') drawStroke();
    await library.flushPendingSaves();
    const actual = await reloadSheet();
    expect([actual.name, getElements(actual).length]).toEqual(['Ground floor', 11]);
  });

  it('includes unsaved edits in a duplicate', async () => {
    const { library, projectId, sheet, drawStroke, reloadSheet } = await createEditingFixture();
    drawStroke();
    await library.duplicateSheet(projectId, sheet.id);
    const [, copyId] = library.store.getState().projects[projectId].sheetIds;
    expect(getElements(await reloadSheet(copyId))).toHaveLength(11);
  });

  it('does not bring back a deleted sheet', async () => {
    const { library, projectId, sheet, drawStroke } = await createEditingFixture();
    drawStroke();
    await library.deleteSheet(projectId, sheet.id);
    await library.flushPendingSaves();
    expect(library.store.getState().sheets[projectId]).toEqual([]);
  });

  it('restores unsaved edits when a deletion is undone', async () => {
    const { library, projectId, sheet, drawStroke, getStoredStrokeCount } =
      await createEditingFixture();
    drawStroke();
    const undoDeletion = await library.deleteSheet(projectId, sheet.id);
    await library.flushPendingSaves();
    await undoDeletion();
    await library.flushPendingSaves();
    expect(await getStoredStrokeCount()).toBe(11);
  });
});

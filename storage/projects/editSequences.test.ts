import fc from 'fast-check';

import { applyOperation } from '@/core/document/operations';
import { SheetEditor } from '@/core/document/SheetEditor';
import { getElementBounds } from '@/core/elements/elements';
import { assertProperty, sheets } from '@/testing/arbitraries';
import { createLibraryFixture, getElements } from '@/testing/createLibraryFixture';
import { startRecording } from '@/testing/createRecordingFixture';
import { applyEdits, editSequences } from '@/testing/editArbitraries';

const RUN_COUNT = 50;

/** Without chunk boundaries, and as JSON, which has no negative zero and no undefined. */
function getContent(sheet) {
  const layers = sheet.layers.map((layer) => ({ ...layer, elements: layer.elements.flat() }));
  return JSON.parse(JSON.stringify({ ...sheet, layers }));
}

function undoAll(editor) {
  let stepCount = 0;
  for (; editor.canUndo; stepCount++) editor.undo();
  return stepCount;
}

describe('any sequence of edits', () => {
  it('is saved and loaded unchanged', async () => {
    const property = fc.asyncProperty(sheets, editSequences, async (original, edits) => {
      const { library, projectId, reloadSheet } = await createLibraryFixture(original);
      const { sheet } = await applyEdits(new SheetEditor(original), edits);
      library.scheduleSave(projectId, sheet);
      await library.flushPendingSaves();
      await library.collectGarbage();
      expect(library.store.getState().saveError).toBeNull();
      expect(getContent(await reloadSheet())).toEqual(getContent(sheet));
    });
    await assertProperty(property, RUN_COUNT);
  });

  it('is replayed by its stored recording', async () => {
    const property = fc.asyncProperty(sheets, editSequences, async (original, edits) => {
      const { library, projectId } = await createLibraryFixture(original);
      const { editor, recordingId } = startRecording(library, projectId, original);
      fc.pre((await applyEdits(editor, edits)).canUndo);
      const { startSheet, steps } = await library.loadRecording(
        projectId,
        original.id,
        recordingId,
      );
      const actual = steps.flatMap((step) => step.operations).reduce(applyOperation, startSheet);
      expect(getContent(actual).layers).toEqual(getContent(editor.sheet).layers);
    });
    await assertProperty(property, RUN_COUNT);
  });

  it('is undone to the original sheet', async () => {
    const property = fc.asyncProperty(sheets, editSequences, async (original, edits) => {
      const editor = await applyEdits(new SheetEditor(original), edits);
      undoAll(editor);
      expect(getContent(editor.sheet)).toEqual(getContent(original));
    });
    await assertProperty(property, RUN_COUNT);
  });

  it('is redone to the edited sheet', async () => {
    const property = fc.asyncProperty(sheets, editSequences, async (original, edits) => {
      const editor = await applyEdits(new SheetEditor(original), edits);
      const expected = getContent(editor.sheet);
      for (let stepCount = undoAll(editor); stepCount > 0; stepCount--) editor.redo();
      expect(getContent(editor.sheet)).toEqual(expected);
    });
    await assertProperty(property, RUN_COUNT);
  });

  it('leaves every element, and no other, in the spatial index at its bounds', async () => {
    const everywhere = { minX: -1e12, minY: -1e12, maxX: 1e12, maxY: 1e12 };
    const property = fc.asyncProperty(sheets, editSequences, async (original, edits) => {
      const editor = await applyEdits(new SheetEditor(original), edits);
      for (const { id, elements } of editor.sheet.layers) {
        const actual = elements
          .flat()
          .filter((element) =>
            editor.findElements(id, getElementBounds(element, editor.sheet)).includes(element),
          );
        expect(actual).toEqual(editor.findElements(id, everywhere));
        expect(actual).toHaveLength(elements.flat().length);
      }
    });
    await assertProperty(property, RUN_COUNT);
  });

  it('leaves element ids unique', async () => {
    const property = fc.asyncProperty(sheets, editSequences, async (original, edits) => {
      const { sheet } = await applyEdits(new SheetEditor(original), edits);
      const ids = getElements(sheet).map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    });
    await assertProperty(property, RUN_COUNT);
  });
});

import { getCopyName, parseName } from '@/core/document/names';
import type { SheetEntry } from '@/core/records/projectSnapshot';
import type { Sheet } from '@/types/document';
import { createId } from '@/utils/createId';
import { UserFacingError } from '@/utils/UserFacingError';

import { getSheetKey } from './Autosaver';
import type { Library } from './Library';
import type { LibraryContext } from './LibraryContext';
import { writeNewSheets } from './writeNewSheets';

type SheetCommands = Pick<Library, Extract<keyof Library, `${string}Sheet${'' | 's'}`>>;

export function createSheetCommands(context: LibraryContext): SheetCommands {
  const { records } = context;

  function getSheetIndex(projectId: string, entry: SheetEntry): number {
    return records.getSnapshot(projectId).sheets.indexOf(entry);
  }

  function insertEntries(
    projectId: string,
    entries: readonly SheetEntry[],
    index = Infinity,
  ): Promise<void> {
    const { sheets } = records.getSnapshot(projectId);
    return context.updateProject(projectId, {
      sheets: [...sheets.slice(0, index), ...entries, ...sheets.slice(index)],
    });
  }

  async function restoreEntry(projectId: string, entry: SheetEntry, index: number): Promise<void> {
    if (records.findEntry(projectId, entry.id)) return;
    await insertEntries(projectId, [entry], index);
    const sheetKey = getSheetKey(projectId, entry.id);
    const unsavedSheet =
      context.autosaver.getPendingSheet(projectId, entry.id) ??
      context.detachedSheets.get(sheetKey);
    context.detachedSheets.delete(sheetKey);
    if (unsavedSheet) context.scheduleSave(projectId, unsavedSheet);
  }

  async function loadSheet(projectId: string, sheetId: string): Promise<Sheet> {
    await context.openEditors.waitForReplacement();
    const entry = records.getEntry(projectId, sheetId);
    const pendingSheet = context.autosaver.getPendingSheet(projectId, sheetId);
    if (pendingSheet) {
      return pendingSheet.name === entry.name
        ? pendingSheet
        : { ...pendingSheet, name: entry.name };
    }
    return context.readEntry(entry);
  }

  return {
    loadSheet,

    addSheets: (projectId, sheets, index, options) =>
      context.runExclusive(async () =>
        insertEntries(projectId, await writeNewSheets(context.sheets, sheets, options), index),
      ),

    async rescaleSheets(projectId, scales) {
      // A pending save would later put its sheet's previous scale back.
      if (!(await context.autosaver.flush())) {
        throw new UserFacingError("Couldn't save your latest edits, so the scale has not changed.");
      }
      await context.runExclusive(async () => {
        const sheets: SheetEntry[] = [];
        for (const entry of records.getSnapshot(projectId).sheets) {
          const scale = scales.find(({ id }) => id === entry.id);
          if (!scale) {
            sheets.push(entry);
            continue;
          }
          const { scaleRatio, units } = scale;
          const sheet = { ...(await context.readEntry(entry)), scaleRatio, units };
          sheets.push(await context.writeEntry(projectId, entry, sheet));
        }
        await context.updateProject(projectId, { sheets });
      });
    },

    renameSheet: (projectId, sheetId, name) =>
      context.runExclusive(() => {
        const entry = records.getEntry(projectId, sheetId);
        return context.replaceEntry(projectId, { ...entry, name: parseName('sheet', name) });
      }),

    duplicateSheet: (projectId, sheetId) =>
      context.runExclusive(async () => {
        const source = records.getEntry(projectId, sheetId);
        const existingNames = records.getSnapshot(projectId).sheets.map((entry) => entry.name);
        const copy = {
          ...(await context.writeLatestEntry(projectId, source)),
          id: createId(),
          name: getCopyName('sheet', source.name, existingNames),
        };
        await insertEntries(projectId, [copy], getSheetIndex(projectId, source) + 1);
      }),

    deleteSheet: (projectId, sheetId) =>
      context.runExclusive(async () => {
        const entry = records.getEntry(projectId, sheetId);
        const index = getSheetIndex(projectId, entry);
        const sheets = records.getSnapshot(projectId).sheets.filter((other) => other !== entry);
        await context.updateProject(projectId, { sheets });
        context.retainedEntries.add([entry]);
        return () => context.runExclusive(() => restoreEntry(projectId, entry, index));
      }),

    reorderSheets: (projectId, sheetIds) =>
      context.runExclusive(() => {
        // A sheet that was added during the drag is not in `sheetIds`, and goes last.
        const indices = new Map(sheetIds.map((sheetId, index) => [sheetId, index]));
        const getIndex = (entry: SheetEntry): number => indices.get(entry.id) ?? sheetIds.length;
        const sheets = [...records.getSnapshot(projectId).sheets];
        sheets.sort((first, second) => getIndex(first) - getIndex(second));
        return context.updateProject(projectId, { sheets });
      }),
  };
}

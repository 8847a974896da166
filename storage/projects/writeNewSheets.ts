import { truncateName } from '@/core/document/names';
import type { SheetEntry } from '@/core/records/projectSnapshot';
import type { Sheet } from '@/types/document';
import { throwIfAborted } from '@/utils/runInSlices';

import type { AddSheetsOptions } from './Library';
import type { SheetStore } from './SheetStore';

/** Call within `runExclusive`. The sheets exist only once a project lists the returned entries. */
export async function writeNewSheets(
  store: SheetStore,
  sheets: readonly Sheet[],
  { signal, onProgress }: AddSheetsOptions = {},
): Promise<SheetEntry[]> {
  const entries: SheetEntry[] = [];
  for (const sheet of sheets) {
    entries.push(await store.write({ ...sheet, name: truncateName('sheet', sheet.name) }));
    onProgress?.(entries.length);
    throwIfAborted(signal);
  }
  return entries;
}

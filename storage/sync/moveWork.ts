import { getSheetKey } from '@/storage/projects/Autosaver';
import type { LibraryContext } from '@/storage/projects/LibraryContext';
import type { LocalRecord } from '@/storage/records/LocalRecord';

async function copyContent(
  source: LibraryContext,
  target: LibraryContext,
  record: LocalRecord,
): Promise<void> {
  const { blobHashes, assetIds } = await source.listAvailableReferences(record);
  for (const hash of blobHashes) {
    const text = await source.blobs.find(hash);
    if (text !== null) await target.blobs.write(new Map([[hash, text]]));
  }
  for (const assetId of assetIds) {
    if (!(await source.assets.isPresent(assetId))) continue;
    await target.assets.add(await source.options.files.read(source.assets.getPath(assetId)));
  }
}

/**
 * An interrupted move leaves the record in both libraries, and either may be edited before the
 * next attempt. The source's version then gets an id of its own, the same on every attempt.
 */
function getMovedRecord(target: LibraryContext, record: LocalRecord): LocalRecord | null {
  const existing = target.records.find(record);
  if (!existing) return record;
  if (existing.pushId === record.pushId || !record.value) return null;
  const id = record.pushId;
  if (target.records.find({ kind: record.kind, id })) return null;
  return { ...record, id, pushId: `${id}-moved`, value: { ...record.value, id } };
}

/** An editor that is open during the move saves to `source`, which no longer has its project. */
function forwardLateEdits(source: LibraryContext, target: LibraryContext): void {
  for (const { id: projectId, sheets } of target.records.getSnapshots()) {
    for (const { id: sheetId } of sheets) {
      const sheet = source.detachedSheets.get(getSheetKey(projectId, sheetId));
      if (sheet) target.scheduleSave(projectId, sheet);
    }
  }
  source.detachedSheets.clear();
}

/** Moves every readable record. Each is complete in `target` before it leaves `source`. */
export async function moveWork(source: LibraryContext, target: LibraryContext): Promise<void> {
  if (!(await source.autosaver.flush())) throw new Error('The source has unsaved edits');
  await source.runExclusive(async () => {
    for (const record of source.records.table.getValues()) {
      await target.runExclusive(async () => {
        const movedRecord = getMovedRecord(target, record);
        if (!movedRecord) return;
        await copyContent(source, target, record);
        await target.records.write(movedRecord);
      });
      await source.records.remove(record);
    }
    source.retainedEntries.clear();
    source.assets.releaseAll();
  });
  await source.garbageCollector.collect();
  await source.autosaver.flush();
  forwardLateEdits(source, target);
}

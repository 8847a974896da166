import { getProjectSnapshot, getRecordKey, validateRecordValue } from '@/core/records/recordKinds';
import { listManifestHashes, listReferences } from '@/core/records/references';
import type { ServerRecord } from '@/core/sync/protocol';
import type { SyncClient } from '@/services/sync/SyncClient';
import type { LibraryContext } from '@/storage/projects/LibraryContext';
import { hasUnsyncedEdits } from '@/storage/records/LocalRecord';

import { downloadBlobs } from './blobTransfer';

/** True for this device's own push, and for a version that such a push has replaced. */
function isOutdated({ records }: LibraryContext, pulled: ServerRecord): boolean {
  return pulled.revision <= (records.find(pulled)?.base?.revision ?? 0);
}

/** Edits are pushed first, and the server then keeps both versions. */
export function hasLocalEdits(
  { records, syncQueue, autosaver }: LibraryContext,
  pulled: ServerRecord,
): boolean {
  const record = records.find(pulled);
  return (
    (record !== null && hasUnsyncedEdits(record)) ||
    syncQueue.outbox.get(getRecordKey(pulled)) !== null ||
    (pulled.kind === 'project' && autosaver.hasPendingSaves(pulled.id))
  );
}

/** Stores the changes since `lastSyncAt` in the inbox, and advances it after each page. */
export async function pullRecords(context: LibraryContext, client: SyncClient): Promise<void> {
  const { syncQueue } = context;
  for (;;) {
    const { records, hasMore } = await client.callFunction('syncPull', () => ({
      lastSyncAt: syncQueue.lastSyncAt,
    }));
    if (records.length === 0) return;
    await context.runExclusive(async () => {
      for (const record of records) {
        if (!isOutdated(context, record)) await syncQueue.inbox.write(getRecordKey(record), record);
      }
      await syncQueue.setLastSyncAt(records[records.length - 1].revision);
    });
    if (!hasMore) return;
  }
}

/** Resolves to false when the server has collected a blob, so a newer version is on its way. */
async function downloadContent(
  context: LibraryContext,
  client: SyncClient,
  pulled: ServerRecord,
): Promise<boolean> {
  const current = await context.listAvailableReferences(context.records.find(pulled));
  const download = (hashes: Iterable<string>): Promise<boolean> =>
    downloadBlobs(
      context,
      client,
      [...hashes].filter((hash) => !current.blobHashes.has(hash)),
    );

  // One batch for all sheets, where following each manifest would take a request for each.
  if (!(await download(listManifestHashes(pulled.value)))) return false;
  const { blobHashes } = await listReferences(pulled.value, async (hash) =>
    (await download([hash])) ? context.sheets.readCachedManifest(hash) : null,
  );
  return download(blobHashes);
}

/** Call within `runExclusive`. Resolves to whether the record was replaced. */
async function replaceRecord(context: LibraryContext, pulled: ServerRecord): Promise<boolean> {
  const { records, openEditors } = context;
  if (hasLocalEdits(context, pulled)) return false;
  const { revision, ...record } = pulled;
  const base = { revision, pushId: pulled.pushId };
  const write = (): Promise<void> => records.write({ ...record, base, updatedAt: context.now() });
  const current = getProjectSnapshot(records.find(pulled));
  if (current) return openEditors.replaceProject(current, getProjectSnapshot(pulled), write);
  await write();
  return true;
}

/** Applies an inbox entry once its blobs have arrived, or leaves it for a later attempt. */
export async function applyPulledRecord(
  context: LibraryContext,
  client: SyncClient,
  pulled: ServerRecord,
): Promise<void> {
  const removeEntry = (): Promise<void> => context.syncQueue.inbox.remove(getRecordKey(pulled));
  if (isOutdated(context, pulled)) return context.runExclusive(removeEntry);
  validateRecordValue(pulled);
  context.records.table.assertReadable(getRecordKey(pulled));
  if (!(await downloadContent(context, client, pulled))) return;
  await context.runExclusive(async () => {
    if (await replaceRecord(context, pulled)) await removeEntry();
  });
}

import { getProjectSnapshot, getRecordKey, isDeleted } from '@/core/records/recordKinds';
import type { PushResult } from '@/core/sync/protocol';
import type { SyncClient } from '@/services/sync/SyncClient';
import type { LibraryContext } from '@/storage/projects/LibraryContext';
import { hasUnsyncedEdits, type LocalRecord } from '@/storage/records/LocalRecord';

import { uploadBlobs } from './blobTransfer';
import { getSyncBlocker } from './syncErrors';

/** Deletions come first, since they make room under the project limit, and then the oldest record. */
export function listUnsyncedKeys({ records, syncQueue }: LibraryContext): Set<string> {
  const getRank = (record: LocalRecord): number =>
    isDeleted(record) ? -1 : record.value!.createdAt;
  const unsynced = [
    ...syncQueue.outbox.getValues(),
    ...records.table.getValues().filter(hasUnsyncedEdits),
  ];
  return new Set(
    unsynced.sort((first, second) => getRank(first) - getRank(second)).map(getRecordKey),
  );
}

/** Resolves to the unanswered push, or else stores a new one if the record has unsynced edits. */
function preparePush(
  { records, syncQueue: { outbox } }: LibraryContext,
  key: string,
): Promise<LocalRecord | null> {
  const record = records.table.get(key);
  const unansweredPush = outbox.get(key);
  if (unansweredPush || !record || !hasUnsyncedEdits(record))
    return Promise.resolve(unansweredPush);
  return outbox.write(key, record).then(() => record);
}

async function sendPush(
  context: LibraryContext,
  client: SyncClient,
  push: LocalRecord,
): Promise<PushResult> {
  const { isConflictCopy, ...request } = push;
  for (;;) {
    const reply = await client.callFunction('syncPush', () => ({
      ...request,
      sentAt: context.now(),
    }));
    if (reply.status === 'stored') return reply;
    await uploadBlobs(context, client, reply.hashes);
  }
}

function correctFolder(
  record: LocalRecord,
  push: LocalRecord,
  { folderId }: PushResult,
): LocalRecord['value'] {
  const snapshot = getProjectSnapshot(record);
  if (folderId === undefined || !snapshot) return record.value;
  const corrected = { ...snapshot, folderId };
  return snapshot.folderId === getProjectSnapshot(push)?.folderId ? corrected : snapshot;
}

/** The outbox entry goes last. After an interruption the push is repeated, with the same result. */
async function completePush(
  { records, syncQueue }: LibraryContext,
  push: LocalRecord,
  result: PushResult,
): Promise<void> {
  for (const assetId of result.missingAssetIds) await syncQueue.uploads.write(assetId, assetId);
  const record = records.find(push);
  if (record) {
    const base = { revision: result.revision, pushId: push.pushId };
    await records.write({ ...record, value: correctFolder(record, push, result), base });
  }
  await syncQueue.outbox.remove(getRecordKey(push));
}

/** Repeats an unanswered push, then pushes the edits made since. */
export async function pushRecord(
  context: LibraryContext,
  client: SyncClient,
  key: string,
): Promise<void> {
  const pushCount = context.syncQueue.outbox.get(key) ? 2 : 1;
  for (let index = 0; index < pushCount; index++) {
    const push = await context.runExclusive(() => preparePush(context, key));
    if (!push) return;
    try {
      const result = await sendPush(context, client, push);
      await context.runExclusive(() => completePush(context, push, result));
    } catch (error) {
      // The server has not stored this push, so a later edit may take its place.
      if (getSyncBlocker(error))
        await context.runExclusive(() => context.syncQueue.outbox.remove(key));
      throw error;
    }
  }
}

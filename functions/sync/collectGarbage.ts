import { millisecondsInDay } from 'date-fns/constants';

import { RETENTION_DAY_COUNT } from '@/core/document/recentlyDeleted';
import { getProjectSnapshot, getRecordKey } from '@/core/records/recordKinds';
import { listReferences, type References } from '@/core/records/references';
import { createId } from '@/utils/createId';

import { getIndexByteCount } from './assets';
import { createManifestReader } from './blobs';
import { PAGE_RECORD_COUNT } from './readRecordPage';
import {
  AccountUpdate,
  GRACE_PERIOD_MS,
  readAccountDocument,
  type SyncAccount,
} from './SyncAccount';
import type { RecordDocument, SyncDatabase } from './SyncDatabase';

const SWEEP_BATCH_SIZE = 200;

interface Garbage {
  readonly collection: 'blobs' | 'assets';
  readonly id: string;
  readonly byteCount: number;
  readonly createdAt: number;
}

async function* iterateRecords(database: SyncDatabase): AsyncGenerator<RecordDocument> {
  for (let revision = 0; ;) {
    const records = await database.listRecords(revision, PAGE_RECORD_COUNT);
    if (records.length === 0) return;
    yield* records;
    revision = records[records.length - 1].revision;
  }
}

/** Turns the expired projects of "Recently deleted" into tombstones. Resolves to the next expiry. */
async function purgeExpiredProjects({ database, now }: SyncAccount): Promise<number> {
  let nextExpiry = Infinity;
  for await (const record of iterateRecords(database)) {
    const deletedAt = getProjectSnapshot(record)?.deletedAt ?? Infinity;
    const expiresAt = deletedAt + RETENTION_DAY_COUNT * millisecondsInDay;
    if (expiresAt > now()) {
      nextExpiry = Math.min(nextExpiry, expiresAt);
      continue;
    }
    await database.runTransaction(async (transaction) => {
      const update = await AccountUpdate.begin(transaction, now());
      const [stored] = await transaction.getMany('records', [getRecordKey(record)]);
      if (stored?.revision !== record.revision) return;
      update.writeRecord({ ...stored, value: null, pushId: createId() }, stored);
      update.commit();
    });
  }
  return nextExpiry;
}

async function listAccountReferences(database: SyncDatabase): Promise<References> {
  const all: References = { blobHashes: new Set(), assetIds: new Set() };
  for await (const { value } of iterateRecords(database)) {
    const { blobHashes, assetIds } = await listReferences(value, createManifestReader(database));
    blobHashes.forEach((hash) => all.blobHashes.add(hash));
    assetIds.forEach((assetId) => all.assetIds.add(assetId));
  }
  return all;
}

/** Assets come first, so that an interrupted sweep leaves no asset without its parts. */
async function listUnreferenced(database: SyncDatabase, cutoff: number): Promise<Garbage[]> {
  const { blobHashes, assetIds } = await listAccountReferences(database);
  const garbage: Garbage[] = [];
  for (const [id, { index, createdAt }] of await database.listDocuments('assets')) {
    if (assetIds.has(id) || createdAt > cutoff)
      index.partHashes.forEach((hash) => blobHashes.add(hash));
    if (!assetIds.has(id))
      garbage.push({ collection: 'assets', id, byteCount: getIndexByteCount(index), createdAt });
  }
  for (const [id, blob] of await database.listDocuments('blobs')) {
    if (!blobHashes.has(id)) garbage.push({ collection: 'blobs', id, ...blob });
  }
  return garbage;
}

/**
 * Mark and sweep. A sweep commits only if no revision was assigned since marking began, and a push
 * commits only if nothing was swept since it checked its blobs. An abandoned run stays due.
 */
export async function collectGarbage(account: SyncAccount): Promise<void> {
  const { database, now } = account;
  const nextExpiry = await purgeExpiredProjects(account);
  const marked = await readAccountDocument(database);
  const cutoff = now() - GRACE_PERIOD_MS;
  const unreferenced = await listUnreferenced(database, cutoff);
  const garbage = unreferenced.filter(({ createdAt }) => createdAt <= cutoff);
  let { sweepCount, byteCount } = marked;

  while (garbage.length > 0) {
    const batch = garbage.splice(0, SWEEP_BATCH_SIZE);
    const batchByteCount = batch.reduce((sum, item) => sum + item.byteCount, 0);
    const isSwept = await database.runTransaction(async (transaction) => {
      const update = await AccountUpdate.begin(transaction, now());
      const { previous } = update;
      if (previous.revision !== marked.revision || previous.sweepCount !== sweepCount) return false;
      for (const { collection, id } of batch) {
        transaction.delete(collection, id);
        if (collection === 'blobs') transaction.delete('blobContents', id);
      }
      update.addBytes(-batchByteCount);
      update.commit({ sweepCount: sweepCount + 1 });
      return true;
    });
    if (!isSwept) return;
    sweepCount++;
    byteCount -= batchByteCount;
  }

  await database.runTransaction(async (transaction) => {
    const update = await AccountUpdate.begin(transaction, now());
    // After a concurrent commit or upload, the run stays due.
    if (update.previous.revision !== marked.revision || update.previous.byteCount !== byteCount)
      return;
    const isInGracePeriod = unreferenced.some(({ createdAt }) => createdAt > cutoff);
    const collectAt = isInGracePeriod ? update.now + GRACE_PERIOD_MS : nextExpiry;
    update.commit({ collectAt: collectAt === Infinity ? null : collectAt });
  });
}

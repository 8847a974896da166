import { millisecondsInDay } from 'date-fns/constants';

import { getRecordKey, isDeleted } from '@/core/records/recordKinds';
import { getAssetIds, listReferences } from '@/core/records/references';
import type { PushRequest, PushResult, SyncReplies } from '@/core/sync/protocol';

import { createManifestReader, findMissingIds } from './blobs';
import { resolveConflict, type PushedRecord } from './resolveConflict';
import {
  AccountUpdate,
  getRecordByteCount,
  readAccountDocument,
  type SyncAccount,
} from './SyncAccount';
import type { RecordDocument, SyncReader } from './SyncDatabase';
import { correctFolderId, findTierRefusal, isConflict } from './tierRules';

/** A push that is repeated later than this loses nothing, but may leave a second conflict copy. */
const RESULT_LIFETIME_MS = 180 * millisecondsInDay;

/** Returns the record's value without the sheets that `other` has too. */
function omitSharedSheets(
  value: RecordDocument['value'],
  other: RecordDocument['value'],
): object | null {
  const sharedEntries = new Set(other?.sheets.map((entry) => JSON.stringify(entry)));
  const isChanged = (entry: object): boolean => !sharedEntries.has(JSON.stringify(entry));
  return value && { ...value, sheets: value.sheets.filter(isChanged) };
}

/** Whatever the stored version references is present, so only the differences are looked up. */
async function findMissingReferences(
  reader: SyncReader,
  value: RecordDocument['value'],
  storedValue: RecordDocument['value'],
): Promise<{ hashes: string[]; missingAssetIds: string[] }> {
  const readManifest = createManifestReader(reader);
  const [added, replaced] = await Promise.all([
    listReferences(omitSharedSheets(value, storedValue), readManifest),
    listReferences(omitSharedSheets(storedValue, value), readManifest),
  ]);
  const knownAssetIds = new Set([...replaced.assetIds, ...getAssetIds(storedValue)]);
  const newHashes = [...added.blobHashes].filter((hash) => !replaced.blobHashes.has(hash));
  const newAssetIds = [...added.assetIds].filter((assetId) => !knownAssetIds.has(assetId));
  return {
    hashes: await findMissingIds(reader, 'blobs', newHashes),
    missingAssetIds: await findMissingIds(reader, 'assets', newAssetIds),
  };
}

/** Converts the times to the server's clock. An edit is never later than its request. */
function createPushedRecord(push: PushRequest, changes: object, now: number): PushedRecord {
  const { kind, id, pushId } = push;
  const updatedAt = Math.max(0, now - Math.max(0, push.sentAt - push.updatedAt));
  const times = isDeleted(push) ? { updatedAt, deletedAt: updatedAt } : { updatedAt };
  const value = push.value && { ...push.value, ...times, ...changes };
  return { kind, id, value, pushId, updatedAt, isConflictCopy: false };
}

export async function storePush(
  { database, getTier, now }: SyncAccount,
  push: PushRequest,
): Promise<SyncReplies['syncPush']> {
  const receivedAt = now();
  const key = getRecordKey(push);
  const checkedAccount = await readAccountDocument(database);
  const [tier, [checkedRecord], [knownPush]] = await Promise.all([
    getTier(),
    database.getMany('records', [key]),
    database.getMany('pushes', [push.pushId]),
  ]);
  if (knownPush) return knownPush.result;
  // The transaction decides again. Refusing here spares the upload.
  const earlyRefusal = findTierRefusal(tier, checkedAccount, push, checkedRecord);
  if (earlyRefusal) return { status: 'refused', refusal: earlyRefusal };
  const { hashes, missingAssetIds } = await findMissingReferences(
    database,
    push.value,
    checkedRecord?.value ?? null,
  );
  if (hashes.length > 0) return { status: 'missingBlobs', hashes };

  return database.runTransaction(async (transaction) => {
    const update = await AccountUpdate.begin(transaction, now());
    const [concurrentPush] = await transaction.getMany('pushes', [push.pushId]);
    if (concurrentPush) return concurrentPush.result;
    update.requireNoSweepSince(checkedAccount);
    const [stored] = await transaction.getMany('records', [key]);
    const refusal = findTierRefusal(tier, update.previous, push, stored);
    if (refusal) return { status: 'refused', refusal };
    const hasConflict = stored !== null && isConflict(push, stored);
    const addedByteCount =
      getRecordByteCount(push) - (hasConflict ? 0 : getRecordByteCount(stored));
    // Deleting is how a full account frees space.
    const isFreeingSpace = stored !== null && !isDeleted(stored) && isDeleted(push);
    if (!isFreeingSpace && !update.hasRoomFor(addedByteCount))
      return { status: 'refused', refusal: 'storageLimit' };

    const correction = correctFolderId(tier, push, stored);
    const pushed = createPushedRecord(push, correction, receivedAt);
    const outcome = hasConflict
      ? await resolveConflict(update, pushed, push.base, stored)
      : { revision: update.writeRecord(pushed, stored), conflictCopyId: null };
    const result: PushResult = { status: 'stored', ...outcome, ...correction, missingAssetIds };
    transaction.set('pushes', push.pushId, {
      result,
      deleteAt: new Date(update.now + RESULT_LIFETIME_MS),
    });
    update.commit();
    return result;
  });
}

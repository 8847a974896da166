import { getAssetIds } from '@/core/records/references';
import { getRecordKey } from '@/core/records/recordKinds';
import type { LibraryContext } from '@/storage/projects/LibraryContext';
import { hasUnsyncedEdits, type LocalRecord } from '@/storage/records/LocalRecord';

import type { SyncBlocker } from './syncErrors';

export type SyncStatus =
  /** Signed out. */
  | 'local'
  | 'waiting'
  | 'syncing'
  /** Up to date, except for assets that have not arrived. */
  | 'downloading'
  | 'synced'
  /** A conflict copy that has not been edited. */
  | 'conflict'
  | SyncBlocker;

export interface SyncState {
  /** By record key. */
  readonly statuses: Readonly<Record<string, SyncStatus>>;
  /** The assets that a record names and that are not on this device yet. */
  readonly missingAssetIds: ReadonlySet<string>;
  /** Why the last attempt failed, in the user's words. */
  readonly failure: string | null;
  /** By this device's clock. Null until a sync completes during this launch. */
  readonly completedAt: number | null;
}

/** What the engine knows beyond the stored records. Both maps hold record keys and asset ids. */
export interface SyncActivity {
  readonly transfers: ReadonlySet<string>;
  readonly blockers: ReadonlyMap<string, SyncBlocker>;
  readonly missingAssetIds: ReadonlySet<string>;
}

const assetIdsByRecord = new WeakMap<LocalRecord, readonly string[]>();

/** Cached, since every autosave computes the status of every record. */
function getRecordAssetIds(record: LocalRecord): readonly string[] {
  const assetIds = assetIdsByRecord.get(record) ?? getAssetIds(record.value);
  assetIdsByRecord.set(record, assetIds);
  return assetIds;
}

export function getSyncStatus(
  { syncQueue }: LibraryContext,
  { transfers, blockers, missingAssetIds }: SyncActivity,
  record: LocalRecord,
): SyncStatus {
  const key = getRecordKey(record);
  const assetIds = getRecordAssetIds(record);
  const uploads = assetIds.filter((assetId) => syncQueue.uploads.get(assetId));
  const pending =
    hasUnsyncedEdits(record) || syncQueue.inbox.get(key) ? [key, ...uploads] : uploads;

  const [blocker] = pending.flatMap((item) => blockers.get(item) ?? []);
  if (blocker) return blocker;
  if (pending.some((item) => transfers.has(item))) return 'syncing';
  if (pending.length > 0) return 'waiting';
  if (record.isConflictCopy) return 'conflict';
  return assetIds.some((assetId) => missingAssetIds.has(assetId)) ? 'downloading' : 'synced';
}

import { BATCH_BYTE_COUNT } from '@/core/sync/limits';
import type { ServerRecord, SyncReplies, SyncRequests } from '@/core/sync/protocol';

import { getRecordByteCount, type SyncAccount } from './SyncAccount';

export const PAGE_RECORD_COUNT = 25;

export async function readRecordPage(
  { database }: SyncAccount,
  { lastSyncAt }: SyncRequests['syncPull'],
): Promise<SyncReplies['syncPull']> {
  const documents = await database.listRecords(lastSyncAt, PAGE_RECORD_COUNT);
  const records: ServerRecord[] = [];
  let byteCount = 0;
  for (const { updatedAt, ...record } of documents) {
    if (byteCount >= BATCH_BYTE_COUNT) return { records, hasMore: true };
    records.push(record);
    byteCount += getRecordByteCount(record);
  }
  return { records, hasMore: documents.length === PAGE_RECORD_COUNT };
}

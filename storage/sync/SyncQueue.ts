import { hashSchema } from '@/core/records/hashes';
import { timeSchema } from '@/core/records/projectSnapshot';
import type { ServerRecord } from '@/core/sync/protocol';
import { serverRecordSchema } from '@/core/sync/protocolSchemas';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import { LOCAL_RECORD_FORMAT, type LocalRecord } from '@/storage/records/LocalRecord';
import { createRecordFormat, type RecordFormat } from '@/storage/records/MutableRecord';
import { RecordTable } from '@/storage/records/RecordTable';

const CURSOR_KEY = 'lastSyncAt';

/** The sync work of one account that must survive a restart. Write within `runExclusive`. */
export class SyncQueue {
  private isCursorValid: boolean;

  private constructor(
    /** By record key: the push that is repeated unchanged until the server answers it. */
    readonly outbox: RecordTable<LocalRecord>,
    /** By record key: the latest pulled version that has not been applied. */
    readonly inbox: RecordTable<ServerRecord>,
    /** The ids of the assets to upload, each under itself. */
    readonly uploads: RecordTable<string>,
    private readonly cursor: RecordTable<number>,
  ) {
    // An unreadable entry holds no work of the user's, so it must not stop sync for good.
    [outbox, uploads, cursor].forEach((table) => table.discardUnreadable());
    this.isCursorValid = !inbox.discardUnreadable();
  }

  static async open(keyValue: KeyValueStore, namespace: string): Promise<SyncQueue> {
    const openTable = <T>(name: string, format: RecordFormat<T>): Promise<RecordTable<T>> =>
      RecordTable.open(keyValue, `${namespace}/sync/${name}/`, format);
    const tables = await Promise.all([
      openTable('outbox', LOCAL_RECORD_FORMAT),
      openTable('inbox', createRecordFormat<ServerRecord>(1, serverRecordSchema)),
      openTable('uploads', createRecordFormat(1, hashSchema)),
      openTable('cursor', createRecordFormat(1, timeSchema)),
    ]);
    return new SyncQueue(...tables);
  }

  /** The last revision received. */
  get lastSyncAt(): number {
    return this.isCursorValid ? (this.cursor.get(CURSOR_KEY) ?? 0) : 0;
  }

  async setLastSyncAt(revision: number): Promise<void> {
    await this.cursor.write(CURSOR_KEY, revision);
    this.isCursorValid = true;
  }
}

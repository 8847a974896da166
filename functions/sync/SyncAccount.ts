import { millisecondsInDay } from 'date-fns/constants';

import { ApiError } from '@/core/api/ApiError';
import { getRecordKey, isDeleted, type AddressedRecord } from '@/core/records/recordKinds';
import { MAX_ACCOUNT_BYTE_COUNT } from '@/core/sync/limits';
import type { Tier } from '@/core/tiers/tiers';

import type {
  AccountDocument,
  RecordDocument,
  SyncDatabase,
  SyncReader,
  SyncTransaction,
} from './SyncDatabase';

/** How long a blob or an asset is kept after its upload although nothing references it. */
export const GRACE_PERIOD_MS = millisecondsInDay;

/** Charged for each document, so that tiny documents cannot evade the limit. */
export const DOCUMENT_OVERHEAD_BYTE_COUNT = 256;

/** What the sync functions know about the caller. */
export interface SyncAccount {
  readonly database: SyncDatabase;
  getTier(): Promise<Tier>;
  now(): number;
}

/** The changes of one transaction, and the account document that results from them. */
export class AccountUpdate {
  private state: AccountDocument;

  private constructor(
    readonly transaction: SyncTransaction,
    readonly previous: AccountDocument,
    readonly now: number,
  ) {
    this.state = previous;
  }

  static async begin(transaction: SyncTransaction, now: number): Promise<AccountUpdate> {
    return new AccountUpdate(transaction, await readAccountDocument(transaction), now);
  }

  /** Blobs are checked before the transaction. After a sweep, the client must repeat the request. */
  requireNoSweepSince({ sweepCount }: AccountDocument): void {
    if (sweepCount !== this.previous.sweepCount) throw new ApiError('internal');
  }

  hasRoomFor(byteCount: number): boolean {
    return byteCount <= 0 || this.state.byteCount + byteCount <= MAX_ACCOUNT_BYTE_COUNT;
  }

  addBytes(byteCount: number): void {
    this.state = { ...this.state, byteCount: this.state.byteCount + byteCount };
  }

  /** The server time, and always above the previous revision. */
  assignRevision(): number {
    this.state = { ...this.state, revision: Math.max(this.now, this.state.revision + 1) };
    return this.state.revision;
  }

  /** Returns the record's new revision. */
  writeRecord(record: Omit<RecordDocument, 'revision'>, replaced: RecordDocument | null): number {
    const revision = this.assignRevision();
    this.transaction.set('records', getRecordKey(record), { ...record, revision });
    this.addBytes(getRecordByteCount(record) - getRecordByteCount(replaced));
    const addedCount = Number(isActiveProject(record)) - Number(isActiveProject(replaced));
    this.state = { ...this.state, projectCount: this.state.projectCount + addedCount };
    return revision;
  }

  /** Also schedules garbage collection, unless `changes` does. */
  commit(changes: Partial<AccountDocument> = {}): void {
    const collectAt = Math.min(this.state.collectAt ?? Infinity, this.now + GRACE_PERIOD_MS);
    this.transaction.set('sync', 'account', { ...this.state, collectAt, ...changes });
  }
}

export async function readAccountDocument(reader: SyncReader): Promise<AccountDocument> {
  const [document] = await reader.getMany('sync', ['account']);
  return document ?? { revision: 0, sweepCount: 0, byteCount: 0, projectCount: 0, collectAt: null };
}

export function getRecordByteCount(record: AddressedRecord | null): number {
  return record ? DOCUMENT_OVERHEAD_BYTE_COUNT + JSON.stringify(record.value).length : 0;
}

export function isActiveProject(record: AddressedRecord | null): boolean {
  return record?.kind === 'project' && !isDeleted(record);
}

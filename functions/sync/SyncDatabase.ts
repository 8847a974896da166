import type { AssetIndex, PushResult, ServerRecord } from '@/core/sync/protocol';

export interface RecordDocument extends ServerRecord {
  /** The time of the edit by the server's clock. */
  readonly updatedAt: number;
}

/** Every commit writes this document, which orders an account's commits. */
export interface AccountDocument {
  readonly revision: number;
  /** Increases whenever garbage collection deletes something. */
  readonly sweepCount: number;
  readonly byteCount: number;
  /** Excludes "Recently deleted". */
  readonly projectCount: number;
  /** When garbage collection is next due, or null when it has nothing to wait for. */
  readonly collectAt: number | null;
}

/** The collections under `users/{uid}`. */
export interface Documents {
  /** One document, `account`. */
  sync: AccountDocument;
  /** By record key. */
  records: RecordDocument;
  /** By push id. `deleteAt` is for the TTL policy. */
  pushes: { readonly result: PushResult; readonly deleteAt: Date };
  /** By hash, as is `blobContents`. Checking and listing blobs reads only this part. */
  blobs: { readonly byteCount: number; readonly createdAt: number };
  blobContents: { readonly bytes: Buffer };
  /** By asset id. */
  assets: { readonly index: AssetIndex; readonly createdAt: number };
}

export type Collection = keyof Documents;

export interface SyncReader {
  /** Returns the documents in the order of `ids`, with null for a missing one. */
  getMany<Name extends Collection>(
    collection: Name,
    ids: readonly string[],
  ): Promise<(Documents[Name] | null)[]>;
  findRecordByPushId(pushId: string): Promise<RecordDocument | null>;
}

/** All reads come before the first write. */
export interface SyncTransaction extends SyncReader {
  set<Name extends Collection>(collection: Name, id: string, document: Documents[Name]): void;
  delete(collection: Collection, id: string): void;
}

/** One account's synced data. */
export interface SyncDatabase extends SyncReader {
  listDocuments<Name extends 'blobs' | 'assets'>(
    collection: Name,
  ): Promise<Map<string, Documents[Name]>>;
  /** In ascending order of revision. */
  listRecords(afterRevision: number, maxCount: number): Promise<RecordDocument[]>;
  /** Serializable. `task` may run more than once. */
  runTransaction<T>(task: (transaction: SyncTransaction) => Promise<T>): Promise<T>;
}

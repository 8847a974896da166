import type { AddressedRecord } from '@/core/records/recordKinds';

/** The synced version that a record was edited from. */
export interface BaseVersion {
  /** The record's revision on the server when this device last agreed with it. */
  readonly revision: number;
  /** The push that holds that version's content, which may since be in a conflict copy. */
  readonly pushId: string;
}

export interface PushRequest extends AddressedRecord {
  readonly pushId: string;
  /** Null for a record that has never synced. */
  readonly base: BaseVersion | null;
  /** The time of the edit, and of this request, both by the device's clock. */
  readonly updatedAt: number;
  readonly sentAt: number;
}

export type Refusal = 'projectLimit' | 'folderTier' | 'storageLimit';

export interface RefusedReply {
  readonly status: 'refused';
  readonly refusal: Refusal;
}

/** Nothing was stored. Upload these blobs, then repeat the request. */
export interface MissingBlobsReply {
  readonly status: 'missingBlobs';
  readonly hashes: readonly string[];
}

export interface PushResult {
  readonly status: 'stored';
  /** The new base revision. It is unchanged when the push lost a conflict. */
  readonly revision: number;
  readonly conflictCopyId: string | null;
  /** The assets that this push introduced and that the server lacks. */
  readonly missingAssetIds: readonly string[];
  /** Present when the tier does not allow the project's move: the folder that it stays in. */
  readonly folderId?: string | null;
}

export interface ServerRecord extends AddressedRecord, BaseVersion {
  readonly isConflictCopy: boolean;
}

/** Records are ASCII text, and the parts of an asset are base64. */
export interface TransferredBlob {
  /** The SHA-256 of the decoded bytes. */
  readonly hash: string;
  readonly encoding: 'utf8' | 'base64';
  readonly data: string;
}

export interface AssetIndex {
  readonly mime: string;
  readonly byteCount: number;
  readonly partHashes: readonly string[];
}

interface StoredReply {
  readonly status: 'stored';
}

export interface SyncRequests {
  syncPush: PushRequest;
  /** `lastSyncAt` is the last revision received, or 0. */
  syncPull: { readonly lastSyncAt: number };
  blobUpload: { readonly blobs: readonly TransferredBlob[] };
  blobDownload: {
    readonly hashes: readonly string[];
    readonly encoding: TransferredBlob['encoding'];
  };
  assetPut: { readonly assetId: string; readonly index: AssetIndex };
  assetGet: { readonly assetId: string };
  assetRemove: { readonly assetId: string };
}

export interface SyncReplies {
  syncPush: PushResult | MissingBlobsReply | RefusedReply;
  /** In ascending order of revision. */
  syncPull: { readonly records: readonly ServerRecord[]; readonly hasMore: boolean };
  blobUpload: StoredReply | RefusedReply;
  /** Omits the blobs that are missing, and those that do not fit one batch. */
  blobDownload: { readonly blobs: readonly TransferredBlob[] };
  assetPut: StoredReply | MissingBlobsReply | RefusedReply;
  assetGet: { readonly index: AssetIndex | null };
  assetRemove: Record<string, never>;
}

export type SyncFunctionName = keyof SyncRequests;

import type { SyncFunctionName, SyncReplies, SyncRequests } from '@/core/sync/protocol';

import { getAsset, putAsset, removeAsset } from './assets';
import { downloadBlobs, uploadBlobs } from './blobs';
import { pullRecords } from './pullRecords';
import { pushRecord } from './pushRecord';
import type { SyncAccount } from './SyncAccount';

export const SYNC_HANDLERS: {
  [Name in SyncFunctionName]: (
    account: SyncAccount,
    request: SyncRequests[Name],
  ) => Promise<SyncReplies[Name]>;
} = {
  syncPush: pushRecord,
  syncPull: pullRecords,
  blobUpload: uploadBlobs,
  blobDownload: downloadBlobs,
  assetPut: putAsset,
  assetGet: getAsset,
  assetRemove: removeAsset,
};

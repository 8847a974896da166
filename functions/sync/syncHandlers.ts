import type { SyncFunctionName, SyncReplies, SyncRequests } from '@/core/sync/protocol';

import { getAsset, putAsset, removeAsset } from './assets';
import { readBlobs, storeBlobs } from './blobs';
import { readRecordPage } from './readRecordPage';
import { storePush } from './storePush';
import type { SyncAccount } from './SyncAccount';

export const SYNC_HANDLERS: {
  [Name in SyncFunctionName]: (
    account: SyncAccount,
    request: SyncRequests[Name],
  ) => Promise<SyncReplies[Name]>;
} = {
  syncPush: storePush,
  syncPull: readRecordPage,
  blobUpload: storeBlobs,
  blobDownload: readBlobs,
  assetPut: putAsset,
  assetGet: getAsset,
  assetRemove: removeAsset,
};

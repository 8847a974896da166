import Joi from 'joi';

import { hashSchema } from '@/core/records/hashes';
import { timeSchema } from '@/core/records/projectSnapshot';
import { validateRecordValue } from '@/core/records/recordKinds';
import { idSchema } from '@/core/records/sheetProperties';

import { ASSET_PART_BYTE_COUNT, MAX_ASSET_PART_COUNT, MAX_BATCH_BLOB_COUNT } from './limits';
import type { PushRequest, SyncFunctionName, SyncReplies, SyncRequests } from './protocol';

const hashesSchema = Joi.array().items(hashSchema);

const BASE_VERSION_KEYS = { revision: timeSchema, pushId: idSchema };

export const baseVersionSchema = Joi.object(BASE_VERSION_KEYS);

/** `validateRecordValue` checks the kind and the value. */
export const ADDRESSED_RECORD_KEYS = {
  kind: idSchema,
  id: idSchema,
  value: Joi.object().allow(null),
};

/** Accepts a record from a newer version, which waits on the device until the app is updated. */
export const serverRecordSchema = Joi.object({
  ...ADDRESSED_RECORD_KEYS,
  ...BASE_VERSION_KEYS,
  isConflictCopy: Joi.boolean(),
});

const encodingSchema = Joi.valid('utf8', 'base64');

const blobsSchema = Joi.array()
  .items(Joi.object({ hash: hashSchema, encoding: encodingSchema, data: Joi.string() }))
  .max(MAX_BATCH_BLOB_COUNT);

const assetIndexSchema = Joi.object({
  mime: Joi.string().max(100),
  byteCount: Joi.number()
    .integer()
    .min(0)
    .max(MAX_ASSET_PART_COUNT * ASSET_PART_BYTE_COUNT),
  partHashes: hashesSchema.max(MAX_ASSET_PART_COUNT),
});

const storedSchema = Joi.object({ status: Joi.valid('stored') });
const missingBlobsSchema = Joi.object({ status: Joi.valid('missingBlobs'), hashes: hashesSchema });
const refusedSchema = Joi.object({
  status: Joi.valid('refused'),
  refusal: Joi.valid('projectLimit', 'folderTier', 'storageLimit'),
});

export const REQUEST_SCHEMAS: { [Name in SyncFunctionName]: Joi.AnySchema<SyncRequests[Name]> } = {
  syncPush: Joi.object({
    ...ADDRESSED_RECORD_KEYS,
    pushId: idSchema,
    base: baseVersionSchema.allow(null),
    updatedAt: timeSchema,
    sentAt: timeSchema,
  }).custom((request: PushRequest) => {
    validateRecordValue(request);
    return request;
  }),
  syncPull: Joi.object({ lastSyncAt: timeSchema }),
  blobUpload: Joi.object({ blobs: blobsSchema.min(1).unique('hash') }),
  blobDownload: Joi.object({
    hashes: hashesSchema.min(1).max(MAX_BATCH_BLOB_COUNT),
    encoding: encodingSchema,
  }),
  assetPut: Joi.object({ assetId: hashSchema, index: assetIndexSchema }),
  assetGet: Joi.object({ assetId: hashSchema }),
  assetRemove: Joi.object({ assetId: hashSchema }),
};

export const REPLY_SCHEMAS: { [Name in SyncFunctionName]: Joi.Schema<SyncReplies[Name]> } = {
  syncPush: Joi.alternatives(
    storedSchema.keys({
      revision: timeSchema,
      conflictCopyId: idSchema.allow(null),
      missingAssetIds: hashesSchema,
      folderId: idSchema.allow(null).optional(),
    }),
    missingBlobsSchema,
    refusedSchema,
  ),
  syncPull: Joi.object({ records: Joi.array().items(serverRecordSchema), hasMore: Joi.boolean() }),
  blobUpload: Joi.alternatives(storedSchema, refusedSchema),
  blobDownload: Joi.object({ blobs: blobsSchema }),
  assetPut: Joi.alternatives(storedSchema, missingBlobsSchema, refusedSchema),
  assetGet: Joi.object({ index: assetIndexSchema.allow(null) }),
  assetRemove: Joi.object({}),
};

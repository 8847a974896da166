/** A Firestore document holds 1 MiB. */
export const MAX_BLOB_BYTE_COUNT = 1_000_000;

export const MAX_REQUEST_BYTE_COUNT = 4_000_000;

/** Blobs, assets and records together. */
export const MAX_ACCOUNT_BYTE_COUNT = 5 * 1024 ** 3;

/** The blobs of one upload or download. */
export const MAX_BATCH_BLOB_COUNT = 50;

/** A batch of blobs, or a page of records, ends with the item that reaches this size. */
export const BATCH_BYTE_COUNT = 750_000;

export const ASSET_PART_BYTE_COUNT = 768 * 1024;

/** 192 MiB, which is above every import limit. */
export const MAX_ASSET_PART_COUNT = 256;

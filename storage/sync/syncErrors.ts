import { ApiError } from '@/core/api/ApiError';
import { CorruptRecordError, NewerVersionError } from '@/core/records/recordText';
import type { Refusal } from '@/core/sync/protocol';
import { RefusedError } from '@/services/sync/SyncClient';
import { isStorageFull, toSaveError } from '@/storage/records/storageErrors';
import { getErrorMessage } from '@/utils/UserFacingError';

/** Why one record or asset does not sync while the others do. */
export type SyncBlocker = Refusal | 'newerVersion' | 'invalid';

/** Returns null for a failure of the network, the server or the device's storage. */
export function getSyncBlocker(error: unknown): SyncBlocker | null {
  if (error instanceof RefusedError) return error.refusal;
  if (error instanceof NewerVersionError) return 'newerVersion';
  const isRejected =
    error instanceof ApiError && ['invalidRequest', 'tooLarge'].includes(error.code);
  return isRejected || error instanceof CorruptRecordError ? 'invalid' : null;
}

export function getSyncErrorMessage(error: unknown): string {
  return getErrorMessage(isStorageFull(error) ? toSaveError(error) : error, "Couldn't sync.");
}

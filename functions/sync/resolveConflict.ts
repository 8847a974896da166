import { createHash } from 'node:crypto';

import { isDeleted, type AddressedRecord } from '@/core/records/recordKinds';
import { createConflictCopy } from '@/core/sync/conflictCopy';
import type { BaseVersion, PushResult } from '@/core/sync/protocol';
import { createId } from '@/utils/createId';

import type { AccountUpdate } from './SyncAccount';
import type { RecordDocument } from './SyncDatabase';

export type PushedRecord = Omit<RecordDocument, 'revision'>;

/** A conflict copy has this push id until it is edited, which finds the copy that holds a push. */
function getCopyPushId(pushId: string): string {
  return createHash('sha256').update(`copy of ${pushId}`).digest('hex');
}

function serializeContent(record: AddressedRecord): string {
  const { value } = record;
  return JSON.stringify(value && { ...value, updatedAt: 0, deletedAt: isDeleted(record) });
}

/** The newer edit becomes the record, and the other one its conflict copy. */
export async function resolveConflict(
  update: AccountUpdate,
  pushed: PushedRecord,
  base: BaseVersion | null,
  stored: RecordDocument,
): Promise<Pick<PushResult, 'revision' | 'conflictCopyId'>> {
  if (serializeContent(pushed) === serializeContent(stored)) {
    return { revision: stored.revision, conflictCopyId: null };
  }
  // A copy that holds the version which the push continues is superseded by it. Reusing that copy
  // leaves one, however long two devices keep editing at once.
  const supersededCopy =
    base && (await update.transaction.findRecordByPushId(getCopyPushId(base.pushId)));
  const isPushNewer = pushed.updatedAt > stored.updatedAt;
  const revision = isPushNewer ? update.writeRecord(pushed, stored) : (base?.revision ?? 0);

  const { kind, value, pushId, updatedAt } = isPushNewer ? stored : pushed;
  if (value === null) return { revision, conflictCopyId: null };
  const id = supersededCopy?.id ?? createId();
  const copy = { kind, id, updatedAt, value: createConflictCopy(kind, value, id) };
  update.writeRecord(
    { ...copy, pushId: getCopyPushId(pushId), isConflictCopy: true },
    supersededCopy,
  );
  return { revision, conflictCopyId: id };
}

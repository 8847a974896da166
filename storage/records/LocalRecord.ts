import Joi from 'joi';

import { timeSchema } from '@/core/records/projectSnapshot';
import { validateRecordValue, type AddressedRecord } from '@/core/records/recordKinds';
import { validateRecord } from '@/core/records/recordText';
import { idSchema } from '@/core/records/sheetProperties';
import type { BaseVersion } from '@/core/sync/protocol';
import { ADDRESSED_RECORD_KEYS, baseVersionSchema } from '@/core/sync/protocolSchemas';

import type { RecordFormat } from './MutableRecord';

/** A record with its sync position. One write changes both, so they can never disagree. */
export interface LocalRecord extends AddressedRecord {
  /** New with every edit. */
  readonly pushId: string;
  /** The time of the last edit by this device's clock. */
  readonly updatedAt: number;
  readonly base: BaseVersion | null;
  /** True until the copy is edited. */
  readonly isConflictCopy: boolean;
}

const localRecordSchema = Joi.object<LocalRecord>({
  ...ADDRESSED_RECORD_KEYS,
  pushId: idSchema,
  updatedAt: timeSchema,
  base: baseVersionSchema.allow(null),
  isConflictCopy: Joi.boolean(),
});

export const LOCAL_RECORD_FORMAT: RecordFormat<LocalRecord> = {
  version: 1,
  validate(value) {
    const record = validateRecord(localRecordSchema, value);
    validateRecordValue(record);
    return record;
  },
};

export function hasUnsyncedEdits(record: LocalRecord): boolean {
  return record.pushId !== record.base?.pushId;
}

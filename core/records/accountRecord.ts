import Joi from 'joi';

import { timeSchema, validateSheetEntries, type SheetEntry } from './projectSnapshot';
import type { RecordDefinition } from './RecordDefinition';
import { RECORD_DEFINITIONS } from './recordDefinitions';
import { validateRecord } from './recordText';
import { idSchema } from './sheetProperties';

export type AccountRecordKind = keyof typeof RECORD_DEFINITIONS;

export const ACCOUNT_RECORD_KINDS = Object.keys(RECORD_DEFINITIONS) as AccountRecordKind[];

export type RecordProperties<Kind extends AccountRecordKind> =
  (typeof RECORD_DEFINITIONS)[Kind] extends RecordDefinition<infer Properties> ? Properties : never;

/** The keys that every record has, a project's snapshot included. */
export interface BaseRecord {
  readonly id: string;
  readonly name: string;
  readonly createdAt: number;
  readonly updatedAt: number;
  /** The content that the record stores as blobs. An account-wide record has at most one entry. */
  readonly sheets: readonly SheetEntry[];
}

export type AccountRecord<Kind extends AccountRecordKind> = BaseRecord & RecordProperties<Kind>;

const SCHEMAS = new Map(
  ACCOUNT_RECORD_KINDS.map((kind) => {
    const { schema, maxNameLength } = RECORD_DEFINITIONS[kind];
    const baseKeys: Record<keyof BaseRecord, Joi.Schema> = {
      id: idSchema,
      name: Joi.string().max(maxNameLength),
      createdAt: timeSchema,
      updatedAt: timeSchema,
      sheets: Joi.array().max(1),
    };
    return [kind, (schema as Joi.ObjectSchema).append(baseKeys)];
  }),
);

export function validateAccountRecord(kind: AccountRecordKind, value: unknown): BaseRecord {
  const record = validateRecord<BaseRecord>(SCHEMAS.get(kind)!, value);
  validateSheetEntries(record);
  return record;
}

import {
  ACCOUNT_RECORD_KINDS,
  validateAccountRecord,
  type AccountRecordKind,
  type BaseRecord,
} from './accountRecord';
import { validateProjectSnapshot, type ProjectSnapshot } from './projectSnapshot';
import { CorruptRecordError, NewerVersionError } from './recordText';

export type RecordKind = 'project' | AccountRecordKind;

export const RECORD_KINDS: readonly RecordKind[] = ['project', ...ACCOUNT_RECORD_KINDS];

export interface RecordAddress {
  readonly kind: RecordKind;
  readonly id: string;
}

/** A project or an account-wide record, as it is stored and synced. */
export interface AddressedRecord extends RecordAddress {
  /** Null in a tombstone. */
  readonly value: BaseRecord | null;
}

export function getRecordKey({ kind, id }: RecordAddress): string {
  return `${kind}.${id}`;
}

export function validateRecordValue({ kind, id, value }: AddressedRecord): void {
  if (!RECORD_KINDS.includes(kind)) throw new NewerVersionError(`Unknown record kind ${kind}`);
  if (value === null) return;
  if (kind === 'project') validateProjectSnapshot(value);
  else validateAccountRecord(kind, value);
  if (value.id !== id) throw new CorruptRecordError(`value.id must be ${id}, got ${value.id}`);
}

export function getProjectSnapshot(record: AddressedRecord | null): ProjectSnapshot | null {
  return record?.kind === 'project' ? (record.value as ProjectSnapshot | null) : null;
}

/** True for a tombstone and for a project in "Recently deleted". */
export function isDeleted(record: AddressedRecord): boolean {
  return record.value === null || typeof getProjectSnapshot(record)?.deletedAt === 'number';
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  ACCOUNT_RECORD_KINDS,
  validateAccountRecord,
  type AccountRecordKind,
  type BaseRecord,
} from '@/core/records/accountRecord';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import { MutableRecord, type RecordFormat } from '@/storage/records/MutableRecord';

import type { AccountRecordsState } from './Library';

type RecordsById = Map<string, MutableRecord<BaseRecord>>;

function getFormat(kind: AccountRecordKind): RecordFormat<BaseRecord> {
  return { version: 1, validate: (value) => validateAccountRecord(kind, value) };
}

export class AccountRecordStore {
  readonly state: StoreApi<AccountRecordsState> = createStore(() => ({}) as AccountRecordsState);

  private constructor(
    private readonly keyValue: KeyValueStore,
    private readonly namespace: string,
    private readonly records: Map<AccountRecordKind, RecordsById>,
  ) {
    ACCOUNT_RECORD_KINDS.forEach((kind) => this.publish(kind));
  }

  static async open(keyValue: KeyValueStore, namespace: string): Promise<AccountRecordStore> {
    const records = new Map<AccountRecordKind, RecordsById>();
    for (const kind of ACCOUNT_RECORD_KINDS) {
      const prefix = `${namespace}/${kind}s/`;
      records.set(kind, await MutableRecord.readAll(keyValue, prefix, getFormat(kind)));
    }
    return new AccountRecordStore(keyValue, namespace, records);
  }

  getRecords(): MutableRecord<BaseRecord>[] {
    return [...this.records.values()].flatMap((records) => [...records.values()]);
  }

  find(kind: AccountRecordKind, id: string): BaseRecord | null {
    return this.records.get(kind)!.get(id)?.value ?? null;
  }

  async write(kind: AccountRecordKind, value: BaseRecord): Promise<void> {
    const records = this.records.get(kind)!;
    const key = `${this.namespace}/${kind}s/${value.id}`;
    const record = records.get(value.id) ?? new MutableRecord(this.keyValue, key, getFormat(kind));
    records.set(value.id, record);
    await record.write(value);
    this.publish(kind);
  }

  async remove(kind: AccountRecordKind, id: string): Promise<void> {
    await this.records.get(kind)!.get(id)?.remove();
    this.publish(kind);
  }

  private publish(kind: AccountRecordKind): void {
    const values = [...this.records.get(kind)!.values()].flatMap((record) => record.value ?? []);
    values.sort((first, second) => first.createdAt - second.createdAt);
    this.state.setState({ [kind]: values });
  }
}

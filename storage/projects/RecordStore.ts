import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  ACCOUNT_RECORD_KINDS,
  type AccountRecordKind,
  type BaseRecord,
} from '@/core/records/accountRecord';
import { getProject, type ProjectSnapshot, type SheetEntry } from '@/core/records/projectSnapshot';
import {
  getProjectSnapshot,
  getRecordKey,
  type AddressedRecord,
  type RecordAddress,
} from '@/core/records/recordKinds';
import type { LocalRecord } from '@/storage/records/LocalRecord';
import type { RecordTable } from '@/storage/records/RecordTable';
import { createId } from '@/utils/createId';
import { UserFacingError } from '@/utils/UserFacingError';

import type { AccountRecordsState, LibraryState } from './Library';

/** Projects and account-wide records. Writing one is the single commit point of any change to it. */
export class RecordStore {
  readonly projectState: StoreApi<LibraryState>;
  readonly accountState = createStore(() => ({}) as AccountRecordsState);

  constructor(
    readonly table: RecordTable<LocalRecord>,
    private readonly now: () => number,
  ) {
    const snapshots = this.getSnapshots();
    const unreadableKeys = table.getUnreadableKeys();
    this.projectState = createStore<LibraryState>(() => ({
      projects: Object.fromEntries(snapshots.map((value) => [value.id, getProject(value)])),
      sheets: Object.fromEntries(snapshots.map((value) => [value.id, value.sheets])),
      unreadableProjectCount: unreadableKeys.filter((key) => key.startsWith('project.')).length,
      saveError: null,
    }));
    ACCOUNT_RECORD_KINDS.forEach((kind) => this.publishAccountRecords(kind));
  }

  find(address: RecordAddress): LocalRecord | null {
    return this.table.get(getRecordKey(address));
  }

  getSnapshots(): ProjectSnapshot[] {
    return this.table.getValues().flatMap((record) => getProjectSnapshot(record) ?? []);
  }

  getSnapshot(projectId: string): ProjectSnapshot {
    const snapshot = this.findSnapshot(projectId);
    if (!snapshot) throw new UserFacingError('This project no longer exists.');
    return snapshot;
  }

  findEntry(projectId: string, sheetId: string): SheetEntry | undefined {
    return this.findSnapshot(projectId)?.sheets.find((entry) => entry.id === sheetId);
  }

  getEntry(projectId: string, sheetId: string): SheetEntry {
    const entry = this.findEntry(projectId, sheetId);
    if (!entry) throw new UserFacingError('This sheet no longer exists.');
    return entry;
  }

  /** Stores an edit made on this device, which sync then pushes. */
  writeEdit(record: AddressedRecord): Promise<void> {
    const base = this.find(record)?.base ?? null;
    const updatedAt = this.now();
    return this.write({ ...record, pushId: createId(), updatedAt, base, isConflictCopy: false });
  }

  async write(record: LocalRecord): Promise<void> {
    const previousValue = this.find(record)?.value;
    await this.table.write(getRecordKey(record), record);
    if (record.value !== previousValue) this.publish(record);
  }

  /** Leaves no tombstone, so other devices keep the record. */
  async remove(address: RecordAddress): Promise<void> {
    await this.table.remove(getRecordKey(address));
    this.publish(address);
  }

  private findSnapshot(projectId: string): ProjectSnapshot | null {
    return getProjectSnapshot(this.find({ kind: 'project', id: projectId }));
  }

  private publish({ kind, id }: RecordAddress): void {
    if (kind === 'project') this.publishProject(id);
    else this.publishAccountRecords(kind);
  }

  private publishProject(projectId: string): void {
    const snapshot = this.findSnapshot(projectId);
    const state = this.projectState.getState();
    const projects = { ...state.projects };
    const sheets = { ...state.sheets };
    if (snapshot) {
      projects[projectId] = getProject(snapshot);
      sheets[projectId] = snapshot.sheets;
    } else {
      delete projects[projectId];
      delete sheets[projectId];
    }
    this.projectState.setState({ projects, sheets });
  }

  private publishAccountRecords(kind: AccountRecordKind): void {
    const values = this.table
      .getValues()
      .flatMap((record): BaseRecord[] =>
        record.kind === kind && record.value ? [record.value] : [],
      )
      .sort((first, second) => first.createdAt - second.createdAt);
    this.accountState.setState({ [kind]: values });
  }
}

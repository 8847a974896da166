import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getProject,
  PROJECT_SNAPSHOT_VERSION,
  validateProjectSnapshot,
  type ProjectSnapshot,
  type SheetEntry,
} from '@/core/records/projectSnapshot';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import { MutableRecord, type RecordFormat } from '@/storage/records/MutableRecord';
import { UserFacingError } from '@/utils/UserFacingError';

import type { LibraryState } from './Library';

type ProjectRecord = MutableRecord<ProjectSnapshot>;

const PROJECT_FORMAT: RecordFormat<ProjectSnapshot> = {
  version: PROJECT_SNAPSHOT_VERSION,
  validate: validateProjectSnapshot,
};

/** One record per project. Writing it is the single commit point of every change to the project. */
export class ProjectStore {
  readonly state: StoreApi<LibraryState>;

  private constructor(
    private readonly keyValue: KeyValueStore,
    private readonly prefix: string,
    private readonly records: Map<string, ProjectRecord>,
  ) {
    const snapshots = this.getSnapshots();
    this.state = createStore<LibraryState>(() => ({
      projects: Object.fromEntries(snapshots.map((value) => [value.id, getProject(value)])),
      sheets: Object.fromEntries(snapshots.map((value) => [value.id, value.sheets])),
      unreadableProjectCount: this.getRecords().filter((record) => record.readError).length,
      saveError: null,
    }));
  }

  static async open(keyValue: KeyValueStore, prefix: string): Promise<ProjectStore> {
    const records = await MutableRecord.readAll(keyValue, prefix, PROJECT_FORMAT);
    return new ProjectStore(keyValue, prefix, records);
  }

  getRecords(): ProjectRecord[] {
    return [...this.records.values()];
  }

  getSnapshots(): ProjectSnapshot[] {
    return this.getRecords().flatMap((record) => record.value ?? []);
  }

  getSnapshot(projectId: string): ProjectSnapshot {
    const snapshot = this.records.get(projectId)?.value;
    if (!snapshot) throw new UserFacingError('This project no longer exists.');
    return snapshot;
  }

  findEntry(projectId: string, sheetId: string): SheetEntry | undefined {
    return this.records.get(projectId)?.value?.sheets.find((entry) => entry.id === sheetId);
  }

  getEntry(projectId: string, sheetId: string): SheetEntry {
    const entry = this.findEntry(projectId, sheetId);
    if (!entry) throw new UserFacingError('This sheet no longer exists.');
    return entry;
  }

  async write(snapshot: ProjectSnapshot): Promise<void> {
    const { id } = snapshot;
    const record =
      this.records.get(id) ?? new MutableRecord(this.keyValue, this.prefix + id, PROJECT_FORMAT);
    this.records.set(id, record);
    await record.write(snapshot);
    this.state.setState(({ projects, sheets }) => ({
      projects: { ...projects, [id]: getProject(snapshot) },
      sheets: { ...sheets, [id]: snapshot.sheets },
    }));
  }

  async remove(projectId: string): Promise<void> {
    await this.records.get(projectId)?.remove();
    this.records.delete(projectId);
    const { [projectId]: removedProject, ...projects } = this.state.getState().projects;
    const { [projectId]: removedSheets, ...sheets } = this.state.getState().sheets;
    this.state.setState({ projects, sheets });
  }
}

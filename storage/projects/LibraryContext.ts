import type { ProjectSnapshot, SheetEntry } from '@/core/records/projectSnapshot';
import type { RecordAddress } from '@/core/records/recordKinds';
import { getAssetIds, listReferences, type References } from '@/core/records/references';
import type { Tier } from '@/core/tiers/tiers';
import type { FilePath, FileStore } from '@/services/files/FileStore';
import type { Hashing } from '@/services/hashing/Hashing';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import { RecordingStore } from '@/storage/recordings/RecordingStore';
import { BlobStore } from '@/storage/records/BlobStore';
import type { LocalRecord } from '@/storage/records/LocalRecord';
import type { RecordTable } from '@/storage/records/RecordTable';
import { toLoadError, toSaveError } from '@/storage/records/storageErrors';
import type { SyncQueue } from '@/storage/sync/SyncQueue';
import type { Sheet } from '@/types/document';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { UserFacingError } from '@/utils/UserFacingError';

import { AssetStore } from './AssetStore';
import { Autosaver, getSheetKey } from './Autosaver';
import { GarbageCollector } from './GarbageCollector';
import { ProjectLimitError } from './Library';
import { OpenEditors } from './OpenEditors';
import { RecordStore } from './RecordStore';
import { SheetStore } from './SheetStore';

export const SIGNED_OUT_NAMESPACE = 'local';

export interface LibraryOptions {
  readonly keyValue: KeyValueStore;
  readonly files: FileStore;
  readonly hashing: Hashing;
  /** A user id, or SIGNED_OUT_NAMESPACE. */
  readonly namespace: string;
  readonly getTier: () => Tier;
  readonly now?: () => number;
}

/** Each autosave leaves its previous chunk and manifest behind. */
const AUTOSAVES_PER_COLLECTION = 200;

/** The stores of one namespace, and the steps that the library's commands share. */
export class LibraryContext {
  readonly records: RecordStore;
  readonly blobs: BlobStore;
  readonly sheets: SheetStore;
  readonly assets: AssetStore;
  readonly autosaver: Autosaver;
  readonly recordings = new RecordingStore(this);
  readonly openEditors = new OpenEditors();
  readonly garbageCollector = new GarbageCollector(this);
  readonly cacheDirectory: FilePath;
  readonly now: () => number;
  /** Lists of entries whose blobs garbage collection keeps although no project names them. */
  readonly retainedEntries = new Set<readonly SheetEntry[]>();
  /** By sheet key: edits whose sheet was deleted before they were saved, for undoing the deletion. */
  readonly detachedSheets = new Map<string, Sheet>();
  private readonly enqueue = createTaskQueue();
  private autosaveCount = 0;
  private isClosed = false;

  constructor(
    readonly options: LibraryOptions,
    recordTable: RecordTable<LocalRecord>,
    readonly syncQueue: SyncQueue,
  ) {
    const { keyValue, files, namespace, hashing, now = () => Date.now() } = options;
    this.records = new RecordStore(recordTable, now);
    this.blobs = new BlobStore(keyValue, `${namespace}/blobs/`, hashing);
    this.sheets = new SheetStore(this.blobs);
    this.assets = new AssetStore(files, hashing, `documents/${namespace}/assets`);
    this.cacheDirectory = `cache/${namespace}`;
    this.now = now;
    this.autosaver = new Autosaver(
      async (projectId, sheet) => {
        if (!this.isClosed) await this.runExclusive(() => this.saveSheet(projectId, sheet));
      },
      (saveError) => this.reportAutosave(saveError),
    );
  }

  /** Every write and removal runs here, one at a time, so none sees another's partial state. */
  async runExclusive<T>(task: () => Promise<T>): Promise<T> {
    try {
      if (this.isClosed) throw new UserFacingError('This account has been deleted.');
      return await this.enqueue(task);
    } catch (error) {
      throw error instanceof ProjectLimitError ? error : toSaveError(error);
    }
  }

  /** Discards unsaved edits and refuses further writes. Resolves once the queued ones have ended. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.enqueue(() => Promise.resolve());
  }

  /** Call within `runExclusive`. `updatedAt` increases even when the clock has been set back. */
  updateProject(projectId: string, changes: Partial<ProjectSnapshot>): Promise<void> {
    const snapshot = this.records.getSnapshot(projectId);
    const updatedAt = Math.max(this.now(), snapshot.updatedAt + 1);
    const value = { ...snapshot, ...changes, updatedAt };
    return this.records.writeEdit({ kind: 'project', id: projectId, value });
  }

  /** Call within `runExclusive`. In an account it leaves a tombstone, which sync pushes. */
  async deleteRecord({ kind, id }: RecordAddress): Promise<void> {
    if (this.options.namespace === SIGNED_OUT_NAMESPACE) return this.records.remove({ kind, id });
    await this.records.writeEdit({ kind, id, value: null });
    // The record's other slot would otherwise keep its blobs from being collected while offline.
    await this.records.writeEdit({ kind, id, value: null }).catch(() => undefined);
  }

  /** Omits the chunks of a manifest that is missing, damaged or from a newer version. */
  listAvailableReferences(value: unknown): Promise<References> {
    return listReferences(value, (hash) => this.sheets.findManifest(hash));
  }

  /** Call within `runExclusive`. */
  replaceEntry(projectId: string, replacement: SheetEntry): Promise<void> {
    const { sheets } = this.records.getSnapshot(projectId);
    return this.updateProject(projectId, {
      sheets: sheets.map((entry) => (entry.id === replacement.id ? replacement : entry)),
    });
  }

  /** Call within `runExclusive`. Returns an entry that includes the sheet's unsaved edits. */
  async writeLatestEntry(projectId: string, entry: SheetEntry): Promise<SheetEntry> {
    const sheet = this.autosaver.getPendingSheet(projectId, entry.id);
    return sheet ? this.writeEntry(projectId, entry, sheet) : entry;
  }

  /** Call within `runExclusive`. Returns `entry` with the content of `sheet` and its recorded steps. */
  async writeEntry(projectId: string, entry: SheetEntry, sheet: Sheet): Promise<SheetEntry> {
    // An open editor still has the name from before a `renameSheet`.
    const content = await this.sheets.write({ ...sheet, name: entry.name });
    const recordings = await this.recordings.writeNewSteps(projectId, entry);
    return recordings ? { ...content, recordings } : content;
  }

  async readEntry(entry: SheetEntry): Promise<Sheet> {
    const retainedEntries = [entry];
    this.retainedEntries.add(retainedEntries);
    this.assets.retain(getAssetIds(entry));
    try {
      return await this.sheets.read(entry);
    } catch (error) {
      throw toLoadError(error, entry.name);
    } finally {
      this.retainedEntries.delete(retainedEntries);
    }
  }

  scheduleSave(projectId: string, sheet: Sheet): void {
    this.assets.retain(getAssetIds({ ...sheet, layers: [] }));
    this.autosaver.schedule(projectId, sheet);
  }

  private reportAutosave(saveError: string | null): void {
    const isFirstFailure =
      saveError !== null && this.records.projectState.getState().saveError === null;
    this.records.projectState.setState({ saveError });
    // After a failure, a collection may free the space that the retry needs.
    if (isFirstFailure || ++this.autosaveCount % AUTOSAVES_PER_COLLECTION === 0) {
      void this.garbageCollector.collect();
    }
  }

  private async saveSheet(projectId: string, sheet: Sheet): Promise<void> {
    const storedEntry = this.records.findEntry(projectId, sheet.id);
    if (!storedEntry) {
      this.detachedSheets.set(getSheetKey(projectId, sheet.id), sheet);
      return;
    }
    const entry = await this.writeEntry(projectId, storedEntry, sheet);
    if (
      entry.contentVersion !== storedEntry.contentVersion ||
      entry.recordings !== storedEntry.recordings
    ) {
      await this.replaceEntry(projectId, entry);
    }
    this.recordings.releaseStored();
  }
}

import type { StoreApi } from 'zustand/vanilla';

import type { Operation } from '@/core/document/operations';
import type { RecordedStep, Recording } from '@/core/recording/Recording';
import type {
  AccountRecord,
  AccountRecordKind,
  RecordProperties,
} from '@/core/records/accountRecord';
import type { FilePath } from '@/services/files/FileStore';
import type { Project, Sheet, SheetSummary } from '@/types/document';
import type { SheetScale } from '@/types/units';

import type { LibraryContext } from './LibraryContext';
import type { OpenEditor } from './OpenEditors';

export interface LibraryState {
  /** Includes the projects in "Recently deleted". */
  readonly projects: Readonly<Record<string, Project>>;
  /** By project id, in the project's order. */
  readonly sheets: Readonly<Record<string, readonly SheetSummary[]>>;
  /** Stored projects that failed validation or come from a newer version. They are left untouched. */
  readonly unreadableProjectCount: number;
  /** The cause of the last failed autosave, in the user's words, until a retry succeeds. */
  readonly saveError: string | null;
}

/** The account-wide records of each kind, oldest first. */
export type AccountRecordsState = {
  readonly [Kind in AccountRecordKind]: readonly AccountRecord<Kind>[];
};

export interface AddSheetsOptions {
  readonly signal?: AbortSignal;
  onProgress?(writtenCount: number): void;
}

/** A running recording. Each step is stored by the next autosave of its sheet. */
export interface RecordingWriter {
  readonly id: string;
  readonly startedAt: number;
  readonly steps: readonly RecordedStep[];
  append(operations: readonly Operation[]): void;
  stop(): void;
}

/** Creating, duplicating or restoring a project would exceed the tier's limit. */
export class ProjectLimitError extends Error {
  override name = 'ProjectLimitError';
}

/**
 * One account's projects. A method resolves once its change is stored. When it rejects, with a
 * UserFacingError for a bad name or full storage, nothing has changed.
 */
export interface Library {
  readonly store: StoreApi<LibraryState>;
  /** For `storage/sync/` and `storage/account/` only. */
  readonly context: LibraryContext;

  createProject(name: string, folderId?: string | null): Promise<Project>;
  /** Creates the project with all of `sheets`, or not at all. */
  importProject(
    name: string,
    sheets: readonly Sheet[],
    options?: AddSheetsOptions,
  ): Promise<Project>;
  renameProject(projectId: string, name: string): Promise<void>;
  /** Null is the top level. A project whose folder no longer exists is at the top level too. */
  moveProject(projectId: string, folderId: string | null): Promise<void>;
  duplicateProject(projectId: string): Promise<Project>;
  /** Moves the project to "Recently deleted". */
  deleteProject(projectId: string): Promise<void>;
  restoreProject(projectId: string): Promise<void>;
  /** Deletes a project in "Recently deleted" for good. */
  purgeProject(projectId: string): Promise<void>;

  /** Inserts all of the sheets at `index`, the end by default, or none of them. */
  addSheets(
    projectId: string,
    sheets: readonly Sheet[],
    index?: number,
    options?: AddSheetsOptions,
  ): Promise<void>;
  /** Changes the scale of all of the sheets or of none, and moves nothing. None may be open for editing. */
  rescaleSheets(
    projectId: string,
    scales: readonly (SheetScale & { readonly id: string })[],
  ): Promise<void>;
  renameSheet(projectId: string, sheetId: string, name: string): Promise<void>;
  duplicateSheet(projectId: string, sheetId: string): Promise<void>;
  /** Resolves to the function that undoes the deletion. */
  deleteSheet(projectId: string, sheetId: string): Promise<() => Promise<void>>;
  reorderSheets(projectId: string, sheetIds: readonly string[]): Promise<void>;

  /** Returns the latest state, unsaved edits included. */
  loadSheet(projectId: string, sheetId: string): Promise<Sheet>;
  /** Call before loading a sheet to edit it. Returns the function that unregisters. */
  registerEditor(editor: OpenEditor): () => void;
  /** Autosaves all of `sheet` but its name. A failure sets `saveError` and is retried. */
  scheduleSave(projectId: string, sheet: Sheet): void;
  /** Saves everything that is scheduled. Resolves to whether all of it is stored. */
  flushPendingSaves(): Promise<boolean>;

  /** A recording that stops without a step is never stored. */
  startRecording(projectId: string, sheet: Sheet): RecordingWriter;
  loadRecording(projectId: string, sheetId: string, recordingId: string): Promise<Recording>;
  /** The recording must have stopped. Resolves to the function that undoes the deletion. */
  deleteRecording(
    projectId: string,
    sheetId: string,
    recordingId: string,
  ): Promise<() => Promise<void>>;

  readonly recordStore: StoreApi<AccountRecordsState>;
  /**
   * Creates a record, or replaces the one with `input.id`. `content` is for what is too large for
   * the record itself, and is stored as blobs. Without it, the record keeps its content.
   */
  putRecord<Kind extends AccountRecordKind>(
    kind: Kind,
    input: RecordProperties<Kind> & { readonly id?: string; readonly name: string },
    content?: Sheet,
  ): Promise<AccountRecord<Kind>>;
  removeRecord(kind: AccountRecordKind, id: string): Promise<void>;
  loadRecordContent(kind: AccountRecordKind, id: string): Promise<Sheet>;

  /** Stores the bytes as a file and returns their asset id. */
  addAsset(bytes: Uint8Array): Promise<string>;
  getAssetPath(assetId: string): FilePath;
  /**
   * A directory for this account's derived files. `thumbnails/<contentVersion>.jpg` is removed once
   * no sheet has that version, and any `<kind>/<name>` whose name contains an asset id is removed
   * with that asset.
   */
  readonly cacheDirectory: FilePath;

  /**
   * Purges the expired projects of "Recently deleted", then removes what no sheet needs. Safe
   * during any other call. Never rejects: it resolves to whether it completed.
   */
  collectGarbage(): Promise<boolean>;
}

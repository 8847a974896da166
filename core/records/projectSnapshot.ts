import Joi from 'joi';

import { MAX_NAME_LENGTHS } from '@/core/document/names';
import type { Project, SheetSummary } from '@/types/document';
import type { RecordingSummary } from '@/types/recording';

import { hashSchema } from './hashes';
import { CorruptRecordError, validateRecord } from './recordText';
import { idSchema, SHEET_PROPERTY_KEYS } from './sheetProperties';

export interface SheetEntry extends SheetSummary {
  /** Names the blob of the sheet's SheetManifest. */
  readonly manifestHash: string;
  readonly recordings?: readonly RecordingEntry[];
}

export interface RecordingEntry extends RecordingSummary {
  /** The sheet as it was when the recording started. */
  readonly start: Omit<SheetEntry, 'recordings'>;
  /** The segments of the step log, in order. */
  readonly logBlobHashes: readonly string[];
  /** The underlays that steps bring in. `listReferences` does not search the log. */
  readonly assetIds: readonly string[];
}

/** The whole state of a project. Everything that it names is immutable and content-addressed. */
export interface ProjectSnapshot extends Omit<Project, 'sheetIds'> {
  readonly sheets: readonly SheetEntry[];
}

export const timeSchema = Joi.number().integer().min(0);

const SHEET_CONTENT_KEYS: Record<keyof RecordingEntry['start'], Joi.Schema> = {
  ...SHEET_PROPERTY_KEYS,
  id: idSchema,
  layerCount: Joi.number().integer().min(1),
  contentVersion: idSchema,
  manifestHash: hashSchema,
};

const RECORDING_KEYS: Record<keyof RecordingEntry, Joi.Schema> = {
  id: idSchema,
  startedAt: timeSchema,
  durationMs: timeSchema,
  stepCount: Joi.number().integer().min(1),
  start: Joi.object(SHEET_CONTENT_KEYS),
  logBlobHashes: Joi.array().items(hashSchema).min(1),
  assetIds: Joi.array().items(hashSchema.optional()),
};

const SHEET_ENTRY_KEYS: Record<keyof SheetEntry, Joi.Schema> = {
  ...SHEET_CONTENT_KEYS,
  recordings: Joi.array().items(Joi.object(RECORDING_KEYS).optional()).optional(),
};

const sheetEntrySchema = Joi.object<SheetEntry>(SHEET_ENTRY_KEYS);

const PROJECT_KEYS: Record<keyof ProjectSnapshot, Joi.Schema> = {
  id: idSchema,
  name: Joi.string().max(MAX_NAME_LENGTHS.project),
  folderId: idSchema.allow(null),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  deletedAt: timeSchema.allow(null),
  sheets: Joi.array(),
};

const projectSchema = Joi.object<ProjectSnapshot>(PROJECT_KEYS);

/** Entries are immutable, so an autosave validates one of them and not the whole project. */
const validEntries = new WeakSet<SheetEntry>();

export function validateSheetEntries({ id, sheets }: Pick<ProjectSnapshot, 'id' | 'sheets'>): void {
  for (const entry of sheets) {
    if (!validEntries.has(entry)) validEntries.add(validateRecord(sheetEntrySchema, entry));
  }
  if (new Set(sheets.map((entry) => entry.id)).size !== sheets.length) {
    throw new CorruptRecordError(`The sheet ids of record ${id} must be unique`);
  }
}

export function validateProjectSnapshot(value: unknown): ProjectSnapshot {
  const snapshot = validateRecord(projectSchema, value);
  validateSheetEntries(snapshot);
  return snapshot;
}

export function getProject({ sheets, ...properties }: ProjectSnapshot): Project {
  return { ...properties, sheetIds: sheets.map((entry) => entry.id) };
}

import Joi from 'joi';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import { createRecordFormat, MutableRecord } from '@/storage/records/MutableRecord';
import { toSaveError } from '@/storage/records/storageErrors';
import { UserFacingError } from '@/utils/UserFacingError';

import { DEFAULT_SETTINGS, type Settings } from './Settings';
import { SETTINGS_SCHEMAS } from './settingsSchemas';

const MIN_WRITE_INTERVAL_MS = 250;

const SETTINGS_FORMAT = createRecordFormat<object>(1, Joi.object());

/** Each key is validated alone, so a missing or invalid one takes its default and no other does. */
function parseSettings(stored: object): Settings {
  const validEntries = Object.entries(SETTINGS_SCHEMAS).flatMap(([key, schema]) => {
    const value: unknown = Reflect.get(stored, key);
    const { error } = schema.validate(value, { presence: 'required', convert: false });
    return error ? [] : [[key, value] as const];
  });
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) };
}

/** Stores a change at once, and the changes that follow it together. */
export async function createSettingsStore(
  keyValue: KeyValueStore,
  onError: (error: UserFacingError) => void,
): Promise<StoreApi<Settings>> {
  const record = await MutableRecord.read(keyValue, 'settings', SETTINGS_FORMAT);
  const store = createStore<Settings>(() => parseSettings(record.value ?? {}));
  if (record.readError) {
    const message = "Couldn't read your saved settings, so the defaults are in use.";
    onError(new UserFacingError(message, { cause: record.readError }));
    return store;
  }

  let isWriting = false;
  let hasFailed = false;

  async function writeSettings(): Promise<void> {
    isWriting = true;
    const settings = store.getState();
    try {
      await record.write({ ...record.value, ...settings });
      hasFailed = false;
    } catch (error) {
      if (!hasFailed) onError(toSaveError(error));
      hasFailed = true;
    }
    setTimeout(() => {
      isWriting = false;
      if (store.getState() !== settings) void writeSettings();
    }, MIN_WRITE_INTERVAL_MS);
  }

  store.subscribe(() => {
    if (!isWriting) void writeSettings();
  });
  return store;
}

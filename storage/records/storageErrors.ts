import { NewerVersionError } from '@/core/records/recordText';
import type { KeyValueStore } from '@/services/keyValue/KeyValueStore';
import { getErrorMessage, UserFacingError } from '@/utils/UserFacingError';

/** Android cannot read back an AsyncStorage value above about 2 MB. */
const MAX_VALUE_BYTE_COUNT = 1_900_000;

/** As SQLite, POSIX and Foundation word it. 640 is NSFileWriteOutOfSpaceError in any language. */
const FULL_STORAGE_PATTERN =
  /SQLITE_FULL|(disk|storage) is full|ENOSPC|no space|enough space|out of space|Code=640|quota/i;

export function isStorageFull(error: unknown): boolean {
  return FULL_STORAGE_PATTERN.test(String(error));
}

export function toSaveError(error: unknown): UserFacingError {
  if (error instanceof UserFacingError) return error;
  const message = isStorageFull(error)
    ? "Couldn't save: this device's storage is full. Free up some space."
    : getErrorMessage(error, "Couldn't save.");
  return new UserFacingError(message, { cause: error });
}

/** For a dialog whose title already says which file could not be written. */
export function getFileErrorMessage(error: unknown): string {
  return isStorageFull(error) && !(error instanceof UserFacingError)
    ? "This device's storage is full. Free up some space."
    : getErrorMessage(error, 'Your project has not changed.');
}

export function toLoadError(error: unknown, sheetName: string): UserFacingError {
  const message =
    error instanceof NewerVersionError
      ? `“${sheetName}” was saved by a newer version of Plumbleaf. Update the app to open it.`
      : `The saved data of “${sheetName}” is damaged or can't be read. It has been left as it is.`;
  return new UserFacingError(message, { cause: error });
}

/** Writes ASCII values, and refuses one that could not be read back. */
export async function writeValues(
  keyValue: KeyValueStore,
  entries: readonly (readonly [key: string, value: string])[],
): Promise<void> {
  if (entries.some(([, value]) => value.length > MAX_VALUE_BYTE_COUNT)) {
    throw new UserFacingError("Couldn't save: this is too large. Split it into smaller parts.");
  }
  if (entries.length > 0) await keyValue.setMany(entries);
}

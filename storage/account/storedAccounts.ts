import Joi from 'joi';

import { validateRecord } from '@/core/records/recordText';
import { EXPORT_DIRECTORY } from '@/services/files/FileStore';
import type { Services } from '@/services/Services';
import { SIGNED_OUT_NAMESPACE } from '@/storage/projects/LibraryContext';

const NAMESPACED_KEY_PATTERN = /^([^/]+)\/(?:records|blobs|sync|entitlement)\//;

const STATUS_SCHEMA = Joi.object<{ isDeleted: boolean }>({ isDeleted: Joi.boolean() }).unknown();

/** Returns the users who have data on this device. */
export async function listStoredUserIds({
  keyValue,
}: Pick<Services, 'keyValue'>): Promise<string[]> {
  const keys = await keyValue.getAllKeys();
  const namespaces = new Set(keys.flatMap((key) => NAMESPACED_KEY_PATTERN.exec(key)?.[1] ?? []));
  return [...namespaces].filter((namespace) => namespace !== SIGNED_OUT_NAMESPACE);
}

/** True only when the server has recorded the deletion, and never for a user whom it doesn't know. */
export async function fetchIsDeleted(
  { functions }: Pick<Services, 'functions'>,
  userId: string,
): Promise<boolean> {
  const reply = await functions.callFunction('accountStatus', { userId });
  return validateRecord(STATUS_SCHEMA, reply).isDeleted;
}

/** The keys go last, so that `listStoredUserIds` finds an interrupted erasure. */
export async function eraseStoredAccount(
  { keyValue, files }: Pick<Services, 'keyValue' | 'files'>,
  userId: string,
): Promise<void> {
  await files.remove(`documents/${userId}`);
  await files.remove(`cache/${userId}`);
  await files.remove(EXPORT_DIRECTORY);
  const keys = await keyValue.getAllKeys();
  await keyValue.removeMany(keys.filter((key) => key.startsWith(`${userId}/`)));
}

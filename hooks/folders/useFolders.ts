import { compareNames } from '@/core/document/names';
import type { AccountRecord } from '@/core/records/accountRecord';
import { useAccountRecords } from '@/hooks/app/useAccountRecords';
import type { Project } from '@/types/document';

export type Folder = AccountRecord<'folder'>;

/** Sorted by name. */
export function useFolders(): Folder[] {
  return [...useAccountRecords('folder')].sort(compareNames);
}

/** A project whose folder was deleted is at the top level, without being edited. */
export function findFolder(folders: readonly Folder[], project: Project): Folder | null {
  return folders.find((folder) => folder.id === project.folderId) ?? null;
}

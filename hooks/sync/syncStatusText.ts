import { MAX_ACCOUNT_BYTE_COUNT } from '@/core/sync/limits';
import type { SyncStatus } from '@/storage/sync/SyncState';

/** In descending order of importance, for summarizing an account. */
export const SYNC_STATUS_TEXT: Readonly<
  Record<SyncStatus, { label: string; explanation: string }>
> = {
  local: {
    label: 'Waiting to sync',
    explanation:
      'Your work is saved on this device. Sync needs an account: sign in to back it up and open it on your other devices.',
  },
  storageLimit: {
    label: 'Account full',
    explanation: `Your account has used its ${MAX_ACCOUNT_BYTE_COUNT / 1024 ** 3} GB. Changes are saved on this device. Delete projects for good, and sync resumes within two days.`,
  },
  projectLimit: {
    label: 'Over plan limit',
    explanation:
      'Your account already has all the projects that your plan allows. You can keep working on this device. Sync starts when you upgrade or delete another project.',
  },
  folderTier: {
    label: 'Folders need Pro',
    explanation:
      'A folder that you added or renamed stays on this device until you have Pro. The projects in it still sync.',
  },
  newerVersion: {
    label: 'Update to sync',
    explanation:
      'Another device made changes with a newer version of Plumbleaf. Update the app to get them.',
  },
  invalid: {
    label: "Can't sync",
    explanation:
      "Some saved data is damaged, so it can't be synced. It has been left as it is. If a sheet won't open, delete it and the rest will sync.",
  },
  syncing: { label: 'Syncing…', explanation: 'Your changes are on their way.' },
  waiting: {
    label: 'Waiting to sync',
    explanation:
      'Your changes are saved on this device, and sync as soon as the server can be reached.',
  },
  downloading: {
    label: 'Waiting for files',
    explanation:
      "An underlay hasn't arrived yet. If this lasts, open Plumbleaf on the device that added it.",
  },
  conflict: {
    label: 'Conflict copy',
    explanation:
      'Two devices made changes at the same time. The newer version kept the name, and the other was saved as a copy marked “(conflict)”. Rename the copy to keep it, or delete it.',
  },
  synced: { label: 'Synced', explanation: 'Everything is backed up to your account.' },
};

/** The Upgrade screen's `reason` for each status that a higher tier resolves. */
export const UPGRADE_REASONS: Readonly<Partial<Record<SyncStatus, string>>> = {
  projectLimit: 'projectLimit',
  folderTier: 'folders',
};

export function summarizeStatuses(statuses: readonly SyncStatus[]): SyncStatus {
  const orderedStatuses = Object.keys(SYNC_STATUS_TEXT) as SyncStatus[];
  return orderedStatuses.find((status) => statuses.includes(status)) ?? 'synced';
}

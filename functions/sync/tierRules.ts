import { getProjectSnapshot } from '@/core/records/recordKinds';
import type { PushRequest, Refusal } from '@/core/sync/protocol';
import { hasFeature, PROJECT_LIMITS, type Tier } from '@/core/tiers/tiers';

import { isActiveProject } from './SyncAccount';
import type { AccountDocument, RecordDocument } from './SyncDatabase';

export function isConflict(push: PushRequest, stored: RecordDocument): boolean {
  return stored.revision !== push.base?.revision;
}

/** Refuses creating or restoring a project above the limit, and never an edit to an existing one. */
export function findTierRefusal(
  tier: Tier,
  account: AccountDocument,
  push: PushRequest,
  stored: RecordDocument | null,
): Refusal | null {
  if (push.kind === 'folder' && push.value && !hasFeature(tier, 'folders')) return 'folderTier';
  const isEdit = stored !== null && (isActiveProject(stored) || isConflict(push, stored));
  const isAboveLimit = account.projectCount >= PROJECT_LIMITS[tier];
  return isActiveProject(push) && !isEdit && isAboveLimit ? 'projectLimit' : null;
}

/**
 * Without folders, a project can leave its folder but not enter another. Only the move is dropped,
 * so the drawing in the same push still syncs.
 */
export function correctFolderId(
  tier: Tier,
  push: PushRequest,
  stored: RecordDocument | null,
): { folderId?: string | null } {
  const pushedFolderId = getProjectSnapshot(push)?.folderId ?? null;
  const folderId = getProjectSnapshot(stored)?.folderId ?? null;
  const isAllowed = hasFeature(tier, 'folders') || [null, folderId].includes(pushedFolderId);
  return isAllowed ? {} : { folderId };
}

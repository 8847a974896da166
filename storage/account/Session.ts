import type { StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/core/tiers/entitlement';
import type { Services } from '@/services/Services';
import { createLibrary } from '@/storage/projects/createLibrary';
import type { Library } from '@/storage/projects/Library';
import { EntitlementCache } from '@/storage/tiers/EntitlementCache';

export const SIGNED_OUT_NAMESPACE = 'local';

/** Everything on the device that belongs to one account, or to signed-out work. */
export interface Session {
  readonly library: Library;
  readonly entitlementStore: StoreApi<Entitlement>;
  /** Resolves to whether billing answered. */
  refreshEntitlement(): Promise<boolean>;
  /** Starts background work, when the session becomes the current one. */
  activate(): void;
  /** Stops background work and stores pending edits. The session may be activated again. */
  deactivate(): Promise<void>;
}

export type SessionServices = Pick<Services, 'billing' | 'files' | 'hashing' | 'keyValue'>;

/** Reads only the device. `namespace` is a user id or SIGNED_OUT_NAMESPACE. */
export async function openSession(services: SessionServices, namespace: string): Promise<Session> {
  const { billing, keyValue, files, hashing } = services;
  const entitlements = await EntitlementCache.open(keyValue, namespace, billing);
  const library = await createLibrary({
    keyValue,
    files,
    hashing,
    namespace,
    getTier: () => entitlements.store.getState().tier,
  });
  return {
    library,
    entitlementStore: entitlements.store,
    refreshEntitlement: () => entitlements.refresh(),
    activate() {
      entitlements.setActive(true);
    },
    async deactivate() {
      entitlements.setActive(false);
      // After a failure the library keeps the edits in memory and retries.
      await library.flushPendingSaves();
    },
  };
}

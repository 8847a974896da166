import type { StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/core/tiers/entitlement';
import type { Services } from '@/services/Services';
import { createSyncClient } from '@/services/sync/createSyncClient';
import { createLibrary } from '@/storage/projects/createLibrary';
import type { Library } from '@/storage/projects/Library';
import { SIGNED_OUT_NAMESPACE } from '@/storage/projects/LibraryContext';
import { SyncEngine } from '@/storage/sync/SyncEngine';
import { EntitlementCache } from '@/storage/tiers/EntitlementCache';

/** Everything on the device that belongs to one account, or to signed-out work. */
export interface Session {
  readonly library: Library;
  readonly sync: SyncEngine;
  readonly entitlementStore: StoreApi<Entitlement>;
  /** Resolves to whether billing answered. */
  refreshEntitlement(): Promise<boolean>;
  /** Starts background work, when the session becomes the current one. */
  activate(): void;
  /** Stops background work and stores pending edits. The session may be activated again. */
  deactivate(): Promise<void>;
}

export type SessionServices = Pick<
  Services,
  'billing' | 'createMediaStore' | 'files' | 'functions' | 'hashing' | 'keyValue'
>;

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
  const client =
    namespace === SIGNED_OUT_NAMESPACE ? null : createSyncClient(services.functions, namespace);
  const sync = new SyncEngine(
    library.context,
    client && { client, mediaStore: services.createMediaStore(client, library.cacheDirectory) },
  );
  return {
    library,
    sync,
    entitlementStore: entitlements.store,
    refreshEntitlement: () => entitlements.refresh(),
    activate() {
      entitlements.setActive(true);
      sync.start();
    },
    async deactivate() {
      entitlements.setActive(false);
      sync.stop();
      // After a failure the library keeps the edits in memory and retries.
      await library.flushPendingSaves();
    },
  };
}

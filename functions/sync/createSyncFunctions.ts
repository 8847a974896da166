import type { HttpsFunction } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { MAX_REQUEST_BYTE_COUNT } from '@/core/sync/limits';
import type { SyncFunctionName, SyncRequests } from '@/core/sync/protocol';
import { REQUEST_SCHEMAS } from '@/core/sync/protocolSchemas';
import { getUserDocument } from '@/functions/account/getUserDocument';
import { readTier } from '@/functions/billing/userPlan';
import type { Dependencies } from '@/functions/Dependencies';
import { createEndpoint } from '@/functions/http/createEndpoint';

import { collectGarbage } from './collectGarbage';
import { createFirestoreDatabase } from './createFirestoreDatabase';
import type { SyncAccount } from './SyncAccount';
import { SYNC_HANDLERS } from './syncHandlers';

type SyncDependencies = Pick<Dependencies, 'firestore' | 'now'>;

function getSyncAccount(dependencies: SyncDependencies, userId: string): SyncAccount {
  return {
    database: createFirestoreDatabase(getUserDocument(dependencies.firestore, userId)),
    getTier: () => readTier(dependencies, userId),
    now: dependencies.now,
  };
}

function createSyncEndpoint<Name extends SyncFunctionName>(
  dependencies: Dependencies,
  name: Name,
): HttpsFunction {
  return createEndpoint<SyncRequests[Name]>(dependencies, {
    schema: REQUEST_SCHEMAS[name],
    maxBodyBytes: MAX_REQUEST_BYTE_COUNT,
    options: { memory: '1GiB', concurrency: 20, timeoutSeconds: 120 },
    handle: ({ userId, body }) => SYNC_HANDLERS[name](getSyncAccount(dependencies, userId), body),
  });
}

/** The longest overdue account comes first, so a run that times out continues in the next one. */
export async function collectDueAccounts(dependencies: SyncDependencies): Promise<void> {
  const { firestore, now } = dependencies;
  const { docs } = await firestore
    .collectionGroup('sync')
    .where('collectAt', '<=', now())
    .select()
    .get();
  for (const { ref } of docs) {
    await collectGarbage(getSyncAccount(dependencies, ref.parent.parent!.id)).catch(logError);
  }
}

export function createSyncFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  const names = Object.keys(SYNC_HANDLERS) as SyncFunctionName[];
  return {
    ...Object.fromEntries(names.map((name) => [name, createSyncEndpoint(dependencies, name)])),
    syncCollectGarbage: onSchedule(
      { schedule: 'every 1 hours', memory: '1GiB', timeoutSeconds: 1800 },
      () => collectDueAccounts(dependencies),
    ),
  };
}

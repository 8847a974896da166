import { ApiError } from '@/core/api/ApiError';
import type { SyncFunctionName } from '@/core/sync/protocol';
import { REQUEST_SCHEMAS } from '@/core/sync/protocolSchemas';
import type { Tier } from '@/core/tiers/tiers';
import { collectGarbage } from '@/functions/sync/collectGarbage';
import { SYNC_HANDLERS } from '@/functions/sync/syncHandlers';

import { createMemoryDatabase } from './createMemoryDatabase';

const copyAsJson = (value: unknown) => JSON.parse(JSON.stringify(value));

/** The real sync functions for one account, on a database in memory. */
export function createMemoryServer(tier: Tier = 'pro') {
  const server = {
    userId: 'user',
    tier,
    database: createMemoryDatabase(),
    getTier: async () => server.tier,
    now: () => Date.now(),
    collectGarbage: () => collectGarbage(server),
    async callFunction(name: string, body: object): Promise<unknown> {
      const functionName = name as SyncFunctionName;
      const { value, error } = REQUEST_SCHEMAS[functionName].validate(copyAsJson(body), {
        presence: 'required',
      });
      if (error) throw new ApiError('invalidRequest', undefined, { cause: error.message });
      return copyAsJson(await SYNC_HANDLERS[functionName](server, value as never));
    },
  };
  return server;
}

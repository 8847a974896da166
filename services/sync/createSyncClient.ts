import { ApiError } from '@/core/api/ApiError';
import type { RefusedReply, SyncFunctionName } from '@/core/sync/protocol';
import { REPLY_SCHEMAS } from '@/core/sync/protocolSchemas';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';
import { createTaskQueue } from '@/utils/createTaskQueue';

import { RefusedError, type AcceptedReply, type SyncClient } from './SyncClient';

/** A batch of 1 MB at 70 kbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;

function parseReply<Name extends SyncFunctionName>(
  name: Name,
  reply: unknown,
): AcceptedReply<Name> {
  // A newer server may add keys.
  const { error, value } = REPLY_SCHEMAS[name].validate(reply, {
    presence: 'required',
    convert: false,
    stripUnknown: true,
  });
  if (error) throw new ApiError('internal', undefined, { cause: error });
  const { refusal } = value as Partial<RefusedReply>;
  if (refusal) throw new RefusedError(refusal);
  return value as AcceptedReply<Name>;
}

/** Sends one request at a time, so edits take turns with the parts of a large asset. */
export function createSyncClient(functions: FunctionsClient, userId: string): SyncClient {
  const enqueue = createTaskQueue();
  return {
    callFunction: (name, createRequest) =>
      enqueue(async () => {
        const options = { userId, timeoutMs: TRANSFER_TIMEOUT_MS };
        return parseReply(name, await functions.callFunction(name, createRequest(), options));
      }),
  };
}

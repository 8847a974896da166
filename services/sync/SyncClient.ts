import type { Refusal, SyncFunctionName, SyncReplies, SyncRequests } from '@/core/sync/protocol';

/** The server will not store this until the account's tier or content changes. */
export class RefusedError extends Error {
  override name = 'RefusedError';

  constructor(readonly refusal: Refusal) {
    super(`The server refused the request: ${refusal}`);
  }
}

export type AcceptedReply<Name extends SyncFunctionName> = Exclude<
  SyncReplies[Name],
  { status: 'refused' }
>;

/** The sync functions of one account. */
export interface SyncClient {
  /**
   * Calls `createRequest` at the moment of sending, since a push reads the clock. Resolves to the
   * validated reply, and rejects with a RefusedError or an ApiError.
   */
  callFunction<Name extends SyncFunctionName>(
    name: Name,
    createRequest: () => SyncRequests[Name],
  ): Promise<AcceptedReply<Name>>;
}

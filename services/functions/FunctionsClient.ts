export interface CallOptions {
  /** Covers the whole exchange. 20 seconds by default. */
  readonly timeoutMs?: number;
  /**
   * The account that the request belongs to. When another user or no user is signed in, nothing is
   * sent and the call rejects as "unauthenticated".
   */
  readonly userId?: string;
}

export interface FunctionsClient {
  /**
   * Posts `body` as JSON, with the signed-in user's ID token. Resolves to the JSON reply, which the
   * caller validates. Rejects with an ApiError.
   */
  callFunction(name: string, body: object, options?: CallOptions): Promise<unknown>;
}

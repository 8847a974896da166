import { validateValue, type MediaRequest } from '@/core/mediaWorker/protocol';

export interface HandlerContext {
  /** The `bytes` option of the request, or none. */
  readonly bytes: Uint8Array;
  readonly signal: AbortSignal;
  /** Appends to the response's output. Resolves once the app has consumed it. */
  writeOutput(bytes: Uint8Array): Promise<void>;
  /** Also restarts the request's timeout. */
  reportProgress(fraction: number): void;
}

/**
 * The message of a UserFacingError reaches the user. The page can restart between two requests,
 * so state that a handler keeps must be a cache, or its absence must be reported.
 */
export type Handler<Params, Result> = (params: Params, context: HandlerContext) => Promise<Result>;

export interface Route {
  readonly type: string;
  readonly handle: Handler<unknown, unknown>;
}

/** `loadHandler` uses `import()`, so that a handler's libraries run only when it is first used. */
export function createRoute<Params, Result>(
  { type, paramsSchema }: MediaRequest<Params, Result>,
  loadHandler: () => Promise<{ default: Handler<Params, Result> }>,
): Route {
  return {
    type,
    async handle(params, context) {
      const validParams = validateValue(params, paramsSchema);
      return (await loadHandler()).default(validParams, context);
    },
  };
}

import { concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

import { validateValue, type MediaRequest } from '@/core/mediaWorker/protocol';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { CancelledError, throwIfAborted } from '@/utils/runInSlices';
import { UserFacingError } from '@/utils/UserFacingError';

import type { MediaResponse, MediaWorker, MediaWorkerHost, RequestOptions } from './MediaWorker';
import { PageSession } from './PageSession';

const LOAD_TIMEOUT_MS = 60_000;
/** WebAssembly memory never shrinks, so an idle page is stopped to release it. */
const IDLE_TIMEOUT_MS = 120_000;

async function receiveResponse<Result>(
  session: PageSession,
  id: number,
  { timeoutMs, resultSchema }: MediaRequest<unknown, Result>,
  { signal, onPart, onProgress }: RequestOptions,
): Promise<MediaResponse<Result>> {
  const parts: Uint8Array[] = [];
  for (;;) {
    const event = await session.receive(timeoutMs);
    if (event.kind === 'load' || event.id !== id) continue;
    if (event.kind === 'error') {
      throw event.isUserFacing ? new UserFacingError(event.message) : new Error(event.message);
    }
    if (event.kind === 'result') {
      return { result: validateValue(event.result, resultSchema), bytes: concatBytes(...parts) };
    }
    // A cancelled request holds the queue until the page ends it, but reports nothing more.
    if (signal?.aborted) continue;
    if (event.kind === 'progress') {
      onProgress?.(event.fraction);
    } else {
      if (onPart) await onPart(toByteArray(event.base64));
      else parts.push(toByteArray(event.base64));
      session.send({ kind: 'acknowledge', id });
    }
  }
}

/** The page starts with the first request, and again with the first one after it has exited. */
export function createMediaWorker(host: MediaWorkerHost): MediaWorker {
  const enqueue = createTaskQueue();
  let session: PageSession | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let lastId = 0;

  async function getLoadedSession(): Promise<PageSession> {
    if (!session?.isRunning) {
      session = new PageSession(host);
      await session.receive(LOAD_TIMEOUT_MS);
    }
    return session;
  }

  async function runRequest<Params, Result>(
    id: number,
    request: MediaRequest<Params, Result>,
    params: Params,
    options: RequestOptions,
  ): Promise<MediaResponse<Result>> {
    throwIfAborted(options.signal);
    clearTimeout(idleTimer);
    try {
      const loadedSession = await getLoadedSession();
      throwIfAborted(options.signal);
      const base64 = options.bytes && fromByteArray(options.bytes);
      loadedSession.send({ kind: 'request', id, type: request.type, params, base64 });
      return await receiveResponse(loadedSession, id, request, options);
    } catch (error) {
      // When `onPart` has failed, the handler is still waiting for an acknowledgement.
      session?.send({ kind: 'cancel', id });
      throw error;
    } finally {
      idleTimer = setTimeout(() => session?.stop(), IDLE_TIMEOUT_MS);
    }
  }

  return {
    HostView: host.HostView,
    addInput: host.addInput,
    request(request, params, options = {}) {
      const id = ++lastId;
      return new Promise((resolve, reject) => {
        const cancel = (): void => {
          session?.send({ kind: 'cancel', id });
          reject(new CancelledError('The signal was aborted'));
        };
        options.signal?.addEventListener('abort', cancel);
        void enqueue(() => runRequest(id, request, params, options))
          .then(resolve, reject)
          .finally(() => options.signal?.removeEventListener('abort', cancel));
      });
    },
  };
}

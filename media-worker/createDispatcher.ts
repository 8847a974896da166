import { fromByteArray, toByteArray } from 'base64-js';

import {
  MAX_PART_BYTE_COUNT,
  parseAppMessage,
  type AppMessage,
  type PageMessage,
} from '@/core/mediaWorker/protocol';
import { throwIfAborted } from '@/utils/runInSlices';
import { UserFacingError } from '@/utils/UserFacingError';

import type { Route } from './Handler';

interface RunningRequest {
  readonly controller: AbortController;
  /** Resumes a handler that waits for an acknowledgement. */
  resume?(): void;
}

/** Returns the function that receives the app's messages. */
export function createDispatcher(
  routes: readonly Route[],
  sendText: (text: string) => void,
): (text: string) => void {
  const runningRequests = new Map<number, RunningRequest>();
  const send = (message: PageMessage): void => sendText(JSON.stringify(message));

  async function runRequest(message: AppMessage & { kind: 'request' }): Promise<void> {
    const { id, type, params, base64 = '' } = message;
    const request: RunningRequest = { controller: new AbortController() };
    const { signal } = request.controller;
    runningRequests.set(id, request);

    async function writeOutput(bytes: Uint8Array): Promise<void> {
      for (let offset = 0; offset < bytes.length; offset += MAX_PART_BYTE_COUNT) {
        throwIfAborted(signal);
        const part = bytes.subarray(offset, offset + MAX_PART_BYTE_COUNT);
        await new Promise<void>((resolve) => {
          request.resume = resolve;
          send({ kind: 'part', id, base64: fromByteArray(part) });
        });
      }
    }

    try {
      const route = routes.find((candidate) => candidate.type === type);
      if (!route) throw new RangeError(`No handler for request type "${type}"`);
      const result = await route.handle(params, {
        bytes: toByteArray(base64),
        signal,
        writeOutput,
        reportProgress: (fraction) => send({ kind: 'progress', id, fraction }),
      });
      send({ kind: 'result', id, result });
    } catch (error) {
      const text = error instanceof Error ? error.message : String(error);
      send({ kind: 'error', id, message: text, isUserFacing: error instanceof UserFacingError });
    } finally {
      runningRequests.delete(id);
    }
  }

  return (text) => {
    const message = parseAppMessage(text);
    if (message.kind === 'request') return void runRequest(message);
    const request = runningRequests.get(message.id);
    if (message.kind === 'cancel') request?.controller.abort();
    request?.resume?.();
  };
}

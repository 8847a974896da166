import { yieldToEventLoop } from './yieldToEventLoop';

const SLICE_DURATION_MS = 24;

export class CancelledError extends Error {
  override name = 'CancelledError';
}

export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw new CancelledError('The signal was aborted');
}

/**
 * Runs `steps` to its end, and returns to the event loop between slices so that touches and
 * progress keep responding. Rejects with CancelledError once `signal` is aborted.
 */
export async function runInSlices<T>(steps: Iterator<void, T>, signal?: AbortSignal): Promise<T> {
  for (;;) {
    throwIfAborted(signal);
    const deadline = Date.now() + SLICE_DURATION_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (Date.now() < deadline);
    await yieldToEventLoop();
  }
}

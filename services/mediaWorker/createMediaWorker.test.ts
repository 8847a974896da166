import Joi from 'joi';

import { CancelledError } from '@/utils/runInSlices';
import { UserFacingError } from '@/utils/UserFacingError';
import { createDispatcher } from '@/media-worker/createDispatcher';
import { createRoute } from '@/media-worker/Handler';

import { createMediaWorker } from './createMediaWorker';

const REQUEST = {
  type: 'test',
  paramsSchema: Joi.number(),
  resultSchema: Joi.number(),
  timeoutMs: 1000,
};
const waitForever = () => new Promise(() => {});

/** Connects the client to the page's real dispatcher, with `handler` behind REQUEST. */
function createWorker(handler) {
  const pages = [];
  const worker = createMediaWorker({
    startPage(listener) {
      const routes = [createRoute(REQUEST, async () => ({ default: handler }))];
      const page = {
        listener,
        send: createDispatcher(routes, listener.onMessage),
        stop: jest.fn(),
      };
      pages.push(page);
      listener.onLoad();
      return page;
    },
  });
  return { worker, pages };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('starts the page once, on first use', async () => {
  const { worker, pages } = createWorker(async (value) => value);
  expect(pages).toHaveLength(0);
  await worker.request(REQUEST, 1);
  await worker.request(REQUEST, 2);
  expect(pages).toHaveLength(1);
});

it('runs one of 40 requests at a time', async () => {
  let runningCount = 0;
  const { worker } = createWorker(async (_, { writeOutput }) => {
    const countAtStart = ++runningCount;
    await writeOutput(Uint8Array.of(1));
    runningCount--;
    return countAtStart;
  });
  const responses = await Promise.all(Array.from({ length: 40 }, () => worker.request(REQUEST, 0)));
  expect(Math.max(...responses.map(({ result }) => result))).toBe(1);
});

it('returns a large output in parts of at most 512 KB', async () => {
  const { worker } = createWorker((_, { writeOutput }) =>
    writeOutput(new Uint8Array(600 * 1024)).then(() => 0),
  );
  const sizesKb = [];
  await worker.request(REQUEST, 0, {
    onPart: async (part) => void sizesKb.push(part.length / 1024),
  });
  expect(sizesKb).toEqual([512, 88]);
});

it('refuses a result that does not match the schema', async () => {
  const { worker } = createWorker(async () => 'text');
  await expect(worker.request(REQUEST, 0)).rejects.toThrow('must be a number');
});

it('passes on the message of a refusal', async () => {
  const { worker } = createWorker(() => Promise.reject(new UserFacingError('Too many pages.')));
  await expect(worker.request(REQUEST, 0)).rejects.toBeInstanceOf(UserFacingError);
});

it('never sends a request that is cancelled while it waits', async () => {
  const handler = jest.fn(async (value) => value);
  const { worker } = createWorker(handler);
  const controller = new AbortController();
  const response = worker.request(REQUEST, 1, { signal: controller.signal });
  controller.abort();
  await expect(response).rejects.toBeInstanceOf(CancelledError);
  await worker.request(REQUEST, 2);
  expect(handler.mock.calls.map(([value]) => value)).toEqual([2]);
});

it('aborts the signal of a running handler', async () => {
  const handler = jest.fn(waitForever);
  const { worker } = createWorker(handler);
  const controller = new AbortController();
  const response = worker.request(REQUEST, 1, { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);
  controller.abort();
  await expect(response).rejects.toBeInstanceOf(CancelledError);
  expect(handler.mock.calls[0][1].signal.aborted).toBe(true);
});

it('stops a page that exceeds the timeout', async () => {
  const { worker, pages } = createWorker(waitForever);
  const error = worker.request(REQUEST, 0).catch((cause) => cause);
  await jest.advanceTimersByTimeAsync(REQUEST.timeoutMs);
  expect((await error).message).toContain('took too long');
  expect(pages[0].stop).toHaveBeenCalled();
});

it('does not count the time for which the app was suspended', async () => {
  const { worker, pages } = createWorker(waitForever);
  void worker.request({ ...REQUEST, timeoutMs: 60_000 }, 0);
  await jest.advanceTimersByTimeAsync(0);
  // On resuming, each overdue timer fires once.
  jest.runOnlyPendingTimers();
  expect(pages[0].stop).not.toHaveBeenCalled();
});

it('runs the next request on a new page after the process has ended', async () => {
  const { worker, pages } = createWorker(async (value) => (value === 1 ? waitForever() : value));
  const responses = Promise.allSettled([worker.request(REQUEST, 1), worker.request(REQUEST, 2)]);
  await jest.advanceTimersByTimeAsync(0);
  pages[0].listener.onExit(new Error('Out of memory'));
  expect(await responses).toMatchObject([{ status: 'rejected' }, { value: { result: 2 } }]);
});

it('stops an idle page', async () => {
  const { worker, pages } = createWorker(async (value) => value);
  await worker.request(REQUEST, 0);
  await jest.runOnlyPendingTimersAsync();
  expect(pages[0].stop).toHaveBeenCalled();
});

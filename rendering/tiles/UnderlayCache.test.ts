import { Skia } from '@shopify/react-native-skia';

import { createImageUnderlay } from '@/testing/createLibraryFixture';

import { UnderlayCache } from './UnderlayCache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createFailedCache() {
  const loadTile = jest.fn().mockRejectedValue(new Error('EIO'));
  const listener = { onTileLoaded: jest.fn(), onError: jest.fn() };
  const cache = new UnderlayCache({ minLevel: 0, maxLevel: 0, loadTile }, listener);
  cache.request(createImageUnderlay('a'.repeat(64)), []);
  await jest.advanceTimersByTimeAsync(0);
  const [, retry] = listener.onError.mock.calls[0];
  return { loadTile, listener, retry };
}

it('loads the tile at once on retry', async () => {
  const { loadTile, listener, retry } = await createFailedCache();
  loadTile.mockResolvedValue(Skia.Surface.Make(1, 1).makeImageSnapshot());
  retry();
  await jest.advanceTimersByTimeAsync(0);
  expect(listener.onTileLoaded).toHaveBeenCalledTimes(1);
});

it('reports a retry that fails too', async () => {
  const { listener, retry } = await createFailedCache();
  retry();
  await jest.advanceTimersByTimeAsync(0);
  expect(listener.onError).toHaveBeenCalledTimes(2);
});

it('does not report the failures of automatic retries', async () => {
  const { listener } = await createFailedCache();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(listener.onError).toHaveBeenCalledTimes(1);
});

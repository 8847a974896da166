import { CancelledError } from '@/utils/runInSlices';

import { appendParts } from './appendParts';

const PARTS = [10, 20, 5e6, 200_000, 100_000, 30].map((length, index) =>
  new Uint8Array(length).fill(index),
);

async function collectWrites(parts) {
  const writes = [];
  await appendParts(parts, async (bytes) => void writes.push(bytes));
  return writes;
}

it('writes every byte in order', async () => {
  expect(Buffer.concat(await collectWrites(PARTS)).equals(Buffer.concat(PARTS))).toBe(true);
});

it('joins small parts and splits large ones', async () => {
  const actual = (await collectWrites(PARTS)).map((bytes) => bytes.length);
  expect(actual).toEqual([30, 4e6, 1e6, 300_000, 30]);
});

it('stops between two writes when it is cancelled', async () => {
  const controller = new AbortController();
  const append = jest.fn(async () => controller.abort());
  await expect(appendParts(PARTS, append, controller.signal)).rejects.toThrow(CancelledError);
  expect(append).toHaveBeenCalledTimes(1);
});

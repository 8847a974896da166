import { concatBytes } from '@noble/hashes/utils.js';

import { throwIfAborted } from '@/utils/runInSlices';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { AppendBytes } from './Exporter';

const MIN_WRITE_BYTE_COUNT = 250_000;
const MAX_WRITE_BYTE_COUNT = 4_000_000;

/** Joins small parts and splits large ones, without copying those. */
function* createWrites(parts: Iterable<Uint8Array>): Generator<Uint8Array, void> {
  const pendingParts: Uint8Array[] = [];
  let pendingByteCount = 0;
  for (const part of parts) {
    const isLarge = part.length >= MIN_WRITE_BYTE_COUNT;
    if (pendingByteCount >= MIN_WRITE_BYTE_COUNT || (isLarge && pendingByteCount > 0)) {
      yield concatBytes(...pendingParts.splice(0));
      pendingByteCount = 0;
    }
    if (isLarge) {
      for (let offset = 0; offset < part.length; offset += MAX_WRITE_BYTE_COUNT) {
        yield part.subarray(offset, offset + MAX_WRITE_BYTE_COUNT);
      }
    } else {
      pendingParts.push(part);
      pendingByteCount += part.length;
    }
  }
  if (pendingByteCount > 0) yield concatBytes(...pendingParts);
}

/** A write blocks the thread on a phone, so touches and cancellation are handled between two. */
export async function appendParts(
  parts: Iterable<Uint8Array>,
  append: AppendBytes,
  signal?: AbortSignal,
): Promise<void> {
  for (const bytes of createWrites(parts)) {
    await yieldToEventLoop();
    throwIfAborted(signal);
    await append(bytes);
  }
}

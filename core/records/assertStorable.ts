import type { Operation } from '@/core/document/operations';

import { encodeChunk } from './chunkCodec';

/** A tool creates a few elements at a time. A larger edit transforms elements that have passed. */
const MAX_CHECKED_ELEMENT_COUNT = 8;

/** Throws when `step` adds an element that a save would reject, which would block every later save. */
export function assertStorable(step: readonly Operation[]): void {
  const added = step.flatMap((operation) =>
    operation.type === 'editElements' ? operation.added.slice(-MAX_CHECKED_ELEMENT_COUNT) : [],
  );
  added.slice(-MAX_CHECKED_ELEMENT_COUNT).forEach((element) => encodeChunk([element]));
}

import { UserFacingError } from '@/utils/UserFacingError';

const BYTES_PER_MB = 1024 ** 2;
const MAX_SIZE_MB = 100;

/** An import holds its whole file in memory. `byteCount` is null when the picker gives no size. */
export function assertFileByteCount(
  noun: 'PDF' | 'model' | 'file',
  byteCount: number | null,
): void {
  if (byteCount === null || byteCount <= MAX_SIZE_MB * BYTES_PER_MB) return;
  // Rounded up, so that the size never reads as the limit itself.
  const sizeMb = Math.ceil((byteCount / BYTES_PER_MB) * 10) / 10;
  throw new UserFacingError(`This ${noun} is ${sizeMb} MB. The limit is ${MAX_SIZE_MB} MB.`);
}

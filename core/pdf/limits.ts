import { UserFacingError } from '@/utils/UserFacingError';

const BYTES_PER_MB = 1024 ** 2;
const MAX_SIZE_MB = 100;
const MAX_PAGE_COUNT = 200;

export function assertPdfByteCount(byteCount: number): void {
  if (byteCount <= MAX_SIZE_MB * BYTES_PER_MB) return;
  // Rounded up, so that the size never reads as the limit itself.
  const sizeMb = Math.ceil((byteCount / BYTES_PER_MB) * 10) / 10;
  throw new UserFacingError(`This PDF is ${sizeMb} MB. The limit is ${MAX_SIZE_MB} MB.`);
}

export function assertPdfPageCount(pageCount: number): void {
  if (pageCount < 1) throw new UserFacingError('This PDF has no pages.');
  if (pageCount <= MAX_PAGE_COUNT) return;
  throw new UserFacingError(`This PDF has ${pageCount} pages. The limit is ${MAX_PAGE_COUNT}.`);
}

import { UserFacingError } from '@/utils/UserFacingError';

const MAX_PAGE_COUNT = 200;

export function assertPdfPageCount(pageCount: number): void {
  if (pageCount < 1) throw new UserFacingError('This PDF has no pages.');
  if (pageCount <= MAX_PAGE_COUNT) return;
  throw new UserFacingError(`This PDF has ${pageCount} pages. The limit is ${MAX_PAGE_COUNT}.`);
}

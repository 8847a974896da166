import { ApiError } from '@/core/api/ApiError';

import { getRetryDelayMs } from './RetryLoop';
import { getSyncBlocker, type SyncBlocker } from './syncErrors';

const BLOCKER_RETRY_DELAY_MS = 5 * 60_000;

/** The failures that concern one item, a record key or an asset id, and delay no other. */
export class ItemFailures {
  readonly blockers = new Map<string, SyncBlocker>();
  private readonly serverErrors = new Map<string, { message: string; count: number }>();
  private readonly retryTimes = new Map<string, number>();

  constructor(private readonly now: () => number) {}

  isDelayed(item: string): boolean {
    return this.now() < (this.retryTimes.get(item) ?? 0);
  }

  getServerErrorMessage(item: string): string | null {
    return this.serverErrors.get(item)?.message ?? null;
  }

  /** Returns false for an `error` that every other item would meet too, such as no network. */
  add(item: string, error: unknown): boolean {
    const blocker = getSyncBlocker(error);
    const previousCount = this.serverErrors.get(item)?.count ?? 0;
    if (blocker) {
      this.remove(item);
      this.blockers.set(item, blocker);
      this.retryTimes.set(item, this.now() + BLOCKER_RETRY_DELAY_MS);
      return true;
    }
    if (!(error instanceof ApiError && error.code === 'internal')) return false;
    this.remove(item);
    this.serverErrors.set(item, { message: error.message, count: previousCount + 1 });
    this.retryTimes.set(item, this.now() + getRetryDelayMs(previousCount));
    return true;
  }

  remove(item: string): void {
    this.blockers.delete(item);
    this.serverErrors.delete(item);
    this.retryTimes.delete(item);
  }

  endDelays(): void {
    this.retryTimes.clear();
  }
}

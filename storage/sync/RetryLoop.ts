import { createTaskQueue } from '@/utils/createTaskQueue';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export function getRetryDelayMs(previousFailureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
}

/** Runs one task at a time: on request, at an interval, and with backoff after a failure. */
export class RetryLoop {
  private readonly enqueue = createTaskQueue();
  private queuedRun: Promise<boolean> | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private dueAt = Infinity;
  private failureCount = 0;
  private controller: AbortController | null = null;

  constructor(
    private readonly task: (signal: AbortSignal) => Promise<void>,
    private readonly intervalMs: number,
  ) {}

  start(): void {
    this.controller ??= new AbortController();
  }

  stop(): void {
    this.controller?.abort();
    this.controller = null;
    this.cancelTimer();
  }

  /** Brings the next run forward, except during a backoff. */
  schedule(delayMs: number): void {
    if (this.failureCount === 0) this.setTimer(delayMs);
  }

  /** Ends any backoff. Resolves to whether a run that started after this call succeeded. */
  runNow(): Promise<boolean> {
    this.failureCount = 0;
    return this.queueRun();
  }

  private queueRun(): Promise<boolean> {
    this.queuedRun ??= this.enqueue(() => {
      this.queuedRun = null;
      return this.runTask();
    });
    return this.queuedRun;
  }

  private async runTask(): Promise<boolean> {
    if (!this.controller) return false;
    this.cancelTimer();
    try {
      await this.task(this.controller.signal);
      this.failureCount = 0;
      this.setTimer(this.intervalMs);
      return true;
    } catch {
      const delayMs = getRetryDelayMs(this.failureCount++);
      this.cancelTimer();
      // Jitter keeps devices from retrying together after an outage.
      this.setTimer(delayMs * (1 - Math.random() / 4));
      return false;
    }
  }

  private setTimer(delayMs: number): void {
    const dueAt = performance.now() + delayMs;
    if (!this.controller || dueAt >= this.dueAt) return;
    this.cancelTimer();
    this.dueAt = dueAt;
    this.timer = setTimeout(() => void this.queueRun(), delayMs);
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.dueAt = Infinity;
  }
}

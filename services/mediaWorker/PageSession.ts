import { parsePageMessage, type AppMessage, type PageMessage } from '@/core/mediaWorker/protocol';
import { UserFacingError } from '@/utils/UserFacingError';

import type { MediaWorkerHost, PageConnection } from './MediaWorker';

const TIMEOUT_TICK_MS = 1000;

type PageEvent = PageMessage | { kind: 'load' };

/** One run of the page, from its start until it exits or is stopped. */
export class PageSession {
  private readonly connection: PageConnection;
  private readonly events: PageEvent[] = [];
  private exitError: Error | null = null;
  private notifyReceiver: (() => void) | null = null;

  constructor(host: MediaWorkerHost) {
    this.connection = host.startPage({
      onLoad: () => this.addEvent({ kind: 'load' }),
      onMessage: (text) => {
        try {
          this.addEvent(parsePageMessage(text));
        } catch (error) {
          this.stop(error as Error);
        }
      },
      onExit: (error) => this.stop(error),
    });
  }

  get isRunning(): boolean {
    return this.exitError === null;
  }

  send(message: AppMessage): void {
    if (this.isRunning) this.connection.send(JSON.stringify(message));
  }

  /** Returns the next event. Stops the page and rejects when none arrives in `timeoutMs`. */
  async receive(timeoutMs: number): Promise<PageEvent> {
    // Counts ticks, because a single timer would expire while the system has the app suspended.
    let remainingMs = timeoutMs;
    const timer = setInterval(() => {
      remainingMs -= TIMEOUT_TICK_MS;
      if (remainingMs > 0) return;
      this.stop(new UserFacingError('This took too long and was stopped. Try again.'));
    }, TIMEOUT_TICK_MS);
    if (this.isRunning && this.events.length === 0) {
      await new Promise<void>((resolve) => (this.notifyReceiver = resolve));
    }
    clearInterval(timer);
    const event = this.events.shift();
    if (!event) throw this.exitError;
    return event;
  }

  stop(error = new Error('The media worker was stopped')): void {
    if (!this.isRunning) return;
    this.exitError = error;
    this.connection.stop();
    this.notifyReceiver?.();
  }

  private addEvent(event: PageEvent): void {
    if (!this.isRunning) return;
    this.events.push(event);
    this.notifyReceiver?.();
  }
}

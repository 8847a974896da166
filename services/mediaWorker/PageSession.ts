import { parsePageMessage, type AppMessage, type PageMessage } from '@/core/mediaWorker/protocol';
import { UserFacingError } from '@/utils/UserFacingError';

import type { MediaWorkerHost, PageConnection } from './MediaWorker';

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
    const timer = setTimeout(
      () => this.stop(new UserFacingError('This took too long and was stopped. Try again.')),
      timeoutMs,
    );
    if (this.isRunning && this.events.length === 0) {
      await new Promise<void>((resolve) => (this.notifyReceiver = resolve));
    }
    clearTimeout(timer);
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

import type { SkImage } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';

import type { Timeline } from '@/core/recording/timeline';
import { PlaybackRenderer, type PlaybackContent } from '@/rendering/playback/PlaybackRenderer';
import { getErrorMessage } from '@/utils/UserFacingError';

/** After a slow frame or a time in the background, playback continues and does not skip ahead. */
const MAX_FRAME_INTERVAL_MS = 250;

export interface PlayerState {
  readonly timeMs: number;
  readonly isPlaying: boolean;
  readonly speed: number;
  readonly hasFrame: boolean;
  readonly error: string | null;
}

/** The clock of a playback. It renders only while it plays, and once after each seek. */
export class Player {
  readonly store = createStore<PlayerState>(() => ({
    timeMs: 0,
    isPlaying: true,
    speed: 1,
    hasFrame: false,
    error: null,
  }));

  constructor(
    readonly timeline: Timeline,
    private readonly content: PlaybackContent,
  ) {}

  /** At the end, it starts again. */
  play(): void {
    const { timeMs } = this.store.getState();
    this.store.setState({
      isPlaying: true,
      timeMs: timeMs < this.timeline.durationMs ? timeMs : 0,
    });
  }

  pause(): void {
    this.store.setState({ isPlaying: false });
  }

  seek(timeMs: number): void {
    this.store.setState({ isPlaying: false, timeMs: Math.min(timeMs, this.timeline.durationMs) });
  }

  setSpeed(speed: number): void {
    this.store.setState({ speed });
  }

  /** Passes each new frame to `onFrame`, which owns the image, until `signal` is aborted. */
  async run(onFrame: (image: SkImage) => void, signal: AbortSignal): Promise<void> {
    const renderer = new PlaybackRenderer(this.timeline, this.content);
    try {
      while (!signal.aborted) {
        const startedAt = Date.now();
        const { timeMs, isPlaying, hasFrame } = this.store.getState();
        if (await renderer.renderFrame(timeMs, signal)) onFrame(renderer.createSnapshot());
        if (!hasFrame) this.store.setState({ hasFrame: true });
        await new Promise(requestAnimationFrame);
        if (isPlaying) this.advanceTime(Date.now() - startedAt);
        else await this.waitForChange(timeMs, signal);
      }
    } catch (error) {
      if (signal.aborted) return;
      this.store.setState({ error: getErrorMessage(error, "Couldn't draw the recording.") });
    } finally {
      renderer.dispose();
    }
  }

  private advanceTime(intervalMs: number): void {
    const { timeMs, isPlaying, speed } = this.store.getState();
    if (!isPlaying) return;
    const nextTimeMs = timeMs + Math.min(intervalMs, MAX_FRAME_INTERVAL_MS) * speed;
    if (nextTimeMs < this.timeline.durationMs) this.store.setState({ timeMs: nextTimeMs });
    else this.seek(nextTimeMs);
  }

  private waitForChange(renderedTimeMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const checkState = (): void => {
        const { timeMs, isPlaying } = this.store.getState();
        if (!isPlaying && timeMs === renderedTimeMs && !signal.aborted) return;
        unsubscribe();
        signal.removeEventListener('abort', checkState);
        resolve();
      };
      const unsubscribe = this.store.subscribe(checkState);
      signal.addEventListener('abort', checkState);
      checkState();
    });
  }
}

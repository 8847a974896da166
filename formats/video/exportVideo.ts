import { ImageFormat } from '@shopify/react-native-skia';

import {
  CLOSE_VIDEO,
  FINISH_VIDEO,
  PATCH_VIDEO,
  START_VIDEO,
  VIDEO_FRAME_RATE,
} from '@/core/mediaWorker/videoRequests';
import type { Timeline } from '@/core/recording/timeline';
import type { AppendBytes } from '@/formats/export/Exporter';
import { PlaybackRenderer, type PlaybackContent } from '@/rendering/playback/PlaybackRenderer';
import type { MediaWorker } from '@/services/mediaWorker/MediaWorker';
import { createId } from '@/utils/createId';

/** The encoder holds the file in memory: 45 MB at this length and its bit rate. */
export const MAX_VIDEO_DURATION_MS = 120_000;

interface VideoJob {
  readonly timeline: Timeline;
  readonly speed: number;
  readonly content: PlaybackContent;
  readonly mediaWorker: Pick<MediaWorker, 'request'>;
  readonly signal?: AbortSignal;
  onProgress(fraction: number): void;
}

/** A recording that would run longer than MAX_VIDEO_DURATION_MS is sped up to fit. */
export function getVideoDurationMs(timeline: Timeline, speed: number): number {
  return Math.min(timeline.durationMs / speed, MAX_VIDEO_DURATION_MS);
}

/** Writes an H.264 MP4. Only the changed region of one frame at a time goes to the media worker. */
export async function exportVideo(job: VideoJob, append: AppendBytes): Promise<void> {
  const { timeline, mediaWorker, signal } = job;
  const durationSeconds = getVideoDurationMs(timeline, job.speed) / 1000;
  const frameCount = Math.max(2, Math.round(durationSeconds * VIDEO_FRAME_RATE));
  const videoId = createId();
  const renderer = new PlaybackRenderer(timeline, job.content);
  try {
    await mediaWorker.request(START_VIDEO, { videoId, ...renderer.size }, { signal });
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      const fraction = frameIndex / (frameCount - 1);
      const region = await renderer.renderFrame(fraction * timeline.durationMs, signal);
      if (!region) continue;
      const image = renderer.createSnapshot(region);
      const bytes = image.encodeToBytes(ImageFormat.PNG, 100);
      image.dispose();
      const params = { videoId, frameIndex, x: region.minX, y: region.minY };
      await mediaWorker.request(PATCH_VIDEO, params, { bytes, signal });
      job.onProgress(fraction);
    }
    await mediaWorker.request(FINISH_VIDEO, { videoId, frameCount }, { signal, onPart: append });
    job.onProgress(1);
  } finally {
    renderer.dispose();
    // A page that cannot answer has exited, which released the encoder too.
    mediaWorker.request(CLOSE_VIDEO, { videoId }).catch(() => undefined);
  }
}

import { BufferTarget, canEncodeVideo, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny';

import { VIDEO_FRAME_RATE, type StartVideoParams } from '@/core/mediaWorker/videoRequests';
import { UserFacingError } from '@/utils/UserFacingError';

const BITS_PER_SECOND = 3_000_000;

const sessionsById = new Map<string, VideoSession>();

/** One picture that patches change, and the encoder of its frames. */
class VideoSession {
  private readonly canvas = document.createElement('canvas');
  private readonly source: CanvasSource;
  // Photo libraries and messengers do not all accept a fragmented MP4, which could be streamed.
  private readonly output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  private encodedFrameCount = 0;

  constructor(width: number, height: number) {
    Object.assign(this.canvas, { width, height });
    this.source = new CanvasSource(this.canvas, { codec: 'avc', bitrate: BITS_PER_SECOND });
    this.output.addVideoTrack(this.source, { frameRate: VIDEO_FRAME_RATE });
  }

  start(): Promise<void> {
    return this.output.start();
  }

  /** Repeats the current picture until the video has `frameCount` frames. */
  async encodeFrames(frameCount: number): Promise<void> {
    while (this.encodedFrameCount < frameCount) {
      await this.source.add(this.encodedFrameCount++ / VIDEO_FRAME_RATE, 1 / VIDEO_FRAME_RATE);
    }
  }

  async drawPatch(png: Uint8Array, x: number, y: number): Promise<void> {
    const bitmap = await createImageBitmap(new Blob([png.slice()], { type: 'image/png' }));
    this.canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, x, y);
    bitmap.close();
  }

  async finish(): Promise<Uint8Array> {
    await this.output.finalize();
    const { buffer } = this.output.target;
    if (!buffer) throw new Error('The finalized output has no buffer');
    return new Uint8Array(buffer);
  }

  async close(): Promise<void> {
    if (this.output.state === 'started') await this.output.cancel();
    // iOS limits the total memory of canvases, and collects them late.
    this.canvas.width = 0;
  }
}

export async function openSession({ videoId, width, height }: StartVideoParams): Promise<void> {
  // `VideoEncoder.isConfigSupported` can throw on iOS.
  const canEncode = await canEncodeVideo('avc', { width, height, bitrate: BITS_PER_SECOND }).catch(
    () => false,
  );
  if (!canEncode) {
    throw new UserFacingError(
      "This device can't make MP4 videos. Install its system and app updates, then try again. The recording still plays here.",
    );
  }
  const session = new VideoSession(width, height);
  sessionsById.set(videoId, session);
  await session.start();
}

export function getSession(videoId: string): VideoSession {
  const session = sessionsById.get(videoId);
  // The page has restarted since `openSession`.
  if (!session) throw new UserFacingError('The video was interrupted. Keep the app open for it.');
  return session;
}

export async function closeSession(videoId: string): Promise<void> {
  const session = sessionsById.get(videoId);
  sessionsById.delete(videoId);
  await session?.close();
}

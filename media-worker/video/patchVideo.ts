import type { PatchVideoParams } from '@/core/mediaWorker/videoRequests';
import type { HandlerContext } from '@/media-worker/Handler';

import { getSession } from './VideoSession';

export default async function patchVideo(
  { videoId, frameIndex, x, y }: PatchVideoParams,
  context: HandlerContext,
): Promise<null> {
  const session = getSession(videoId);
  await session.encodeFrames(frameIndex);
  await session.drawPatch(context.bytes, x, y);
  return null;
}

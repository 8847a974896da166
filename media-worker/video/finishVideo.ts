import type { FinishVideoParams } from '@/core/mediaWorker/videoRequests';
import type { HandlerContext } from '@/media-worker/Handler';

import { getSession } from './VideoSession';

export default async function finishVideo(
  { videoId, frameCount }: FinishVideoParams,
  context: HandlerContext,
): Promise<null> {
  const session = getSession(videoId);
  await session.encodeFrames(frameCount);
  await context.writeOutput(await session.finish());
  return null;
}

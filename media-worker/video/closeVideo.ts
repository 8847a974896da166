import type { VideoParams } from '@/core/mediaWorker/videoRequests';

import { closeSession } from './VideoSession';

export default async function closeVideo({ videoId }: VideoParams): Promise<null> {
  await closeSession(videoId);
  return null;
}

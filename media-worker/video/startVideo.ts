import type { StartVideoParams } from '@/core/mediaWorker/videoRequests';

import { openSession } from './VideoSession';

export default async function startVideo(params: StartVideoParams): Promise<null> {
  await openSession(params);
  return null;
}

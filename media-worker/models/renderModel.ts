import type { ModelParams, RenderOptions } from '@/core/mediaWorker/modelRequests';
import { encodeCanvas } from '@/media-worker/encodeCanvas';
import type { HandlerContext } from '@/media-worker/Handler';
import { UserFacingError } from '@/utils/UserFacingError';

import { loadModel } from './loadModel';

const JPEG_QUALITY = 0.9;

export default async function renderModel(
  params: ModelParams & RenderOptions,
  { writeOutput }: HandlerContext,
): Promise<null> {
  const { renderer } = await loadModel(params);
  const bytes = await encodeCanvas(renderer.render(params), params.mime, JPEG_QUALITY);
  // A lost context yields a blank image, and no error.
  if (renderer.isContextLost()) {
    throw new UserFacingError('The device ran out of graphics memory. Try again.');
  }
  await writeOutput(bytes);
  return null;
}

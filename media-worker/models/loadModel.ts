import { Box3, Vector3 } from 'three';

import { assertFileByteCount } from '@/core/files/assertFileByteCount';
import type { ModelInfo, ModelParams } from '@/core/mediaWorker/modelRequests';
import { readInput } from '@/media-worker/readInput';
import { UserFacingError } from '@/utils/UserFacingError';

import { collectSurfaces } from './collectSurfaces';
import { ModelRenderer } from './ModelRenderer';
import { parseModel } from './parseModel';

interface LoadedModel {
  readonly url: string;
  readonly info: ModelInfo;
  readonly renderer: ModelRenderer;
}

let current: LoadedModel | null = null;

/** Keeps the last model in memory. */
export async function loadModel({ url, format }: ModelParams): Promise<LoadedModel> {
  if (current?.url === url && !current.renderer.isContextLost()) return current;
  current?.renderer.dispose();
  current = null;

  const bytes = await readInput(url);
  assertFileByteCount('model', bytes.length);
  const { root, declaredUnits } = await parseModel(bytes.buffer, format);
  const { surfaces, triangleCount } = collectSurfaces(root);
  surfaces.updateMatrixWorld(true);
  const box = new Box3().setFromObject(surfaces, true);
  const size = box.getSize(new Vector3());
  if (!Number.isFinite(size.length()) || size.length() === 0) {
    throw new UserFacingError("This model's coordinates are damaged. Export it again as GLB.");
  }
  surfaces.position.sub(box.getCenter(new Vector3()));
  const info: ModelInfo = { fileSize: [size.x, size.y, size.z], declaredUnits, triangleCount };
  current = { url, info, renderer: new ModelRenderer(surfaces, info.fileSize) };
  return current;
}

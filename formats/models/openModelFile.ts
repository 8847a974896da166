import { assertFileByteCount } from '@/core/files/assertFileByteCount';
import {
  OPEN_MODEL,
  RENDER_MODEL,
  type ModelInfo,
  type RenderOptions,
} from '@/core/mediaWorker/modelRequests';
import { getModelFormat } from '@/core/models/modelFiles';
import type { AssetAccess } from '@/formats/images/imageUnderlaySource';
import type { MediaWorker } from '@/services/mediaWorker/MediaWorker';
import type { ModelFormat, ModelSource } from '@/types/models';
import { UserFacingError } from '@/utils/UserFacingError';

interface ModelAccess extends AssetAccess {
  readonly mediaWorker: MediaWorker;
}

/** A model that has passed every check. */
export interface ModelFile extends ModelInfo {
  readonly format: ModelFormat;
  render(options: RenderOptions, signal?: AbortSignal): Promise<Uint8Array>;
  /** Resolves to the file's asset id. */
  storeAsset(): Promise<string>;
  /** Removes the media worker's copy. */
  close(): Promise<void>;
}

async function locateFile(
  source: ModelSource,
  { files, library }: AssetAccess,
): Promise<{ uri: string; format: ModelFormat }> {
  if ('file' in source) {
    const { uri, name, byteCount } = source.file;
    assertFileByteCount('model', byteCount);
    return { uri, format: await getModelFormat(name, () => files.readUri(uri)) };
  }
  const path = library.getAssetPath(source.saved.assetId);
  if (!(await files.exists(path))) {
    throw new UserFacingError("The model isn't on this device yet. Let the project sync first.");
  }
  return { uri: await files.getUri(path), format: source.saved.format };
}

export async function openModelFile(
  source: ModelSource,
  access: ModelAccess,
  signal?: AbortSignal,
): Promise<ModelFile> {
  const { files, library, mediaWorker } = access;
  const { uri, format } = await locateFile(source, access);
  const input = await mediaWorker.addInput(uri);
  const params = { url: input.url, format };
  try {
    const { result } = await mediaWorker.request(OPEN_MODEL, params, { signal });
    return {
      ...result,
      format,
      async render(options, renderSignal) {
        const request = { ...params, ...options };
        return (await mediaWorker.request(RENDER_MODEL, request, { signal: renderSignal })).bytes;
      },
      storeAsset: async () =>
        'saved' in source ? source.saved.assetId : library.addAsset(await files.readUri(uri)),
      close: () => input.remove(),
    };
  } catch (error) {
    await input.remove();
    throw error;
  }
}

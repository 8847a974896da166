import type { PdfPageParams } from '@/core/mediaWorker/pdfRequests';
import type { AssetAccess } from '@/formats/images/imageUnderlaySource';
import type { MediaInput, MediaWorker } from '@/services/mediaWorker/MediaWorker';
import type { Underlay } from '@/types/document';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { UserFacingError } from '@/utils/UserFacingError';

export interface PdfAccess extends AssetAccess {
  readonly mediaWorker: MediaWorker;
}

const enqueue = createTaskQueue();

/** An input is a copy of the whole file, so only that of the last PDF in use is kept. */
let current: { readonly assetPath: string; readonly input: MediaInput } | null = null;

async function removeCurrentInput(): Promise<void> {
  const input = current?.input;
  current = null;
  await input?.remove();
}

/** Calls `task` with the params that name the page of `underlay` to the media worker. */
export function withPdfPage<T>(
  { assetId, name, pdfPage = 1 }: Underlay,
  { files, library, mediaWorker }: PdfAccess,
  task: (page: PdfPageParams) => Promise<T>,
): Promise<T> {
  const assetPath = library.getAssetPath(assetId);
  return enqueue(async () => {
    if (current?.assetPath !== assetPath) {
      await removeCurrentInput();
      if (!(await files.exists(assetPath))) {
        throw new UserFacingError(`The PDF “${name}” isn't on this device.`);
      }
      current = { assetPath, input: await mediaWorker.addInput(await files.getUri(assetPath)) };
    }
    try {
      return await task({ url: current.input.url, pageNumber: pdfPage });
    } catch (error) {
      // The system may have emptied the cache, so the next attempt copies the file again.
      await removeCurrentInput();
      throw error;
    }
  });
}

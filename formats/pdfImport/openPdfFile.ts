import { assertFileByteCount } from '@/core/files/assertFileByteCount';
import { OPEN_PDF, RENDER_PDF } from '@/core/mediaWorker/pdfRequests';
import type { PdfPageInfo } from '@/core/pdf/pdfSheets';
import type { FilePath } from '@/services/files/FileStore';
import type { PickedFile } from '@/services/pickers/Pickers';
import type { Services } from '@/services/Services';
import { createId } from '@/utils/createId';

const THUMBNAIL_SIDE_PX = 480;

type Dependencies = Pick<Services, 'files' | 'mediaWorker'>;

/** A PDF that has passed every check, and is not yet part of a project. */
export interface PdfFile {
  readonly pages: readonly PdfPageInfo[];
  /** Resolves to a PNG. */
  renderThumbnail(pageNumber: number, signal: AbortSignal): Promise<Uint8Array>;
  /** Resolves to the bytes to store, which are never encrypted. */
  readBytes(): Promise<Uint8Array>;
  /** Removes the temporary files. */
  close(): Promise<void>;
}

/**
 * Resolves to null when the file needs a password other than `password`. Unless it resolves to a
 * file, it leaves nothing behind.
 */
export async function openPdfFile(
  file: PickedFile,
  { files, mediaWorker }: Dependencies,
  { password, signal }: { password: string; signal: AbortSignal },
): Promise<PdfFile | null> {
  assertFileByteCount('PDF', file.byteCount);
  const copyPath: FilePath = `cache/pdf-import/${createId()}`;
  let input = await mediaWorker.addInput(file.uri);

  async function close(): Promise<void> {
    await input.remove();
    await files.remove(copyPath);
  }

  try {
    const params = { url: input.url, password };
    const { result, bytes } = await mediaWorker.request(OPEN_PDF, params, { signal });
    if (result.status === 'needsPassword') {
      await close();
      return null;
    }
    const { pages, isRewritten } = result;
    if (isRewritten) {
      await input.remove();
      await files.write(copyPath, bytes);
      input = await mediaWorker.addInput(await files.getUri(copyPath));
    }
    return {
      pages,
      close,
      readBytes: () => (isRewritten ? files.read(copyPath) : files.readUri(file.uri)),
      async renderThumbnail(pageNumber, thumbnailSignal) {
        const { widthMm, heightMm } = pages[pageNumber - 1].paper;
        const scale = THUMBNAIL_SIDE_PX / Math.max(widthMm, heightMm);
        const [width, height] = [widthMm, heightMm].map((sideMm) => Math.ceil(sideMm * scale));
        const region = { pageWidth: width, pageHeight: height, x: 0, y: 0, width, height };
        const request = { url: input.url, pageNumber, ...region };
        return (await mediaWorker.request(RENDER_PDF, request, { signal: thumbnailSignal })).bytes;
      },
    };
  } catch (error) {
    await close();
    throw error;
  }
}

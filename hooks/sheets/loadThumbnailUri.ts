import type { App } from '@/hooks/app/useApp';
import { renderThumbnail } from '@/rendering/renderThumbnail';
import type { FilePath } from '@/services/files/FileStore';
import { createTaskQueue } from '@/utils/createTaskQueue';
import { throwIfAborted } from '@/utils/runInSlices';

interface ThumbnailKey {
  readonly projectId: string;
  readonly sheetId: string;
  readonly contentVersion: string;
}

/** A render loads a whole sheet, so the app runs one at a time. */
const enqueueRender = createTaskQueue();

/** Resolves to the cached file's URI, after rendering it if needed, or to null for an empty sheet. */
export async function loadThumbnailUri(
  { services: { files }, library, inkResources, getUnderlaySource }: App,
  { projectId, sheetId, contentVersion }: ThumbnailKey,
  signal: AbortSignal,
): Promise<string | null> {
  // Garbage collection removes the file once no sheet has this `contentVersion`.
  const path: FilePath = `${library.cacheDirectory}/thumbnails/${contentVersion}.jpg`;
  if (await files.exists(path)) return files.getUri(path);

  return enqueueRender(async () => {
    throwIfAborted(signal);
    // A duplicate of the sheet may have rendered the same file.
    if (await files.exists(path)) return files.getUri(path);
    // `loadSheet` includes unsaved edits. Saving them changes the version, which aborts `signal`.
    await library.flushPendingSaves();
    const sheet = await library.loadSheet(projectId, sheetId);
    const underlaySource = sheet.underlay && getUnderlaySource(sheet.underlay);
    const bytes = await renderThumbnail(sheet, { resources: inkResources, underlaySource, signal });
    if (!bytes) return null;
    await files.write(path, bytes);
    return files.getUri(path);
  });
}

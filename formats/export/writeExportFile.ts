import { createFileName } from '@/core/export/fileName';
import type { FilePath, FileStore } from '@/services/files/FileStore';
import { throwIfAborted } from '@/utils/runInSlices';
import { UserFacingError } from '@/utils/UserFacingError';

import { createExportFile } from './createExportFile';
import type { ExportJob } from './Exporter';
import type { ExportFormat } from './exportFormats';
import { findResolutionRefusal } from './resolutionLimit';

interface ExportFile {
  readonly path: FilePath;
  readonly mimeType: string;
}

/** A failed or cancelled export leaves no file. */
export async function writeExportFile(
  format: ExportFormat,
  job: ExportJob,
  files: FileStore,
): Promise<ExportFile> {
  const refusal = findResolutionRefusal(format, job.pages, job.dpi);
  if (refusal) throw new UserFacingError(refusal.message);

  const exporter = await format.loadExporter();
  const isArchive = !format.isMultiPage && job.pages.length > 1;
  const fileName = createFileName(job.title, isArchive ? 'zip' : format.extension);
  const path = await createExportFile(files, fileName, async (append) => {
    if (isArchive) {
      const { exportArchive } = await import('./exportArchive');
      await exportArchive(exporter, format.extension, job, append);
    } else {
      await exporter(job, append);
    }
    throwIfAborted(job.signal);
  });
  return { path, mimeType: isArchive ? 'application/zip' : format.mimeType };
}

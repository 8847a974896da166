import { Zip, ZipPassThrough } from 'fflate';

import { createFileName } from '@/core/export/fileName';

import type { AppendBytes, Exporter, ExportJob } from './Exporter';

/** Streams one file per page into a ZIP archive. Numbers keep the order and the names distinct. */
export async function exportArchive(
  exporter: Exporter,
  extension: string,
  job: ExportJob,
  append: AppendBytes,
): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  const flushChunks = async (): Promise<void> => {
    for (const chunk of pendingChunks.splice(0)) await append(chunk);
  };

  for (const [index, page] of job.pages.entries()) {
    const prefix = String(page.source.sheetNumber).padStart(2, '0');
    const entry = new ZipPassThrough(createFileName(`${prefix} ${page.source.name}`, extension));
    archive.add(entry);
    const onProgress = (fraction: number): void =>
      job.onProgress((index + fraction) / job.pages.length);
    await exporter({ ...job, pages: [page], onProgress }, (bytes) => {
      entry.push(bytes);
      return flushChunks();
    });
    entry.push(new Uint8Array(0), true);
  }
  archive.end();
  await flushChunks();
}

import { useEffect, useRef, useState } from 'react';

import type { ExportJob } from '@/formats/export/Exporter';
import type { ExportFormat } from '@/formats/export/exportFormats';
import { ResolutionError } from '@/formats/export/ResolutionError';
import { writeExportFile } from '@/formats/export/writeExportFile';
import { useApp } from '@/hooks/app/useApp';
import { getFileErrorMessage } from '@/storage/records/storageErrors';

/** Each step renders the Export screen, and a set reports hundreds of fractions. */
const PROGRESS_STEP_COUNT = 25;

type ExportRequest = Omit<ExportJob, 'signal' | 'onProgress'>;

export interface ExportRun {
  /** In 0..1 while a file is being written, and null otherwise. */
  readonly progress: number | null;
  shareExport(format: ExportFormat, request: ExportRequest): Promise<void>;
  cancelExport(): void;
}

export function useExportRun(): ExportRun {
  const { services, feedback } = useApp();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareExport(format: ExportFormat, request: ExportRequest): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    try {
      const onProgress = (fraction: number): void =>
        setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
      const job = { ...request, signal: controller.signal, onProgress };
      const { path, mimeType } = await writeExportFile(format, job, services.files);
      setProgress(null);
      await services.sharing.shareFile(path, mimeType);
    } catch (error) {
      if (controller.signal.aborted) return;
      const message = getFileErrorMessage(error);
      const dpi = error instanceof ResolutionError ? error.maxDpi : request.dpi;
      const confirmLabel = dpi === request.dpi ? 'Try again' : `Use ${dpi} dpi`;
      void feedback
        .requestConfirmation({ title: "Couldn't export", message, confirmLabel })
        .then((isConfirmed) =>
          isConfirmed ? shareExport(format, { ...request, dpi }) : undefined,
        );
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, shareExport, cancelExport: () => controllerRef.current?.abort() };
}

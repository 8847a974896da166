import { useCallback, useEffect, useRef, useState } from 'react';

import { createPdfSheets } from '@/core/pdf/pdfSheets';
import type { PdfFile } from '@/formats/pdfImport/openPdfFile';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { createShowSheetsAction } from '@/hooks/sheets/createShowSheetsAction';
import { ProjectLimitError } from '@/storage/projects/Library';
import type { Sheet } from '@/types/document';
import { throwIfAborted } from '@/utils/runInSlices';
import { getErrorMessage } from '@/utils/UserFacingError';

interface ImportProgress {
  readonly detail: string;
  readonly fraction: number | null;
}

export interface PdfImport {
  readonly selectedPages: ReadonlySet<number>;
  readonly isAllSelected: boolean;
  /** Null is a new project, named after the file. */
  readonly projectId: string | null;
  readonly progress: ImportProgress | null;
  togglePage(pageNumber: number): void;
  toggleAllPages(): void;
  setProjectId(projectId: string | null): void;
  importPages(): Promise<void>;
  cancelImport(): void;
}

export function usePdfImport(
  pdf: PdfFile,
  name: string,
  initialProjectId: string | null,
): PdfImport {
  const { library, feedback, settingsStore } = useApp();
  const navigation = useAppNavigation();
  const allPages = pdf.pages.map((_, index) => index + 1);
  // With a choice to make nothing starts selected, so a tap always picks the page that it is on.
  const [selectedPages, setSelectedPages] = useState(
    new Set(allPages.length === 1 ? allPages : []),
  );
  const [projectId, setProjectId] = useState(initialProjectId);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  const isAllSelected = selectedPages.size === allPages.length;

  useEffect(() => () => controllerRef.current?.abort(), []);

  const togglePage = useCallback(
    (pageNumber: number) =>
      setSelectedPages((previous) => {
        const pages = new Set(previous);
        if (!pages.delete(pageNumber)) pages.add(pageNumber);
        return pages;
      }),
    [],
  );

  function showSheets(targetId: string, sheets: readonly Sheet[]): void {
    navigation.dispatch((state) => createShowSheetsAction(state, targetId, sheets));
  }

  async function storeSheets(signal: AbortSignal): Promise<void> {
    setProgress({ detail: 'Copying the file', fraction: null });
    const bytes = await pdf.readBytes();
    throwIfAborted(signal);
    const set = { assetId: await library.addAsset(bytes), name, pages: pdf.pages };
    throwIfAborted(signal);
    const sheets = createPdfSheets(set, [...selectedPages], settingsStore.getState().defaultUnits);
    const onProgress = (count: number): void =>
      setProgress({ detail: `Page ${count} of ${sheets.length}`, fraction: count / sheets.length });
    if (projectId === null) {
      const project = await library.importProject(name, sheets, { signal, onProgress });
      showSheets(project.id, sheets);
    } else {
      await library.addSheets(projectId, sheets, undefined, { signal, onProgress });
      showSheets(projectId, sheets);
    }
  }

  async function importPages(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      await storeSheets(signal);
    } catch (error) {
      if (error instanceof ProjectLimitError) {
        navigation.navigate('Upgrade', { reason: 'projectLimit' });
      } else if (!signal.aborted) {
        const message = getErrorMessage(error, 'Your project has not changed.');
        const title = "Couldn't import the PDF";
        void feedback.requestConfirmation({
          title,
          message,
          confirmLabel: 'OK',
          cancelLabel: null,
        });
      }
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }

  return {
    selectedPages,
    isAllSelected,
    projectId,
    progress,
    setProjectId,
    importPages,
    cancelImport: () => controllerRef.current?.abort(),
    toggleAllPages: () => setSelectedPages(new Set(isAllSelected ? [] : allPages)),
    togglePage,
  };
}

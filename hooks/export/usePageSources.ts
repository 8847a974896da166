import { useEffect, useState } from 'react';

import { createPageSource } from '@/core/export/layOutPage';
import type { PageSource } from '@/core/export/PageLayout';
import type { ExportContent } from '@/formats/export/Exporter';
import type { SheetSummary } from '@/types/document';
import { getErrorMessage } from '@/utils/UserFacingError';

interface PageSources {
  /** In the project's order. Null while loading and after a failure. */
  readonly sources: readonly PageSource[] | null;
  readonly loadError: string | null;
}

const LOADING: PageSources = { sources: null, loadError: null };

/** Loads the selected sheets one at a time, and keeps only what their layout needs. */
export function usePageSources(
  content: ExportContent,
  sheets: readonly SheetSummary[],
  selectedIds: readonly string[],
): PageSources {
  const [loaded, setLoaded] = useState({ selectedIds, state: LOADING });

  useEffect(() => {
    let isCurrent = true;
    async function loadSources(): Promise<PageSources> {
      const sources: PageSource[] = [];
      for (const [index, { id, name }] of sheets.entries()) {
        if (!isCurrent || !selectedIds.includes(id)) continue;
        try {
          sources.push(createPageSource(await content.loadSheet(id), index + 1));
        } catch (error) {
          return { sources: null, loadError: getErrorMessage(error, `Couldn't open “${name}”.`) };
        }
      }
      return { sources, loadError: null };
    }
    void loadSources().then((state) => isCurrent && setLoaded({ selectedIds, state }));
    return () => {
      isCurrent = false;
    };
  }, [content, sheets, selectedIds]);

  return loaded.selectedIds === selectedIds ? loaded.state : LOADING;
}

import { format as formatDate } from 'date-fns/format';
import { useMemo, useState } from 'react';

import { layOutPage } from '@/core/export/layOutPage';
import type { LayoutResult, SetContext } from '@/core/export/PageLayout';
import { getPageNotice } from '@/core/export/pageNotice';
import { isPdfSheet } from '@/core/pdf/pdfSheets';
import type { ExportFormat } from '@/formats/export/exportFormats';
import { findResolutionRefusal } from '@/formats/export/resolutionLimit';
import { useLibraryState } from '@/hooks/app/useApp';
import { measureTextWidth } from '@/rendering/drawText';
import type { SheetSummary } from '@/types/document';
import type { RootStackParams } from '@/types/navigation';

import { useExportContent } from './useExportContent';
import { useExportRun, type ExportRun } from './useExportRun';
import { useExportSettings, type ExportSettings } from './useExportSettings';
import { usePagePreview, type PagePreview } from './usePagePreview';
import { usePageSources } from './usePageSources';

const NO_SHEETS: readonly SheetSummary[] = [];

export interface ExportNotice {
  readonly message: string;
  /** Whether it prevents the export. */
  readonly isBlocking: boolean;
  readonly actions: readonly { readonly label: string; readonly onPress: () => void }[];
}

export interface ExportLogic extends ExportSettings, Omit<ExportRun, 'shareExport'> {
  readonly sheets: readonly SheetSummary[];
  readonly selectedIds: readonly string[];
  /** The previewed page. Undefined while loading and after a failure. */
  readonly page: LayoutResult | undefined;
  /** The image of `page`. Null until it is drawn. */
  readonly preview: PagePreview | null;
  readonly pageIndex: number;
  /** The selected sheets that pass `isMarkedOnly`. Undefined while loading. */
  readonly pageCount: number | undefined;
  /** The selected sheets with visible ink. Undefined while loading. */
  readonly markedCount: number | undefined;
  /** Whether "Only marked pages" applies: several sheets, with a PDF page among them. */
  readonly canFilterMarked: boolean;
  readonly isMarkedOnly: boolean;
  readonly loadError: string | null;
  readonly notice: ExportNotice | null;
  readonly canShare: boolean;
  selectSheets(sheetIds: readonly string[]): void;
  setIsMarkedOnly(isMarkedOnly: boolean): void;
  showPage(pageIndex: number): void;
  reloadSheets(): void;
  retryPreview(): void;
  share(): void;
}

function getModelSpaceNotice({ label }: ExportFormat, hasUnderlay: boolean): ExportNotice | null {
  if (!hasUnderlay) return null;
  const message = `A ${label} holds what you drew. The underlay is left out.`;
  return { message, isBlocking: false, actions: [] };
}

export function useExportLogic({ projectId, sheetId }: RootStackParams['Export']): ExportLogic {
  const projectName = useLibraryState((state) => state.projects[projectId]?.name ?? '');
  const sheets = useLibraryState((state) => state.sheets[projectId] ?? NO_SHEETS);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>(() =>
    sheetId ? [sheetId] : sheets.map((sheet) => sheet.id),
  );
  const [pageIndex, setPageIndex] = useState(0);
  const [dateText] = useState(() => formatDate(Date.now(), 'd MMM yyyy'));
  const content = useExportContent(projectId);
  const selectedSheets = sheets.filter(({ id }) => selectedIds.includes(id));
  const { shareExport, ...run } = useExportRun();
  const { sources: selectedSources, loadError } = usePageSources(content, sheets, selectedIds);
  const hasOwnFrames =
    selectedSources?.every(
      ({ pdfUnderlay, hasOwnTitleBlock }) => pdfUnderlay !== null || hasOwnTitleBlock,
    ) ?? selectedSheets.every(isPdfSheet);
  const settings = useExportSettings(hasOwnFrames);
  const [isMarkedOnly, setIsMarkedOnly] = useState(false);
  const canFilterMarked = selectedSheets.length > 1 && selectedSheets.some(isPdfSheet);
  const hasUnderlay = sheets.some(
    ({ id, underlay }) => underlay?.visible && selectedIds.includes(id),
  );
  const sources = useMemo(
    () => selectedSources?.filter(({ isMarked }) => isMarked || !(isMarkedOnly && canFilterMarked)),
    [selectedSources, isMarkedOnly, canFilterMarked],
  );
  const { format, pageOptions, dpi, isTransparent } = settings;

  const results = useMemo(() => {
    const context: SetContext = {
      projectName,
      sheetCount: sheets.length,
      dateText,
      measureText: (text) => measureTextWidth(text, content.resources),
    };
    return (sources ?? []).map((source) => layOutPage(source, pageOptions, context));
  }, [sources, pageOptions, projectName, sheets.length, dateText, content]);
  const pages = results.filter((result) => result.status === 'ready');
  const page = results.at(pageIndex);
  const { preview, retry } = usePagePreview(
    page?.status === 'ready' ? page : null,
    content,
    hasUnderlay && format.isModelSpace === true,
  );

  function getNotice(): ExportNotice | null {
    const overflow = results.find((result) => result.status === 'overflow');
    const refusal = findResolutionRefusal(format, pages, dpi);
    if (refusal && !overflow) {
      const { message, maxDpi } = refusal;
      const action = { label: `Use ${maxDpi} dpi`, onPress: () => settings.setDpi(maxDpi) };
      return { message, isBlocking: true, actions: [action] };
    }
    if (format.isModelSpace && !overflow) return getModelSpaceNotice(format, hasUnderlay);
    const subject = overflow ?? page;
    const notice = subject && sources && getPageNotice(subject, sources, pageOptions);
    if (!notice) return null;
    const actions = notice.offers.map(({ label, changes }) => ({
      label,
      onPress: () => settings.changePageOptions(changes),
    }));
    return { message: notice.message, isBlocking: overflow !== undefined, actions };
  }
  const notice = getNotice();

  return {
    ...settings,
    ...run,
    sheets,
    selectedIds,
    page,
    preview,
    pageIndex,
    pageCount: sources?.length,
    markedCount: selectedSources?.filter(({ isMarked }) => isMarked).length,
    canFilterMarked,
    isMarkedOnly,
    loadError,
    notice,
    canShare: pages.length > 0 && !notice?.isBlocking,
    selectSheets(sheetIds) {
      setSelectedIds(sheetIds);
      setPageIndex(0);
    },
    setIsMarkedOnly(isOn) {
      setIsMarkedOnly(isOn);
      setPageIndex(0);
    },
    showPage: setPageIndex,
    retryPreview: retry,
    reloadSheets: () => setSelectedIds([...selectedIds]),
    share() {
      const title = pages.length === 1 ? `${projectName} - ${pages[0].source.name}` : projectName;
      void shareExport(format, { title, pages, dpi, isTransparent, content });
    },
  };
}

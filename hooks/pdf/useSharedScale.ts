import { formatScale } from '@/core/units/formatScale';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useSheetMessage } from '@/hooks/canvas/useSheetMessage';
import type { SheetSummary } from '@/types/document';
import { formatCount } from '@/utils/formatCount';

interface SharedScale {
  /** The project's other sheets from the open sheet's PDF that lack its scale. */
  getOtherPages(): SheetSummary[];
  /** Gives those pages the open sheet's ratio and units. */
  applyToOtherPages(): Promise<void>;
  /** Offers `applyToOtherPages` in the snackbar, if there is such a page. */
  offerToOtherPages(): void;
}

export function useSharedScale(): SharedScale {
  const { library, feedback } = useApp();
  const { projectId, editor } = useCanvasSession();
  const showMessage = useSheetMessage();

  function getOtherPages(): SheetSummary[] {
    const { id, underlay, scaleRatio, units } = editor.sheet;
    if (underlay?.type !== 'pdfPage' || scaleRatio === null) return [];
    return library.store
      .getState()
      .sheets[projectId].filter(
        (sheet) => sheet.id !== id && sheet.underlay?.assetId === underlay.assetId,
      )
      .filter((sheet) => sheet.scaleRatio !== scaleRatio || sheet.units !== units);
  }

  async function applyToOtherPages(): Promise<void> {
    const { scaleRatio, units } = editor.sheet;
    const scaleText = formatScale(editor.sheet);
    const pages = getOtherPages();
    const scaledCount = pages.filter((page) => page.scaleRatio !== null).length;
    const confirmation = {
      title: `Use ${scaleText} on all pages?`,
      message: `This replaces the scale of ${formatCount(scaledCount, 'page')}. Nothing on them moves, and every length and area is worked out again.`,
      confirmLabel: 'Change scale',
    };
    if (scaledCount > 0 && !(await feedback.requestConfirmation(confirmation))) return;

    const showError = (error: unknown): void =>
      feedback.showError(error, "Couldn't set the scale.");
    const restoreScales = (): void => void library.rescaleSheets(projectId, pages).catch(showError);
    await library
      .rescaleSheets(
        projectId,
        pages.map(({ id }) => ({ id, scaleRatio, units })),
      )
      .then(
        () =>
          showMessage({
            text: `${scaleText} set on ${formatCount(pages.length, 'more page')}.`,
            action: { label: 'Undo', onPress: restoreScales },
          }),
        showError,
      );
  }

  return {
    getOtherPages,
    applyToOtherPages,
    offerToOtherPages() {
      if (getOtherPages().length === 0) return;
      showMessage({
        text: `This page is at ${formatScale(editor.sheet)}.`,
        action: { label: 'Use on all pages', onPress: applyToOtherPages },
      });
    },
  };
}

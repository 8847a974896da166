import { createSheetUpdate } from '@/core/document/operations';
import {
  getCalibratedRatio,
  getRatioEffect,
  hasMeasurements,
  reinterpretScale,
  resizeToRatio,
} from '@/core/document/scaleChanges';
import { formatRatio } from '@/core/units/formatScale';
import { assertRatioInRange, parseRatio } from '@/core/units/parseRatio';
import { findScalePreset } from '@/core/units/scalePresets';
import { useApp } from '@/hooks/app/useApp';
import { useCancellableTask, type CancellableTask } from '@/hooks/app/useCancellableTask';
import { useSharedScale } from '@/hooks/pdf/useSharedScale';
import type { Units } from '@/types/units';

import { useCanvasControls } from './CanvasControls';
import { useCanvasSession } from './CanvasSession';

/** A calibrated PDF page within this fraction of a preset offers that preset. */
const PRESET_TOLERANCE = 0.005;

/** `progress` and `cancelTask` concern a ratio change that resizes the drawing. */
interface ScaleSetup extends Omit<CancellableTask, 'runTask'> {
  setUnits(units: Units): void;
  /** `units` replaces the sheet's in the same undo step, where the ink stays in position. */
  chooseRatio(ratio: number, units?: Units): Promise<void>;
  requestCustomRatio(): void;
  /** `realLength` is in the sheet's units. Rejects with a UserFacingError for an extreme ratio. */
  calibrate(lengthPx: number, realLength: number): Promise<void>;
}

export function useScaleSetup(): ScaleSetup {
  const { feedback } = useApp();
  const session = useCanvasSession();
  const { closePanel } = useCanvasControls();
  const { offerToOtherPages } = useSharedScale();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const { editor } = session;

  async function reinterpretPaper(ratio: number, units = editor.sheet.units): Promise<void> {
    const needsConfirmation = ratio !== editor.sheet.scaleRatio && hasMeasurements(editor.sheet);
    const confirmation = {
      title: 'Change all measurements?',
      message: `Nothing on the sheet moves. Every length and area is worked out again at ${formatRatio(ratio, units)}. You can undo this.`,
      confirmLabel: 'Change scale',
    };
    if (needsConfirmation && !(await feedback.requestConfirmation(confirmation))) return;
    editor.apply(reinterpretScale(editor.sheet, ratio, units));
    closePanel();
    offerToOtherPages();
  }

  async function applyResize(ratio: number, signal: AbortSignal): Promise<void> {
    const { sheet } = editor;
    const operations = await resizeToRatio(sheet, ratio, signal);
    // The sheet was edited between two slices of the work.
    if (editor.sheet !== sheet) return applyResize(ratio, signal);
    editor.apply(operations);
    if (operations.length > 0) session.resetView();
    closePanel();
  }

  async function resizeDrawing(ratio: number): Promise<void> {
    try {
      await runTask(({ signal }) => applyResize(ratio, signal));
    } catch (error) {
      feedback.showError(error, "Couldn't change the scale.");
      closePanel();
    }
  }

  async function chooseRatio(ratio: number, units?: Units): Promise<void> {
    if (getRatioEffect(editor.sheet) === 'resize') await resizeDrawing(ratio);
    else await reinterpretPaper(ratio, units);
  }

  async function offerPreset(ratio: number): Promise<number> {
    const { underlay, units } = editor.sheet;
    const preset = findScalePreset(ratio, units, PRESET_TOLERANCE);
    if (underlay?.type !== 'pdfPage' || !preset) return ratio;
    const measured = formatRatio(ratio, units);
    if (measured === preset.label) return preset.ratio;
    const isAccepted = await feedback.requestConfirmation({
      title: `Use ${preset.label}?`,
      message: `Your line gives ${measured}. This page was probably printed at ${preset.label}.`,
      confirmLabel: `Use ${preset.label}`,
      cancelLabel: `Keep ${measured}`,
    });
    return isAccepted ? preset.ratio : ratio;
  }

  return {
    progress,
    cancelTask,
    chooseRatio,
    setUnits(units) {
      if (units !== editor.sheet.units) editor.apply([createSheetUpdate(editor.sheet, { units })]);
    },
    requestCustomRatio: () =>
      feedback.requestText({
        title: 'Custom ratio',
        label: 'Ratio, such as 1:75',
        initialText: '',
        submitLabel: 'Set scale',
        // Not awaited: the prompt closes before a confirmation is answered.
        onSubmit: (text) => void chooseRatio(parseRatio(text)),
      }),
    async calibrate(lengthPx, realLength) {
      const ratio = getCalibratedRatio(lengthPx, realLength, editor.sheet.units);
      assertRatioInRange(ratio);
      await reinterpretPaper(await offerPreset(ratio));
    },
  };
}

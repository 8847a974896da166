import { useState } from 'react';

import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { useCancellableTask, type TaskContext } from '@/hooks/app/useCancellableTask';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';
import { getErrorMessage } from '@/utils/UserFacingError';

import type { SheetSource } from './sources/SheetSource';
import { useAddSheets } from './useAddSheets';

interface NewSheetLogic {
  readonly progress: { readonly title: string; readonly fraction: number | null } | null;
  isLocked(source: SheetSource): boolean;
  startSource(source: SheetSource): Promise<void>;
  cancelSource(): void;
}

export function useNewSheetLogic(projectId: string): NewSheetLogic {
  const app = useApp();
  const navigation = useAppNavigation();
  const { isLocked, requireFeature } = useFeatureGate();
  const addSheets = useAddSheets(projectId);
  const { progress, runTask, cancelTask } = useCancellableTask();
  /** Null until the running source shows its progress. */
  const [title, setTitle] = useState<string | null>(null);

  async function runSource(
    source: SheetSource,
    { signal, onProgress }: TaskContext,
  ): Promise<void> {
    setTitle(null);
    const showProgress = (nextTitle: string, fraction: number | null): void => {
      if (signal.aborted) return;
      setTitle(nextTitle);
      onProgress(fraction);
    };
    const sheets = await source.start({ app, navigation, projectId, signal, showProgress });
    if (sheets.length > 0 && !signal.aborted) await addSheets(sheets);
  }

  async function startSource(source: SheetSource): Promise<void> {
    if (!requireFeature(source.feature)) return;
    try {
      await runTask((context) => runSource(source, context));
    } catch (error) {
      void app.feedback.requestConfirmation({
        title: "Couldn't add the sheet",
        message: getErrorMessage(error, 'Your project has not changed.'),
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    }
  }

  return {
    progress: progress && title !== null ? { ...progress, title } : null,
    isLocked: (source) => isLocked(source.feature),
    startSource,
    cancelSource: cancelTask,
  };
}

import { useEffect, useRef, useState } from 'react';

import { useApp, useAppNavigation } from '@/hooks/app/useApp';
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
  const [progress, setProgress] = useState<NewSheetLogic['progress']>(null);
  /** Set while a source runs. */
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelSource(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  }

  async function startSource(source: SheetSource): Promise<void> {
    if (controllerRef.current || !requireFeature(source.feature)) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const showProgress = (title: string, fraction: number | null): void => {
      if (!signal.aborted) setProgress({ title, fraction });
    };
    try {
      const sheets = await source.start({ app, navigation, projectId, signal, showProgress });
      if (sheets.length > 0 && !signal.aborted) await addSheets(sheets);
    } catch (error) {
      if (signal.aborted) return;
      void app.feedback.requestConfirmation({
        title: "Couldn't add the sheet",
        message: getErrorMessage(error, 'Your project has not changed.'),
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    }
    if (signal.aborted) return;
    controllerRef.current = null;
    setProgress(null);
  }

  return { progress, isLocked: (source) => isLocked(source.feature), startSource, cancelSource };
}

import { useCallback, useEffect, useRef, useState } from 'react';

import { PX_PER_MM } from '@/constants/sheet';
import { addFill } from '@/core/fills/fillCommands';
import type { ToolContext } from '@/core/tools/Tool';
import { useApp } from '@/hooks/app/useApp';
import type { SheetPoint } from '@/types/geometry';

import { findFillContours } from './findFillContours';

interface SmartFill {
  readonly isSearching: boolean;
  fillRegions(points: readonly SheetPoint[], context: ToolContext): Promise<void>;
  cancelSearch(): void;
}

export function useSmartFill(): SmartFill {
  const app = useApp();
  const [isSearching, setIsSearching] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  const cancelSearch = useCallback(() => {
    controllerRef.current?.abort();
    setIsSearching(false);
  }, []);
  useEffect(() => cancelSearch, [cancelSearch]);

  const fillRegions = useCallback<SmartFill['fillRegions']>(
    async (points, context) => {
      const { settingsStore, feedback, inkResources: resources, getUnderlaySource } = app;
      const { editor } = context;
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setIsSearching(true);
      // An edit, such as an undo, makes the lines that are being searched out of date.
      const unsubscribe = editor.subscribeToCommits(() => !signal.aborted && cancelSearch());
      try {
        const { fillGapMm, fillHatch } = settingsStore.getState();
        const underlaySource = editor.sheet.underlay && getUnderlaySource(editor.sheet.underlay);
        const options = { resources, underlaySource, signal };
        const contours = await findFillContours(editor, points, fillGapMm * PX_PER_MM, options);
        if (signal.aborted) return;
        if (contours) addFill(contours, fillHatch, context);
        else
          feedback.showMessage({
            text: 'This area is open. Close its outline, or raise the gap tolerance.',
          });
      } catch (error) {
        if (!signal.aborted) feedback.showError(error, "Couldn't fill this area.");
      } finally {
        unsubscribe();
        if (!signal.aborted) setIsSearching(false);
      }
    },
    [app, cancelSearch],
  );

  return { isSearching, fillRegions, cancelSearch };
}

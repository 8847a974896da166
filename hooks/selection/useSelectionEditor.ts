import { useEffect, useMemo, useSyncExternalStore } from 'react';

import type { SelectionToolOptions } from '@/core/selection/createSelectionTool';
import { SelectionEditor, type FramedSelection } from '@/core/selection/SelectionEditor';
import { useApp } from '@/hooks/app/useApp';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';

/** A selection that lasts while the calling tool is active. Choosing a color recolors it. */
export function useSelectionToolOptions(): SelectionToolOptions {
  const { services, settingsStore } = useApp();
  const { editor, refreshPreview } = useCanvasSession();
  const selectionEditor = useMemo(() => new SelectionEditor(editor), [editor]);

  useEffect(() => {
    const subscriptions = [
      selectionEditor.connect(),
      selectionEditor.subscribe(refreshPreview),
      // `recentColors` is replaced at every choice, also when the ink already has that color.
      settingsStore.subscribe(({ color, recentColors }, previous) => {
        if (recentColors !== previous.recentColors) selectionEditor.recolor(color);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [selectionEditor, refreshPreview, settingsStore]);

  return useMemo(
    () => ({ selectionEditor, onSnap: () => services.haptics.play('snap') }),
    [selectionEditor, services],
  );
}

export function useSelection(selectionEditor: SelectionEditor): FramedSelection | null {
  return useSyncExternalStore(selectionEditor.subscribe, selectionEditor.getSelection);
}

import { useShallow } from 'zustand/react/shallow';

import { useAppNavigation, useLibraryState } from '@/hooks/app/useApp';

import { useCanvasControls } from './CanvasControls';
import { useCanvasSession } from './CanvasSession';

interface SheetPager {
  /** One-based. */
  readonly sheetNumber: number;
  readonly sheetCount: number;
  showSheet(sheetNumber: number): void;
}

export function useSheetPager(): SheetPager {
  const navigation = useAppNavigation();
  const { projectId, editor } = useCanvasSession();
  const { confirmDiscard } = useCanvasControls();
  // Every autosave replaces the array.
  const sheetIds = useLibraryState(
    useShallow(({ projects }) => projects[projectId]?.sheetIds ?? []),
  );
  return {
    sheetNumber: sheetIds.indexOf(editor.sheet.id) + 1,
    sheetCount: sheetIds.length,
    showSheet: (sheetNumber) =>
      confirmDiscard(() => navigation.setParams({ sheetId: sheetIds[sheetNumber - 1] })),
  };
}

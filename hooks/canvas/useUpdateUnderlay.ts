import { createSheetUpdate } from '@/core/document/operations';
import type { Underlay } from '@/types/document';

import { useCanvasSession } from './CanvasSession';

/** Returns the function that changes the underlay as one undo step. */
export function useUpdateUnderlay(): (changes: Partial<Underlay>) => void {
  const { editor } = useCanvasSession();
  return (changes) => {
    const { sheet } = editor;
    if (!sheet.underlay) return;
    editor.apply([createSheetUpdate(sheet, { underlay: { ...sheet.underlay, ...changes } })]);
  };
}

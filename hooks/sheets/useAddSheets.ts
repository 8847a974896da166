import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import type { Sheet } from '@/types/document';

import { createShowSheetsAction } from './createShowSheetsAction';

/**
 * Returns a function that stores new sheets and closes every screen above Project. A single sheet
 * then opens on the canvas.
 */
export function useAddSheets(projectId: string): (sheets: readonly Sheet[]) => Promise<void> {
  const { library } = useApp();
  const navigation = useAppNavigation();
  return async (sheets) => {
    await library.addSheets(projectId, sheets);
    navigation.dispatch((state) => createShowSheetsAction(state, projectId, sheets));
  };
}

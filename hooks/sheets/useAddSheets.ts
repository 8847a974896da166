import { CommonActions } from '@react-navigation/native';

import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import type { Sheet } from '@/types/document';

/**
 * Returns a function that stores new sheets and closes every screen above Project. A single sheet
 * then opens on the canvas.
 */
export function useAddSheets(projectId: string): (sheets: readonly Sheet[]) => Promise<void> {
  const { library } = useApp();
  const navigation = useAppNavigation();
  return async (sheets) => {
    await library.addSheets(projectId, sheets);
    navigation.dispatch((state) => {
      const projectIndex = state.routes.findIndex(({ name }) => name === 'Project');
      const canvasRoute = { name: 'Canvas', params: { projectId, sheetId: sheets[0].id } };
      const routes = [
        ...state.routes.slice(0, projectIndex + 1),
        ...(sheets.length === 1 ? [canvasRoute] : []),
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}

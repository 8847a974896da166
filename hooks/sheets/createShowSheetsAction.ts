import { CommonActions, type NavigationState } from '@react-navigation/native';

/**
 * Closes every screen above the project's, or opens the project above Projects when it has no
 * screen. A single sheet then opens on the canvas.
 */
export function createShowSheetsAction(
  state: NavigationState,
  projectId: string,
  sheets: readonly { readonly id: string }[],
): CommonActions.Action {
  const projectIndex = state.routes.findIndex(
    ({ name, params = {} }) =>
      name === 'Project' && 'projectId' in params && params.projectId === projectId,
  );
  const projectRoutes =
    projectIndex === -1
      ? [{ name: 'Projects' }, { name: 'Project', params: { projectId } }]
      : state.routes.slice(0, projectIndex + 1);
  const canvasRoute = { name: 'Canvas', params: { projectId, sheetId: sheets[0].id } };
  const routes = sheets.length === 1 ? [...projectRoutes, canvasRoute] : projectRoutes;
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

import type { CanvasAction } from './CanvasAction';

export const createReopenModelAction: CanvasAction = ({ sheet, session, navigation }) => {
  if (!sheet.underlay?.model) return null;
  const source = { saved: sheet.underlay.model, name: sheet.underlay.name };
  return {
    label: 'Reopen 3D view',
    icon: 'cube-outline',
    feature: 'models',
    onPress: () => navigation.navigate('ModelView', { projectId: session.projectId, source }),
  };
};

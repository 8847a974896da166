import type { SheetSource } from './SheetSource';

export const templateSource: SheetSource = {
  label: 'Template',
  description: 'Site survey, title block, grids or your own',
  icon: 'view-grid-outline',
  async start({ navigation, projectId }) {
    navigation.navigate('Templates', { projectId });
    return [];
  },
};

import type { SheetSource } from './SheetSource';

export const perspectiveFinderSource: SheetSource = {
  label: 'AR perspective finder',
  description: 'A photo with guides that match it',
  icon: 'cube-scan',
  feature: 'arPerspectiveFinder',
  async start({ navigation, projectId }) {
    navigation.navigate('PerspectiveFinder', { projectId });
    return [];
  },
};

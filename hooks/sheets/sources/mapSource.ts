import type { SheetSource } from './SheetSource';

export const mapSource: SheetSource = {
  label: 'Map',
  description: 'A site from above, true to scale',
  icon: 'map-outline',
  feature: 'maps',
  async start({ navigation, projectId }) {
    navigation.navigate('MapPicker', { projectId });
    return [];
  },
};

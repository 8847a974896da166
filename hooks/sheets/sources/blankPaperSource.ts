import type { SheetSource } from './SheetSource';

export const blankPaperSource: SheetSource = {
  label: 'Blank paper',
  description: 'Unbounded, or a standard size',
  icon: 'file-outline',
  async start({ navigation, projectId }) {
    navigation.navigate('BlankSheet', { projectId });
    return [];
  },
};

import type { SheetSource } from './SheetSource';

/** Phones have no type for most model formats, and an unsupported file gets advice when opened. */
export const MODEL_MIME_TYPES = ['*/*'];

export const modelSource: SheetSource = {
  label: '3D model',
  description: 'GLB, glTF, OBJ, STL or DAE',
  icon: 'cube-outline',
  feature: 'models',
  async start({ app, navigation, projectId }) {
    const file = await app.services.pickers.pickDocument(MODEL_MIME_TYPES);
    if (file) navigation.navigate('ModelView', { projectId, source: { file } });
    return [];
  },
};

import { requestTemplateSave } from '@/hooks/templates/requestTemplateSave';

import type { CanvasAction } from './CanvasAction';

export const createSaveTemplateAction: CanvasAction = ({ app, session, sheet }) => ({
  label: 'Save as template',
  icon: 'view-grid-plus-outline',
  onPress: () => requestTemplateSave(app, session.projectId, sheet),
});

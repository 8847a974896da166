import { FindPerspectiveDialog } from '@/components/canvas/photos/FindPerspectiveDialog';
import { RectifyPanel } from '@/components/canvas/photos/RectifyPanel';
import { ScalePanel } from '@/components/canvas/scale/ScalePanel';
import type { Sheet, Underlay } from '@/types/document';

import type { CanvasAction } from './CanvasAction';

function getVisiblePhoto({ underlay }: Sheet): Underlay | null {
  return underlay?.visible && ['photo', 'image'].includes(underlay.type) ? underlay : null;
}

export const createRectifyAction: CanvasAction = ({ sheet, controls }) => {
  const photo = getVisiblePhoto(sheet);
  if (!photo) return null;
  return {
    label: 'Rectify photo',
    icon: 'perspective-less',
    feature: 'photoRectification',
    onPress: () => controls.openPanel(<RectifyPanel photo={photo} />),
  };
};

export const createFindPerspectiveAction: CanvasAction = ({ sheet, controls }) => {
  const photo = getVisiblePhoto(sheet);
  if (!photo) return null;
  return {
    label: 'Find perspective',
    icon: 'cube-scan',
    feature: 'perspective',
    onPress: () => controls.openPanel(<FindPerspectiveDialog photo={photo} />),
  };
};

export const createSketchWalkAction: CanvasAction = ({
  app,
  sheet,
  session,
  controls,
  navigation,
}) => ({
  label: 'AR sketch walk',
  icon: 'walk',
  feature: 'arSketchWalk',
  onPress() {
    if (sheet.scaleRatio !== null) {
      return navigation.navigate('SketchWalk', { projectId: session.projectId, sheetId: sheet.id });
    }
    controls.openPanel(<ScalePanel />);
    app.feedback.showMessage({ text: 'Set a scale first, to walk the sheet at real size.' });
  },
});

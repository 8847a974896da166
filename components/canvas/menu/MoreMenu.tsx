import type { ReactElement } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

import { CANVAS_ACTIONS } from './actionRegistry';

export function MoreMenu(): ReactElement {
  const app = useApp();
  const navigation = useAppNavigation();
  const session = useCanvasSession();
  const controls = useCanvasControls();
  const { isLocked, requireFeature } = useFeatureGate();

  // Reads the stores when the menu opens. A subscription would render at every edit.
  function getActions(): MenuAction[] {
    const { sheet } = session.store.getState();
    const settings = app.settingsStore.getState();
    const context = { app, navigation, session, controls, sheet, settings };
    return CANVAS_ACTIONS.flatMap((createAction) => createAction(context) ?? []).map(
      ({ feature, onPress, ...action }) => ({
        ...action,
        isLocked: isLocked(feature),
        onPress: () => requireFeature(feature) && onPress(),
      }),
    );
  }

  return <ActionMenu label="More" icon="dots-horizontal" actions={getActions} />;
}

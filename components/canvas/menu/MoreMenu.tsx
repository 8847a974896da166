import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { useApp, useAppNavigation, useSettings } from '@/hooks/app/useApp';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession, useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';

import { CANVAS_ACTIONS } from './actionRegistry';

export function MoreMenu(): ReactElement {
  const { isLocked, requireFeature } = useFeatureGate();
  const context = {
    app: useApp(),
    navigation: useAppNavigation(),
    session: useCanvasSession(),
    controls: useCanvasControls(),
    sheet: useCanvasState((state) => state.sheet),
    settings: useSettings((settings) => settings),
  };
  const actions = CANVAS_ACTIONS.flatMap((createAction) => createAction(context) ?? []).map(
    ({ feature, onPress, ...action }) => ({
      ...action,
      isLocked: isLocked(feature),
      onPress: () => requireFeature(feature) && onPress(),
    }),
  );
  return <ActionMenu label="More" icon="dots-horizontal" actions={actions} />;
}

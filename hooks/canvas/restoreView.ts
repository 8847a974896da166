import { Dimensions } from 'react-native';

import type { CanvasSession } from './CanvasSession';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Gives `session` the viewport, active layer and instrument of an earlier session of its sheet. */
export function restoreView(session: CanvasSession, previous: CanvasSession): void {
  // A session's first layout fits the sheet, so it must precede the viewport.
  session.setLayout(Dimensions.get('window'), NO_INSETS);
  const viewport = previous.viewport.get();
  session.viewport.set(viewport);
  session.trackViewport(viewport);

  const { activeLayerId, isRotationLocked } = previous.store.getState();
  const hasLayer = session.editor.sheet.layers.some(({ id }) => id === activeLayerId);
  session.store.setState({ isRotationLocked, ...(hasLayer && { activeLayerId }) });

  session.frameState.guides.pose.set(previous.frameState.guides.pose.get());
  session.guides.store.setState(previous.guides.store.getState());
}

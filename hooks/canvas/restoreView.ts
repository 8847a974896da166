import type { CanvasController } from './CanvasController';

/** Gives `session` the viewport, active layer and instrument of an earlier session of its sheet. */
export function restoreView(session: CanvasController, previous: CanvasController): void {
  session.copyViewport(previous);

  const { activeLayerId, isRotationLocked } = previous.store.getState();
  const hasLayer = session.editor.sheet.layers.some(({ id }) => id === activeLayerId);
  session.store.setState({ isRotationLocked, ...(hasLayer && { activeLayerId }) });

  session.frameState.guides.pose.set(previous.frameState.guides.pose.get());
  session.guides.store.setState(previous.guides.store.getState());
}

import { useCallback, useEffect, useRef, type ReactElement } from 'react';

import { useCanvasControls } from './CanvasControls';

/** Returns the function that opens a tool's panel, which closes when another tool is chosen. */
export function useToolPanel(): (panel: ReactElement) => void {
  const controls = useCanvasControls();
  const panelTypeRef = useRef<ReactElement['type']>(null);
  useEffect(
    () => () => {
      if (controls.store.getState().panel?.type === panelTypeRef.current) controls.discardPanel();
    },
    [controls],
  );
  return useCallback(
    (panel) => {
      panelTypeRef.current = panel.type;
      controls.openPanel(panel);
    },
    [controls],
  );
}

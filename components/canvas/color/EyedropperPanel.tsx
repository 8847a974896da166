import { useCallback, type ReactElement } from 'react';

import { Panel } from '@/components/canvas/Panel';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useInkColor } from '@/hooks/canvas/useInkColor';

import { Eyedropper } from './Eyedropper';

/** Picks the ink color from the drawing, then closes. */
export function EyedropperPanel(): ReactElement {
  const { closePanel } = useCanvasControls();
  const { selectColor } = useInkColor();
  const pickColor = useCallback(
    (color: string) => {
      selectColor(color);
      closePanel();
    },
    [selectColor, closePanel],
  );
  return (
    <Panel title="Eyedropper">
      <Eyedropper onPick={pickColor} />
    </Panel>
  );
}

import type { ReactElement } from 'react';

import { PenPanel } from '@/components/canvas/pens/PenPanel';
import { PEN_ICONS, PEN_KINDS } from '@/components/canvas/pens/penChoices';
import { PenWidthSlider } from '@/components/canvas/pens/PenWidthSlider';
import { IconButton } from '@/components/ui/IconButton';
import { PENS } from '@/core/pens/pens';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';
import { usePen } from '@/hooks/canvas/usePen';

import type { CanvasTool } from './CanvasTool';
import { ToolOptions } from './ToolOptions';

/** Mounts no tool, which leaves the gestures to the canvas's own freehand drawing. */
function PenOptions(): ReactElement {
  const { pen, selectPen } = usePen();
  const { togglePanel } = useCanvasControls();
  const buttonCount = useCanvasLayout().isNarrow ? 3 : 4;
  const firstPens = PEN_KINDS.slice(0, buttonCount);
  const shownPens = firstPens.includes(pen) ? firstPens : [...firstPens.slice(0, -1), pen];
  return (
    <ToolOptions>
      {shownPens.map((kind) => (
        <IconButton
          key={kind}
          icon={PEN_ICONS[kind]}
          label={PENS[kind].label}
          isSelected={kind === pen}
          onPress={() => selectPen(kind)}
        />
      ))}
      <PenWidthSlider />
      <IconButton
        icon="tune-variant"
        label="Pen settings"
        onPress={() => togglePanel(<PenPanel />)}
      />
    </ToolOptions>
  );
}

export const penTool: CanvasTool = {
  id: 'pen',
  label: 'Pens',
  icon: 'fountain-pen-tip',
  group: 'draw',
  Component: PenOptions,
};

import type { ReactElement } from 'react';

import { PEN_ICONS } from '@/components/canvas/pens/penChoices';
import { PenPanel } from '@/components/canvas/pens/PenPanel';
import { IconButton } from '@/components/ui/IconButton';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { usePen } from '@/hooks/canvas/usePen';

/** Changes the pen without leaving the active tool. */
export function PenButton(): ReactElement {
  const { togglePanel } = useCanvasControls();
  const { pen } = usePen();
  return (
    <IconButton
      icon={PEN_ICONS[pen]}
      label="Pen settings"
      onPress={() => togglePanel(<PenPanel />)}
    />
  );
}

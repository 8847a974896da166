import type { ReactElement } from 'react';

import { FloatingBar } from '@/components/ui/FloatingBar';
import { useControlsState } from '@/hooks/canvas/CanvasControls';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';

import { SheetPager } from './SheetPager';
import { ViewButtons } from './ViewButtons';

/** On an upright phone, within reach of the thumb. A bottom sheet would half cover it. */
export function ViewBar(): ReactElement | null {
  const { handSide } = useCanvasLayout();
  const isPanelOpen = useControlsState((state) => state.panel !== null);
  if (isPanelOpen) return null;
  return (
    <FloatingBar isVertical style={{ alignSelf: handSide === 'right' ? 'flex-end' : 'flex-start' }}>
      <SheetPager />
      <ViewButtons />
    </FloatingBar>
  );
}

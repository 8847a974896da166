import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { formatScale } from '@/core/units/formatScale';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useSharedScale } from '@/hooks/pdf/useSharedScale';

/** Shown while another page of the open sheet's PDF lacks its scale. */
export function ShareScaleButton(): ReactElement | null {
  const scaleText = useCanvasState(({ sheet }) => formatScale(sheet));
  const { closePanel } = useCanvasControls();
  const { getOtherPages, applyToOtherPages } = useSharedScale();
  if (getOtherPages().length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="file-multiple-outline"
      label={`Use ${scaleText} on all pages`}
      onPress={() => {
        closePanel();
        void applyToOtherPages();
      }}
    />
  );
}

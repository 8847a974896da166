import type { ReactElement } from 'react';

import { Slider } from '@/components/ui/Slider';
import { getPenWidthsMm } from '@/core/pens/penWidths';
import { usePen } from '@/hooks/canvas/usePen';

export function PenWidthSlider({ caption }: { caption?: string }): ReactElement {
  const { pen, settings, adjustPen } = usePen();
  const widths = getPenWidthsMm(pen);
  const distances = widths.map((width) => Math.abs(width - settings.widthMm));
  return (
    <Slider
      key={pen}
      label="Pen width"
      caption={caption}
      value={distances.indexOf(Math.min(...distances))}
      min={0}
      max={widths.length - 1}
      formatValue={(index) => `${widths[index].toFixed(widths[index] < 10 ? 2 : 1)} mm`}
      onCommit={(index) => adjustPen({ widthMm: widths[index] })}
    />
  );
}

import type { ReactElement } from 'react';

import { Slider } from '@/components/ui/Slider';
import { PENS } from '@/core/pens/pens';
import { usePen } from '@/hooks/canvas/usePen';

/** The ISO 128 line weights, with finer and broader steps around them. */
const WIDTHS_MM = [
  0.05, 0.1, 0.13, 0.18, 0.25, 0.35, 0.5, 0.7, 1, 1.4, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25,
  30,
];

export function PenWidthSlider({ caption }: { caption?: string }): ReactElement {
  const { pen, settings, adjustPen } = usePen();
  const { minWidthMm, maxWidthMm } = PENS[pen];
  const widths = WIDTHS_MM.filter((width) => width >= minWidthMm && width <= maxWidthMm);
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

import { useEffect, useMemo, type ReactElement } from 'react';

import { LengthKeypad } from '@/components/canvas/LengthKeypad';
import { Panel } from '@/components/canvas/Panel';
import { getDistance } from '@/core/geometry/points';
import { setScaleLineLength } from '@/core/tools/scalePenTool';
import { getPxPerUnit } from '@/core/units/scale';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useSheetScale } from '@/hooks/canvas/CanvasSession';
import { useLayerElement } from '@/hooks/canvas/useLayerElement';
import { useRevealPoints } from '@/hooks/canvas/useRevealPoints';
import type { ScaleLine } from '@/types/elements';

export function ScaleLineLengthPanel({ original }: { original: ScaleLine }): ReactElement | null {
  const { closePanel } = useCanvasControls();
  const { scaleRatio, units } = useSheetScale();
  const { element: line, saveElement } = useLayerElement(original);
  const pxPerUnit = scaleRatio && getPxPerUnit(scaleRatio, units);

  useRevealPoints(useMemo(() => (line ? [line.start, line.end] : null), [line]));

  useEffect(() => {
    if (!line || !pxPerUnit) closePanel();
  }, [line, pxPerUnit, closePanel]);

  if (!line || !pxPerUnit) return null;
  return (
    <Panel title="Exact length">
      <LengthKeypad
        label="Length of this line"
        units={units}
        currentValue={getDistance(line.start, line.end) / pxPerUnit}
        submitLabel="Set length"
        onSubmit={(value) => {
          if (saveElement(setScaleLineLength(line, value * pxPerUnit))) closePanel();
        }}
      />
    </Panel>
  );
}

import { useEffect, useMemo, type ReactElement } from 'react';

import { LengthKeypad } from '@/components/canvas/LengthKeypad';
import { Panel } from '@/components/canvas/Panel';
import { createElementEdit, getLayer } from '@/core/document/operations';
import { getDistance } from '@/core/geometry/points';
import { setScaleLineLength } from '@/core/tools/scalePenTool';
import { getPxPerUnit } from '@/core/units/scale';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession, useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useRevealPoints } from '@/hooks/canvas/useRevealPoints';
import type { ScaleLine } from '@/types/elements';

/** Looks the line up by id, because the user can still drag it or undo it while the panel is open. */
export function ScaleLineLengthPanel({ lineId }: { lineId: string }): ReactElement | null {
  const session = useCanvasSession();
  const { closePanel } = useCanvasControls();
  const sheet = useCanvasState((state) => state.sheet);
  const layer = getLayer(
    sheet,
    useCanvasState((state) => state.activeLayerId),
  );
  const line = layer.elements.flat().find((element): element is ScaleLine => element.id === lineId);
  const pxPerUnit = sheet.scaleRatio && getPxPerUnit(sheet.scaleRatio, sheet.units);
  useRevealPoints(useMemo(() => (line ? [line.start, line.end] : null), [line]));

  useEffect(() => {
    if (!line || !pxPerUnit) closePanel();
  }, [line, pxPerUnit, closePanel]);

  if (!line || !pxPerUnit) return null;
  return (
    <Panel title="Exact length">
      <LengthKeypad
        label="Length of this line"
        units={sheet.units}
        currentValue={getDistance(line.start, line.end) / pxPerUnit}
        submitLabel="Set length"
        onSubmit={(value) => {
          if (!session.requireEditableLayer()) return;
          const resized = setScaleLineLength(line, value * pxPerUnit);
          session.editor.apply([createElementEdit(layer.id, [line], [resized])]);
          closePanel();
        }}
      />
    </Panel>
  );
}

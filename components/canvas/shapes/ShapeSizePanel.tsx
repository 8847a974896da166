import { useEffect, useState, type ReactElement } from 'react';

import { LengthKeypad } from '@/components/canvas/LengthKeypad';
import { Panel } from '@/components/canvas/Panel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getShapeSizes, setShapeSize } from '@/core/shapes/shapeSizes';
import { getPxPerUnit } from '@/core/units/scale';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useSheetScale } from '@/hooks/canvas/CanvasSession';
import { useLayerElement } from '@/hooks/canvas/useLayerElement';
import { useRevealPoints } from '@/hooks/canvas/useRevealPoints';
import type { Shape } from '@/types/drafting';

/** Takes each size of a shape in turn, and closes after the last. */
export function ShapeSizePanel({ original }: { original: Shape }): ReactElement | null {
  const { closePanel } = useCanvasControls();
  const { scaleRatio, units } = useSheetScale();
  const { element: shape, saveElement } = useLayerElement(original);
  const [sizeIndex, setSizeIndex] = useState(0);
  const sizes = shape ? getShapeSizes(shape) : [];
  const size = sizes.at(sizeIndex);
  const isAvailable = size !== undefined && scaleRatio !== null;
  useRevealPoints(shape?.points ?? null);

  useEffect(() => {
    if (!isAvailable) closePanel();
  }, [isAvailable, closePanel]);

  if (!shape || !isAvailable) return null;
  const pxPerUnit = getPxPerUnit(scaleRatio, units);
  const segments = sizes.map(({ name }, index) => ({ value: index, label: name }));
  const tabs = (
    <SegmentedControl label="Size" segments={segments} value={sizeIndex} onChange={setSizeIndex} />
  );
  return (
    <Panel title="Exact size" header={sizes.length > 1 ? tabs : undefined}>
      <LengthKeypad
        key={size.name}
        label={size.name}
        units={units}
        currentValue={size.lengthPx / pxPerUnit}
        submitLabel={`Set ${size.name.toLowerCase()}`}
        onSubmit={(value) => {
          if (!saveElement(setShapeSize(shape, size.name, value * pxPerUnit))) return;
          if (sizeIndex + 1 < sizes.length) setSizeIndex(sizeIndex + 1);
          else closePanel();
        }}
      />
    </Panel>
  );
}

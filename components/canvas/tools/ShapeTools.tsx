import { useMemo, useState, type ReactElement } from 'react';

import { PenWidthSlider } from '@/components/canvas/pens/PenWidthSlider';
import { ShapeSizePanel } from '@/components/canvas/shapes/ShapeSizePanel';
import { Button } from '@/components/ui/Button';
import { COLORS } from '@/constants/theme';
import { createShapeTool, type DrawnForm } from '@/core/tools/shapeTool';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useToolColor } from '@/hooks/canvas/useInkColor';
import { useLayerElement } from '@/hooks/canvas/useLayerElement';
import { useToolPanel } from '@/hooks/canvas/useToolPanel';
import type { Shape } from '@/types/drafting';

import type { CanvasTool } from './CanvasTool';
import { SnappingButton } from './SnappingButton';
import { ToolOptions } from './ToolOptions';

function ShapeOptions({
  form,
  defaultColor,
}: {
  form: DrawnForm;
  defaultColor?: string;
}): ReactElement {
  const color = useToolColor(defaultColor);
  const openPanel = useToolPanel();
  const [selected, setSelected] = useState<Shape | null>(null);
  const { element: shape } = useLayerElement(selected);
  const isToScale = useCanvasState((state) => state.sheet.scaleRatio !== null);
  useCanvasTool(
    useMemo(() => createShapeTool({ form, color, onSelect: setSelected }), [form, color]),
  );
  return (
    <ToolOptions>
      <SnappingButton />
      <PenWidthSlider />
      {isToScale && form !== 'arrow' && form !== 'cloud' && (
        <Button
          variant="link"
          label="Exact size"
          isDisabled={!shape}
          onPress={() => shape && openPanel(<ShapeSizePanel key={shape.id} original={shape} />)}
        />
      )}
    </ToolOptions>
  );
}

function describeShapeTool(
  form: DrawnForm,
  description: Pick<CanvasTool, 'label' | 'icon' | 'feature' | 'defaultColor'>,
): CanvasTool {
  const Component = (): ReactElement => (
    <ShapeOptions form={form} defaultColor={description.defaultColor} />
  );
  return { id: form, group: 'annotate', Component, ...description };
}

export const SHAPE_TOOLS: readonly CanvasTool[] = [
  describeShapeTool('line', { label: 'Line', icon: 'vector-line' }),
  describeShapeTool('rectangle', { label: 'Rectangle', icon: 'rectangle-outline' }),
  describeShapeTool('circle', { label: 'Circle', icon: 'circle-outline' }),
  describeShapeTool('arrow', { label: 'Arrow', icon: 'arrow-top-right' }),
  describeShapeTool('cloud', {
    label: 'Revision cloud',
    icon: 'cloud-outline',
    feature: 'revisionMarkup',
    defaultColor: COLORS.markup,
  }),
];

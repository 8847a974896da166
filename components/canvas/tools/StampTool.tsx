import { useMemo, useState, type ReactElement } from 'react';

import { StampPanel } from '@/components/canvas/notes/StampPanel';
import { Button } from '@/components/ui/Button';
import { COLORS } from '@/constants/theme';
import { createStampTool, STAMP_TITLES } from '@/core/tools/stampTool';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useToolColor } from '@/hooks/canvas/useInkColor';
import { useToolPanel } from '@/hooks/canvas/useToolPanel';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function StampOptions(): ReactElement {
  const openPanel = useToolPanel();
  const [title, setTitle] = useState(STAMP_TITLES[0]);
  const color = useToolColor(stampTool.defaultColor);
  useCanvasTool(useMemo(() => createStampTool(title, color), [title, color]));
  return (
    <ToolHint text={`Tap to stamp “${title}” with today's date.`}>
      <Button
        variant="link"
        label="Change"
        onPress={() => openPanel(<StampPanel title={title} onSelect={setTitle} />)}
      />
    </ToolHint>
  );
}

export const stampTool: CanvasTool = {
  id: 'stamp',
  label: 'Stamp',
  icon: 'stamper',
  group: 'annotate',
  feature: 'revisionMarkup',
  defaultColor: COLORS.markup,
  Component: StampOptions,
};

import { useMemo, useState, type ReactElement } from 'react';

import { StampPanel } from '@/components/canvas/notes/StampPanel';
import { Button } from '@/components/ui/Button';
import { createStampTool, STAMP_TITLES } from '@/core/tools/stampTool';
import { useCanvasTool } from '@/hooks/canvas/useCanvasTool';
import { useToolPanel } from '@/hooks/canvas/useToolPanel';

import type { CanvasTool } from './CanvasTool';
import { ToolHint } from './ToolOptions';

function StampOptions(): ReactElement {
  const openPanel = useToolPanel();
  const [title, setTitle] = useState(STAMP_TITLES[0]);
  useCanvasTool(useMemo(() => createStampTool(title), [title]));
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
  Component: StampOptions,
};

import { useEffect, type ReactElement } from 'react';

import { PenButton } from '@/components/canvas/guides/PenButton';
import { ToggleChip } from '@/components/canvas/guides/ToggleChip';
import { IconButton } from '@/components/ui/IconButton';
import type { InstrumentKind } from '@/core/guides/Instrument';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';
import { useCanvasSession } from '@/hooks/canvas/CanvasSession';
import { useGuideOptions } from '@/hooks/canvas/guides/useGuideOptions';

import type { CanvasTool } from './CanvasTool';
import { ToolOptions } from './ToolOptions';

/** Mounts no tool: the instrument constrains the freehand pen, and stays after this unmounts. */
function InstrumentOptions({ kind }: { kind: InstrumentKind }): ReactElement {
  const { guides } = useCanvasSession();
  const { resetTool } = useCanvasControls();
  const { isParallel, isSnapOn, triangleDegrees } = useGuideOptions();
  const { setState } = guides.store;

  useEffect(() => {
    guides.showInstrument(kind);
    return guides.store.subscribe(({ instrumentKind }) => {
      if (instrumentKind === null) resetTool();
    });
  }, [guides, kind, resetTool]);

  return (
    <ToolOptions>
      <ToggleChip
        label={kind === 'protractor' ? 'Concentric' : 'Parallel'}
        isOn={isParallel}
        onChange={(isOn) => setState({ isParallel: isOn })}
      />
      <ToggleChip
        label="Snap to angle"
        isOn={isSnapOn}
        onChange={(isOn) => setState({ isSnapOn: isOn })}
      />
      {kind === 'triangle' && (
        <ToggleChip
          label="45°"
          isOn={triangleDegrees === 45}
          onChange={(isOn) => setState({ triangleDegrees: isOn ? 45 : 30 })}
        />
      )}
      <PenButton />
      <IconButton
        icon="close"
        label="Put away"
        onPress={() => setState({ instrumentKind: null })}
      />
    </ToolOptions>
  );
}

export const superRulerTool: CanvasTool = {
  id: 'superRuler',
  label: 'Super ruler',
  icon: 'ruler-square',
  group: 'measure',
  feature: 'superRuler',
  needsScale: true,
  Component: () => <InstrumentOptions kind="superRuler" />,
};

export const triangleTool: CanvasTool = {
  id: 'triangle',
  label: 'Triangle',
  icon: 'set-square',
  group: 'measure',
  feature: 'triangle',
  Component: () => <InstrumentOptions kind="triangle" />,
};

export const protractorTool: CanvasTool = {
  id: 'protractor',
  label: 'Protractor',
  icon: 'angle-acute',
  group: 'measure',
  feature: 'protractor',
  Component: () => <InstrumentOptions kind="protractor" />,
};

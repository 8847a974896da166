import { useState, type ReactElement } from 'react';

import { Panel } from '@/components/canvas/Panel';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCanvasControls } from '@/hooks/canvas/CanvasControls';

import { EyedropperPanel } from './EyedropperPanel';
import { PalettesTab } from './PalettesTab';
import { PickerTab } from './PickerTab';
import { SwatchesTab } from './SwatchesTab';

const TABS = [
  { label: 'Swatches', Component: SwatchesTab },
  { label: 'Picker', Component: PickerTab },
  { label: 'Palettes', Component: PalettesTab },
];

export function ColorPanel(): ReactElement {
  const { openPanel } = useCanvasControls();
  const [tab, setTab] = useState(TABS[0]);
  const segments = TABS.map((value) => ({ value, label: value.label }));
  return (
    <Panel
      title="Color"
      actions={
        <IconButton
          icon="eyedropper-variant"
          label="Eyedropper"
          onPress={() => openPanel(<EyedropperPanel />)}
        />
      }
      header={
        <SegmentedControl label="Color source" segments={segments} value={tab} onChange={setTab} />
      }
    >
      <tab.Component />
    </Panel>
  );
}

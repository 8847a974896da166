import { useState, type ReactElement } from 'react';

import { Panel } from '@/components/canvas/Panel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import { PickerTab } from './PickerTab';
import { SwatchesTab } from './SwatchesTab';

const TABS = [
  { label: 'Swatches', Component: SwatchesTab },
  { label: 'Picker', Component: PickerTab },
];

export function ColorPanel(): ReactElement {
  const [tab, setTab] = useState(TABS[0]);
  const segments = TABS.map((value) => ({ value, label: value.label }));
  return (
    <Panel
      title="Color"
      header={
        <SegmentedControl label="Color source" segments={segments} value={tab} onChange={setTab} />
      }
    >
      <tab.Component />
    </Panel>
  );
}

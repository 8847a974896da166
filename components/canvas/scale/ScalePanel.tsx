import { useState, type ReactElement } from 'react';

import { Panel } from '@/components/canvas/Panel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getRatioEffect } from '@/core/document/scaleChanges';
import { useCanvasState } from '@/hooks/canvas/CanvasSession';

import { CalibrateTab } from './CalibrateTab';
import { InstantScaleTab } from './InstantScaleTab';

const METHODS = [
  { value: 'instant', label: 'Instant scale' },
  { value: 'calibrate', label: 'Calibrate' },
] as const;

export function ScalePanel(): ReactElement {
  const needsCalibration = useCanvasState(({ sheet }) => getRatioEffect(sheet) === 'calibrate');
  const [method, setMethod] = useState<'instant' | 'calibrate'>(
    needsCalibration ? 'calibrate' : 'instant',
  );
  return (
    <Panel
      title="Scale setup"
      header={
        <SegmentedControl label="Method" segments={METHODS} value={method} onChange={setMethod} />
      }
    >
      {method === 'calibrate' ? (
        <CalibrateTab />
      ) : (
        <InstantScaleTab onCalibrate={() => setMethod('calibrate')} />
      )}
    </Panel>
  );
}

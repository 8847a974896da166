import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Slider } from '@/components/ui/Slider';
import { getExtent, getSectionNormal, getSizeMeters } from '@/core/models/modelSpace';
import { formatMeterLength } from '@/core/units/formatMeterLength';
import type { ModelFile } from '@/formats/models/openModelFile';
import { useSettings } from '@/hooks/app/useApp';
import type { ModelViewLogic } from '@/hooks/models/useModelViewLogic';

const PROJECTION_SEGMENTS = [
  { label: 'Perspective', value: 'perspective' },
  { label: 'Plan', value: 'plan' },
  { label: 'Elevation', value: 'elevation' },
] as const;
const STYLE_SEGMENTS = [
  { label: 'Shaded', value: 'shaded' },
  { label: 'Lines', value: 'lines' },
] as const;
const SECTION_STEP_COUNT = 200;

export function ViewControls(props: { file: ModelFile; logic: ModelViewLogic }): ReactElement {
  const { file, logic } = props;
  const { store, updateView, fitView } = logic;
  const units = useSettings((settings) => settings.defaultUnits);
  const projection = useStore(store, ({ view }) => view.cameraPose.projection);
  const style = useStore(store, ({ view }) => view.style);
  const sectionFraction = useStore(store, ({ view }) => view.sectionFraction);
  const extentMeters = useStore(store, ({ view }) =>
    getExtent(getSizeMeters(file.fileSize, view), getSectionNormal(view)),
  );

  /** A level cut gives its height, and an upright one its depth from the near side. */
  function formatSection(step: number): string {
    if (step === SECTION_STEP_COUNT) return 'Off';
    const fraction = step / SECTION_STEP_COUNT;
    const distanceFraction = projection === 'elevation' ? 1 - fraction : fraction;
    return formatMeterLength(distanceFraction * extentMeters, units);
  }

  return (
    <>
      <SegmentedControl
        label="View"
        segments={PROJECTION_SEGMENTS}
        value={projection}
        onChange={(value) => fitView({ projection: value, azimuthRadians: 0 })}
      />
      <SegmentedControl
        label="Style"
        segments={STYLE_SEGMENTS}
        value={style}
        onChange={(value) => updateView({ style: value })}
      />
      <Slider
        label="Section cut"
        caption="Section"
        min={1}
        max={SECTION_STEP_COUNT}
        value={Math.round(sectionFraction * SECTION_STEP_COUNT)}
        formatValue={formatSection}
        onChange={(step) => updateView({ sectionFraction: step / SECTION_STEP_COUNT }, true)}
        onCommit={(step) => updateView({ sectionFraction: step / SECTION_STEP_COUNT })}
      />
    </>
  );
}

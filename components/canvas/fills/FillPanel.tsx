import { useMemo, useState, type ReactElement } from 'react';

import { SwatchGrid } from '@/components/canvas/color/SwatchGrid';
import { SWATCHES } from '@/components/canvas/color/SwatchesTab';
import { Panel } from '@/components/canvas/Panel';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatFillArea, getInteriorPoint } from '@/core/fills/fillLabel';
import { useSettings } from '@/hooks/app/useApp';
import { useSheetScale } from '@/hooks/canvas/CanvasSession';
import { useRevealPoints } from '@/hooks/canvas/useRevealPoints';
import { useFillEditor } from '@/hooks/fills/useFillEditor';

import { HatchChoices } from './HatchChoices';

const TABS = ['Hatch', 'Color'].map((label) => ({ value: label, label }));

export function FillPanel({ fillId }: { fillId: string }): ReactElement | null {
  const fillEditor = useFillEditor(fillId);
  const scale = useSheetScale();
  const recentColors = useSettings((settings) => settings.recentColors);
  const [tab, setTab] = useState('Hatch');
  const contours = fillEditor?.fill.contours;
  useRevealPoints(useMemo(() => (contours ? [getInteriorPoint(contours)] : null), [contours]));
  if (!fillEditor) return null;

  const { fill, updateFill, renameFill, deleteFill } = fillEditor;
  const customSwatches = recentColors
    .filter((color) => !SWATCHES.some((swatch) => swatch.color === color))
    .map((color) => ({ color, name: color }));
  const actions = (
    <>
      <IconButton
        icon="rotate-right"
        label="Turn hatch by 45°"
        isDisabled={fill.hatch === null}
        onPress={() =>
          updateFill({ hatchAngleRadians: (fill.hatchAngleRadians + Math.PI / 4) % (2 * Math.PI) })
        }
      />
      <IconButton
        icon={fill.isLabelVisible ? 'label-outline' : 'label-off-outline'}
        label={fill.isLabelVisible ? 'Hide label' : 'Show label'}
        onPress={() => updateFill({ isLabelVisible: !fill.isLabelVisible })}
      />
      <IconButton icon="trash-can-outline" label="Delete fill" onPress={deleteFill} />
    </>
  );
  return (
    <Panel title={formatFillArea(fill, scale) ?? 'Not to scale'} actions={actions}>
      <ListRow label="Name" value={fill.name || 'Add a name'} onPress={renameFill} />
      <SegmentedControl label="Fill style" segments={TABS} value={tab} onChange={setTab} />
      {tab === 'Hatch' ? (
        <HatchChoices
          value={fill.hatch}
          color={fill.color}
          onChange={(hatch) => updateFill({ hatch })}
        />
      ) : (
        <SwatchGrid
          label="Fill color"
          swatches={[...SWATCHES, ...customSwatches]}
          value={fill.color}
          onChange={(color) => updateFill({ color })}
        />
      )}
    </Panel>
  );
}

import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { COLORS } from '@/constants/theme';
import { useApp } from '@/hooks/app/useApp';
import { useInkColor } from '@/hooks/canvas/useInkColor';

import { SwatchGrid } from './SwatchGrid';

/** Rows of neutrals, markup colors and washes. */
export const SWATCHES = Object.entries({
  Black: COLORS.ink,
  Graphite: '#4a4a4f',
  Gray: '#85868b',
  Concrete: '#c2c1bc',
  White: '#ffffff',
  Sepia: '#5e4230',
  Oak: '#b98a55',
  Red: COLORS.markup,
  Orange: '#ee7d23',
  Yellow: '#f4c531',
  Green: '#3f7d3a',
  Teal: '#13878a',
  Blue: '#2f5aa3',
  Violet: '#7449a6',
  Terracotta: '#c8735a',
  Blush: '#f0c4bb',
  Sand: '#f1e2b8',
  Sage: '#b5cca1',
  Water: '#a3d3d6',
  Sky: '#b4cdee',
  Lavender: '#cdbfe3',
}).map(([name, color]) => ({ name, color }));

export function SwatchesTab(): ReactElement {
  const { settingsStore } = useApp();
  const { color: inkColor, selectColor } = useInkColor();
  // Read once, so that the swatches stay under the finger while the user tries them.
  const [recentColors] = useState(() => settingsStore.getState().recentColors);
  return (
    <>
      <SwatchGrid label="Swatches" value={inkColor} onChange={selectColor} swatches={SWATCHES} />
      {recentColors.length > 0 && (
        <>
          <AppText variant="caption" color="textMuted">
            Recent
          </AppText>
          <SwatchGrid
            label="Recent colors"
            value={inkColor}
            onChange={selectColor}
            swatches={recentColors.map((color) => ({ color, name: color }))}
          />
        </>
      )}
    </>
  );
}

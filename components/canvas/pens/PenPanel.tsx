import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/canvas/Panel';
import { Slider } from '@/components/ui/Slider';
import { usePen } from '@/hooks/canvas/usePen';

import { LineWeightPresets } from './LineWeightPresets';
import { PenCard } from './PenCard';
import { PEN_KINDS } from './penChoices';
import { PenWidthSlider } from './PenWidthSlider';

export function PenPanel(): ReactElement {
  const { settings, adjustPen } = usePen();
  return (
    <Panel title="Pens">
      <View role="radiogroup" aria-label="Pen" style={styles.cards}>
        {PEN_KINDS.map((kind) => (
          <PenCard key={kind} kind={kind} />
        ))}
      </View>
      <LineWeightPresets />
      <View>
        <PenWidthSlider caption="Width" />
        <Slider
          label="Pen opacity"
          caption="Opacity"
          value={Math.round(settings.opacity * 100)}
          min={5}
          max={100}
          formatValue={(percent) => `${percent}%`}
          onCommit={(percent) => adjustPen({ opacity: percent / 100 })}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

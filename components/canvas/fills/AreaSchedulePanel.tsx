import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/canvas/Panel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { COLORS, FONT_SIZES, SPACING } from '@/constants/theme';
import { useAreaSchedule } from '@/hooks/fills/useAreaSchedule';

interface ScheduleLineProps {
  name: string;
  value: string;
  count?: number;
  isTotal?: boolean;
}

function ScheduleLine({ name, value, count = 1, isTotal }: ScheduleLineProps): ReactElement {
  return (
    <View accessible role="listitem" aria-label={`${name}: ${value}`} style={styles.line}>
      <AppText variant={isTotal ? 'label' : 'body'} numberOfLines={2} style={styles.name}>
        {name}
        {count > 1 && <AppText color="textMuted"> × {count}</AppText>}
      </AppText>
      <AppText variant="readout" color={isTotal ? 'measurement' : 'text'} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export function AreaSchedulePanel(): ReactElement {
  const { areas, items, totalAreaPx, isSharing, formatRowArea, shareCsv } = useAreaSchedule();
  const isEmpty = areas.length === 0 && items.length === 0;
  return (
    <Panel title="Area schedule">
      {isEmpty && (
        <AppText color="textMuted">
          Nothing to total yet. Fill or measure a room, or place a stencil, on a visible layer.
        </AppText>
      )}
      {areas.length > 0 && (
        <View role="list" aria-label="Areas">
          {areas.map(({ name, count, areaPx }) => (
            <ScheduleLine key={name} name={name} count={count} value={formatRowArea(areaPx)} />
          ))}
          <ScheduleLine isTotal name="Total" value={formatRowArea(totalAreaPx)} />
        </View>
      )}
      {items.length > 0 && (
        <View role="list" aria-label="Stencils">
          <AppText variant="caption" color="textMuted" style={styles.section}>
            Stencils
          </AppText>
          {items.map(({ name, count }) => (
            <ScheduleLine key={name} name={name} value={String(count)} />
          ))}
        </View>
      )}
      {!isEmpty && (
        <Button
          label="Share CSV"
          icon="export-variant"
          isBusy={isSharing}
          onPress={shareCsv}
          style={styles.section}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.divider,
  },
  name: { flex: 1 },
  value: { fontSize: FONT_SIZES.body },
  section: { marginTop: SPACING.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { COLORS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/app/useApp';
import { formatCount } from '@/utils/formatCount';

const SEGMENT_INDEXES = [0, 1, 2, 3, 4];

export function ProjectCounter({ count, limit }: { count: number; limit: number }): ReactElement {
  const navigation = useAppNavigation();
  const hasMeter = count > 0 && limit !== Infinity;
  const filledStyle = count >= limit ? styles.full : styles.filled;
  // The last segment fills only at the limit.
  const filledCount = Math.max(1, Math.floor((count * SEGMENT_INDEXES.length) / limit));
  return (
    <View style={styles.row}>
      {hasMeter && (
        <View style={styles.meter}>
          {SEGMENT_INDEXES.map((index) => (
            <View key={index} style={[styles.segment, index < filledCount && filledStyle]} />
          ))}
        </View>
      )}
      <AppText variant="caption" color="textMuted" style={styles.count}>
        {limit === Infinity ? formatCount(count, 'project') : `${count} of ${limit}`}
      </AppText>
      {hasMeter && (
        <Button variant="link" label="Upgrade" onPress={() => navigation.navigate('Upgrade', {})} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  meter: { flexDirection: 'row', gap: 3 },
  segment: { width: 18, height: 5, borderRadius: 3, backgroundColor: COLORS.divider },
  filled: { backgroundColor: COLORS.measurement },
  full: { backgroundColor: COLORS.warning },
  count: { flex: 1 },
});

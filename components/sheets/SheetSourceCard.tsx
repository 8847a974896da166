import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LockBadge } from '@/components/ui/LockBadge';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useIsTablet } from '@/hooks/app/useIsTablet';
import type { SheetSource } from '@/hooks/sheets/sources/SheetSource';

interface SheetSourceCardProps {
  source: SheetSource;
  isLocked: boolean;
  onPress: () => void;
}

export function SheetSourceCard({ source, isLocked, onPress }: SheetSourceCardProps): ReactElement {
  const isTile = useIsTablet();
  return (
    <Touchable
      aria-label={source.label}
      style={[styles.card, isTile && styles.tile]}
      onPress={onPress}
    >
      <View style={styles.icon}>
        <Icon name={source.icon} size={26} color="link" />
      </View>
      <View style={[styles.labels, !isTile && styles.fill]}>
        <AppText variant="label">{source.label}</AppText>
        <AppText variant="caption" color="textMuted">
          {source.description}
        </AppText>
      </View>
      {isLocked && (
        <View style={isTile && styles.tileBadge}>
          <LockBadge />
        </View>
      )}
      {!isTile && <Icon name="chevron-right" size={20} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    padding: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
  tile: {
    flexBasis: '30%',
    minHeight: 180,
    padding: SPACING.xl,
    flexDirection: 'column',
    alignItems: 'stretch',
  },
  tileBadge: { position: 'absolute', top: SPACING.xl, right: SPACING.xl },
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: COLORS.selection,
  },
  labels: { gap: 2 },
  fill: { flex: 1 },
});

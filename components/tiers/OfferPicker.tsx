import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { TIER_LABELS } from '@/core/tiers/tiers';
import type { UpgradeLogic } from '@/hooks/tiers/useUpgradeLogic';

export function OfferPicker({ logic }: { logic: UpgradeLogic }): ReactElement {
  const { offers, offersStatus, paidTier, selectedTier, selectTier } = logic;
  if (offersStatus === 'loading') {
    return <ActivityIndicator aria-label="Loading prices" color={COLORS.link} />;
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.row}>
      {offers.map(({ tier, price }) => (
        <Touchable
          key={tier}
          role="radio"
          aria-checked={tier === selectedTier}
          style={[styles.card, tier === selectedTier && styles.selected]}
          onPress={() => selectTier(tier)}
        >
          <AppText variant="label">{TIER_LABELS[tier]}</AppText>
          <AppText variant="caption" color={tier === paidTier ? 'measurement' : 'textMuted'}>
            {tier === paidTier ? 'Your plan' : (price ?? 'Not on sale yet')}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    gap: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.surface,
  },
  selected: { borderColor: COLORS.link, backgroundColor: COLORS.selection },
});

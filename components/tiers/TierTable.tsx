import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { COLORS, SPACING } from '@/constants/theme';
import {
  hasFeature,
  PROJECT_LIMITS,
  TIER_LABELS,
  type Feature,
  type Tier,
} from '@/core/tiers/tiers';

const TIERS = ['free', 'plus', 'pro'] as const;

/** `feature` stands for the row's group of features; a row without one is free. */
const FEATURE_ROWS: readonly { label: string; feature?: Feature }[] = [
  { label: 'Layers, scale pen, export' },
  { label: 'All pens, lasso, stencils', feature: 'allPens' },
  { label: 'Super ruler, triangle, protractor', feature: 'triangle' },
  { label: 'PDF markup', feature: 'pdfImport' },
  { label: 'Smart fill, perspective', feature: 'smartFill' },
  { label: 'Maps, 3D and AR', feature: 'maps' },
  { label: 'Folders, PSD and DXF', feature: 'psdExport' },
];

function InclusionMark({ tier, feature }: { tier: Tier; feature?: Feature }): ReactElement {
  const isIncluded = !feature || hasFeature(tier, feature);
  return (
    <View role="img" aria-label={`${isIncluded ? 'In' : 'Not in'} ${TIER_LABELS[tier]}`}>
      {isIncluded ? (
        <Icon name="check" size={20} color="measurement" />
      ) : (
        <Icon name="minus" size={14} color="textDisabled" />
      )}
    </View>
  );
}

export function TierTable({ selectedTier }: { selectedTier: Tier }): ReactElement {
  const renderRow = (label: string, renderCell: (tier: Tier) => ReactNode): ReactElement => (
    <View key={label} style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      {TIERS.map((tier) => (
        <View key={tier} style={[styles.cell, tier === selectedTier && styles.selected]}>
          {renderCell(tier)}
        </View>
      ))}
    </View>
  );
  return (
    <View style={styles.table}>
      {renderRow('', (tier) => (
        <AppText variant="compactLabel">{TIER_LABELS[tier]}</AppText>
      ))}
      {renderRow('Projects', (tier) => (
        <AppText>{PROJECT_LIMITS[tier] === Infinity ? '∞' : PROJECT_LIMITS[tier]}</AppText>
      ))}
      {FEATURE_ROWS.map(({ label, feature }) =>
        renderRow(label, (tier) => <InclusionMark tier={tier} feature={feature} />),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginTop: SPACING.sm },
  row: {
    minHeight: 40,
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: COLORS.divider,
  },
  label: { flex: 1, alignSelf: 'center', paddingVertical: SPACING.xs, fontSize: 14 },
  cell: { width: 52, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: COLORS.selection },
});

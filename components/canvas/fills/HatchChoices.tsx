import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrimitivesPreview } from '@/components/canvas/PreviewImage';
import { AppText } from '@/components/ui/AppText';
import { LockBadge } from '@/components/ui/LockBadge';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { getHatchSample, SAMPLE_BOUNDS } from '@/core/fills/hatches/getHatchSample';
import { HATCH_KINDS, HATCHES } from '@/core/fills/hatches/patterns';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';
import type { HatchKind } from '@/types/fills';

interface HatchChoiceProps {
  hatch: HatchKind | null;
  color: string;
  isSelected: boolean;
  onSelect: (hatch: HatchKind | null) => void;
}

function HatchChoice({ hatch, color, isSelected, onSelect }: HatchChoiceProps): ReactElement {
  const { isLocked, requireFeature } = useFeatureGate();
  const primitives = useMemo(() => getHatchSample(hatch, color), [hatch, color]);
  const label = hatch ? HATCHES[hatch].label : 'Plain';
  const feature = hatch ? 'hatches' : undefined;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => requireFeature(feature) && onSelect(hatch)}
      style={[styles.choice, isSelected && styles.selected]}
    >
      <PrimitivesPreview primitives={primitives} bounds={SAMPLE_BOUNDS} width={66} height={40} />
      <AppText variant="caption" numberOfLines={1}>
        {label}
      </AppText>
      {isLocked(feature) && <LockBadge style={styles.badge} />}
    </Touchable>
  );
}

interface HatchChoicesProps {
  value: HatchKind | null;
  color: string;
  onChange: (hatch: HatchKind | null) => void;
}

export function HatchChoices({ value, color, onChange }: HatchChoicesProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Hatch" style={styles.grid}>
      {[null, ...HATCH_KINDS].map((hatch) => (
        <HatchChoice
          key={hatch ?? 'plain'}
          hatch={hatch}
          color={color}
          isSelected={hatch === value}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    width: '25%',
    paddingVertical: SPACING.xs + 2,
    alignItems: 'center',
    gap: 2,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  badge: { position: 'absolute', top: 0, right: 0 },
  selected: { borderColor: COLORS.link, backgroundColor: COLORS.selection },
});

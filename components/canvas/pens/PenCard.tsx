import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PrimitivesPreview } from '@/components/canvas/PreviewImage';
import { AppText } from '@/components/ui/AppText';
import { LockBadge } from '@/components/ui/LockBadge';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { getElementPrimitives } from '@/core/elements/elements';
import { createStroke } from '@/core/elements/stroke';
import { createPenStyle, PENS } from '@/core/pens/pens';
import { useSettings } from '@/hooks/app/useApp';
import { usePen, usePenSettings } from '@/hooks/canvas/usePen';
import { useFeatureGate } from '@/hooks/tiers/useFeatureGate';
import type { PenKind } from '@/types/elements';

const SAMPLE_BOUNDS = { minX: -20, minY: -26, maxX: 320, maxY: 26 };
/** A broader sample would fill the card and show nothing of the pen's character. */
const MAX_SAMPLE_WIDTH_MM = 2.6;
/** A wave whose pressure rises and falls. */
const SAMPLE_POINTS = Array.from({ length: 61 }, (_, index) => {
  const angle = (index / 60) * Math.PI;
  return [index * 5, -11 * Math.sin(2 * angle), 0.1 + 0.8 * Math.sin(angle), index * 8];
}).flat();

export function PenCard({ kind }: { kind: PenKind }): ReactElement {
  const { pen, selectPen } = usePen();
  const { widthMm, opacity } = usePenSettings(kind);
  const color = useSettings((settings) => settings.color);
  const { isLocked, requireFeature } = useFeatureGate();
  const { label, feature } = PENS[kind];
  const primitives = useMemo(() => {
    const settings = { widthMm: Math.min(widthMm, MAX_SAMPLE_WIDTH_MM), opacity };
    const stroke = createStroke(createPenStyle(kind, settings, color), SAMPLE_POINTS, 0);
    return getElementPrimitives(stroke, { scaleRatio: null, units: 'mm' });
  }, [kind, widthMm, opacity, color]);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={kind === pen}
      onPress={() => requireFeature(feature) && selectPen(kind)}
      style={[styles.card, kind === pen && styles.selected]}
    >
      <View style={styles.sample}>
        <PrimitivesPreview primitives={primitives} bounds={SAMPLE_BOUNDS} width={148} height={25} />
      </View>
      <AppText
        variant="caption"
        color={kind === pen ? 'primary' : 'ink'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {isLocked(feature) && <LockBadge style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '49.5%',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 3,
    borderColor: COLORS.surface,
    backgroundColor: COLORS.paper,
  },
  selected: { borderColor: COLORS.link },
  sample: { alignItems: 'center' },
  label: { marginTop: -SPACING.xs, paddingBottom: 5, paddingHorizontal: SPACING.sm },
  badge: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});

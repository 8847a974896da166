import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, FLOATING_SHADOW, RADIUS } from '@/constants/theme';

import { Artwork } from './Artwork';

/** Three overlapping drawings, for an empty list. */
export function ArtworkStack(): ReactElement {
  return (
    <View aria-hidden style={styles.stack}>
      <Artwork name="gardenPlan" sidePx={320} style={[styles.card, styles.left]} />
      <Artwork name="elevation" sidePx={320} style={[styles.card, styles.right]} />
      <Artwork name="housePlan" sidePx={540} style={[styles.card, styles.front]} />
    </View>
  );
}

const rear = { width: 156, height: 164, opacity: 0.6 };

const styles = StyleSheet.create({
  stack: { width: 280, height: 200, alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', borderRadius: RADIUS.md, backgroundColor: COLORS.paper },
  left: { ...rear, transform: [{ translateX: -52 }, { translateY: 10 }, { rotate: '-9deg' }] },
  right: { ...rear, transform: [{ translateX: 52 }, { translateY: 10 }, { rotate: '8deg' }] },
  front: { ...FLOATING_SHADOW, width: 180, height: 188 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, SPACING } from '@/constants/theme';
import type { Stencil } from '@/types/stencils';

import { PREVIEW_SIZE, StencilPreview } from './StencilPreview';

const DISC_SIZE = 30;

interface StencilTileProps {
  name: string;
  caption: string;
  /** Null while it loads, which disables the tile. */
  stencil: Stencil | null;
  onPress: (stencil: Stencil) => void;
  /** An icon button on the picture's corner. */
  children?: ReactNode;
}

export function StencilTile(props: StencilTileProps): ReactElement {
  const { name, caption, stencil, onPress, children } = props;
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={name}
        accessibilityHint={caption}
        disabled={!stencil}
        onPress={() => stencil && onPress(stencil)}
        style={styles.button}
      >
        <StencilPreview stencil={stencil} />
        <AppText variant="caption" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {caption}
        </AppText>
      </Touchable>
      {children && (
        <View style={styles.corner}>
          <View style={styles.disc} />
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.33%',
    minWidth: PREVIEW_SIZE.width,
    paddingBottom: SPACING.md,
    alignItems: 'center',
  },
  button: { width: '100%', alignItems: 'center' },
  corner: {
    position: 'absolute',
    top: -SPACING.md,
    right: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    position: 'absolute',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    backgroundColor: COLORS.control,
  },
  name: { marginTop: SPACING.xs, paddingHorizontal: 2, textAlign: 'center' },
  caption: { fontSize: 11, textAlign: 'center' },
});

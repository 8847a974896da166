import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { Stencil } from '@/types/stencils';

import { PREVIEW_SIZE, StencilPreview } from './StencilPreview';

interface StencilTileProps {
  name: string;
  caption: string;
  /** Null while it loads, which disables the tile. */
  stencil: Stencil | null;
  onPress: (stencil: Stencil) => void;
  /** Controls below the caption. */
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
      {children}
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
  name: { marginTop: SPACING.xs, paddingHorizontal: 2, textAlign: 'center' },
  caption: { fontSize: 11, textAlign: 'center' },
});

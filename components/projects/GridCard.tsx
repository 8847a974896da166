import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

interface GridCardProps {
  name: string;
  openLabel: string;
  width: number;
  /** A square. */
  cover: ReactNode;
  menu: ReactNode;
  onOpen: () => void;
  /** Up to two lines below the name. */
  children: ReactNode;
}

export function GridCard(props: GridCardProps): ReactElement {
  const { name, openLabel, width, cover, menu, onOpen, children } = props;
  return (
    <View style={{ width }}>
      <Touchable aria-label={openLabel} onPress={onOpen}>
        {cover}
        <AppText variant="compactLabel" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
      </Touchable>
      <View style={styles.details}>{children}</View>
      <View style={[styles.menu, { top: width + SPACING.xs }]}>{menu}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { paddingTop: SPACING.sm, paddingBottom: 2, paddingRight: SPACING.xxl },
  details: { minHeight: TOUCH_TARGET_SIZE },
  menu: { position: 'absolute', right: -SPACING.sm },
});

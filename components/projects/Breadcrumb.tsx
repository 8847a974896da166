import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/app/useApp';

/** A screen's top bar: the path back to Projects, and the buttons in `children`. */
export function Breadcrumb(props: { folderName?: string; children: ReactNode }): ReactElement {
  const { folderName, children } = props;
  const navigation = useAppNavigation();
  return (
    <View style={styles.bar}>
      <Touchable aria-label="Back" style={styles.path} onPress={navigation.goBack}>
        <Icon name="chevron-left" />
        <AppText color="textMuted" numberOfLines={1} style={styles.text}>
          {folderName === undefined ? 'Projects' : `Projects › ${folderName}`}
        </AppText>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 6, paddingHorizontal: SPACING.xs, flexDirection: 'row' },
  path: {
    minHeight: TOUCH_TARGET_SIZE,
    marginRight: 'auto',
    paddingHorizontal: SPACING.xs,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});

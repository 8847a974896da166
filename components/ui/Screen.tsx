import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/app/useApp';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The charcoal ground of every screen but the canvas, inside the safe area. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.screen}>{children}</View>
    </SafeAreaView>
  );
}

interface ScreenHeaderProps {
  title?: string;
  /** A modal screen closes; any other goes back. */
  isModal?: boolean;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function ScreenHeader({ title, isModal, children }: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  header: {
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
});

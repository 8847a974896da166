import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import { useIsTablet } from '@/hooks/app/useIsTablet';

/** Below this height, the icon would push the fields under the keyboard. */
const ICON_MIN_HEIGHT = 800;

interface AuthFormProps {
  icon: IconName;
  iconColor?: keyof typeof COLORS;
  title: string;
  message: string;
  problem: string | null;
  /** Buttons, with the main one first. */
  actions: ReactNode;
  children?: ReactNode;
}

export function AuthForm(props: AuthFormProps): ReactElement {
  const { icon, iconColor = 'link', title, message, problem, actions, children } = props;
  const hasIcon = useWindowDimensions().height >= ICON_MIN_HEIGHT;
  const isShort = useIsShortScreen();
  const isTablet = useIsTablet();
  return (
    <FormScrollView isWide={isShort} isCentered={isTablet}>
      <View style={isShort ? styles.row : styles.column}>
        <View style={[styles.introduction, isShort && styles.narrowColumn]}>
          {hasIcon && (
            <View style={styles.iconTile}>
              <Icon name={icon} size={28} color={iconColor} />
            </View>
          )}
          <AppText role="heading" variant={isShort ? 'heading' : 'title'}>
            {title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
        </View>
        <View style={[styles.fields, isShort && styles.wideColumn]}>
          {children}
          {problem !== null && <Notice text={problem} />}
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: SPACING.sm,
    gap: SPACING.lg,
  },
  row: { flexDirection: 'row', gap: SPACING.xl },
  narrowColumn: { flex: 2 },
  wideColumn: { flex: 3, gap: SPACING.sm },
  fields: { gap: SPACING.lg },
  introduction: { marginBottom: SPACING.xs, gap: SPACING.sm },
  iconTile: {
    width: 56,
    height: 56,
    marginBottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
  message: { lineHeight: 23 },
  actions: { marginTop: SPACING.xs, gap: SPACING.md },
});

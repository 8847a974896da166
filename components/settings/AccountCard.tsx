import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import type { User } from '@/services/auth/Authentication';

function getDescription(user: User | null, isSignInAvailable: boolean): string {
  if (user) return user.isEmailVerified ? 'Signed in' : 'E-mail address not confirmed yet';
  return isSignInAvailable
    ? 'Sign in to keep your phone and tablet in sync.'
    : 'This version of Plumbleaf works offline only.';
}

export function AccountCard(): ReactElement {
  const { user, services } = useApp();
  const { isAvailable } = services.auth;
  const navigation = useAppNavigation();
  return (
    <View style={styles.card}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          {user ? (
            <AppText variant="heading" color="link">
              {user.email.charAt(0).toUpperCase()}
            </AppText>
          ) : (
            <Icon name="account-outline" color="link" />
          )}
        </View>
        <View style={styles.labels}>
          <AppText variant="label" numberOfLines={2}>
            {user?.email ?? 'Not signed in'}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {getDescription(user, isAvailable)}
          </AppText>
        </View>
      </View>
      {!user && isAvailable && (
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      )}
      {user && !user.isEmailVerified && (
        <Button
          variant="secondary"
          label="Confirm e-mail address"
          onPress={() => navigation.navigate('SignIn', { purpose: 'confirmEmail' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: COLORS.surface,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.selection,
  },
  labels: { flex: 1, gap: 2 },
});

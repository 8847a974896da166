import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormSection } from '@/components/ui/FormScrollView';
import { ListRow } from '@/components/ui/ListRow';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { useSignOut } from '@/hooks/auth/useSignOut';

export function AccountSection(): ReactElement | null {
  const { user } = useApp();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  if (!user) return null;
  return (
    <FormSection title="Account">
      <View>
        <ListRow
          icon="lock-outline"
          label="Change password"
          onPress={() => navigation.navigate('SignIn', { purpose: 'setPassword' })}
        />
        <ListRow icon="logout" label="Sign out" onPress={signOut} />
        <ListRow
          icon="account-remove-outline"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </FormSection>
  );
}

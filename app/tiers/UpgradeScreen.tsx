import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfferPicker } from '@/components/tiers/OfferPicker';
import { PurchaseFooter } from '@/components/tiers/PurchaseFooter';
import { TierTable } from '@/components/tiers/TierTable';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useIsShortScreen } from '@/hooks/app/useIsShortScreen';
import { useIsTablet } from '@/hooks/app/useIsTablet';
import { useUpgradeLogic } from '@/hooks/tiers/useUpgradeLogic';
import type { RootStackParams } from '@/types/navigation';

export function UpgradeScreen({
  route,
}: StackScreenProps<RootStackParams, 'Upgrade'>): ReactElement {
  const logic = useUpgradeLogic(route.params.reason);
  const isShort = useIsShortScreen();
  const isTablet = useIsTablet();
  const purchase = (
    <>
      <OfferPicker logic={logic} />
      <PurchaseFooter logic={logic} />
    </>
  );
  return (
    <Screen>
      <ScreenHeader isModal>
        <Button
          variant="link"
          label="Restore"
          isBusy={logic.pendingRequest === 'restore'}
          isDisabled={logic.pendingRequest === 'purchase'}
          onPress={logic.restorePurchase}
        />
      </ScreenHeader>
      <View style={styles.body}>
        <FormScrollView isCentered={isTablet} footer={isShort || isTablet ? undefined : purchase}>
          <View style={styles.group}>
            <AppText role="heading" variant="title" style={styles.title}>
              {logic.title}
            </AppText>
            <AppText color="textMuted">{logic.subtitle}</AppText>
            <TierTable selectedTier={logic.selectedTier} />
          </View>
          {isTablet && <View style={styles.purchase}>{purchase}</View>}
        </FormScrollView>
        {isShort && (
          <View style={styles.sidePanel}>
            <FormScrollView>
              <View style={styles.group}>{purchase}</View>
            </FormScrollView>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  sidePanel: { width: '46%' },
  group: { gap: SPACING.sm },
  purchase: { gap: SPACING.md },
  title: { fontSize: 26 },
});

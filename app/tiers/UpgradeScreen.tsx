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
import { useUpgradeLogic } from '@/hooks/tiers/useUpgradeLogic';
import type { RootStackParams } from '@/types/navigation';

export function UpgradeScreen({
  route,
}: StackScreenProps<RootStackParams, 'Upgrade'>): ReactElement {
  const logic = useUpgradeLogic(route.params.reason);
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
      <FormScrollView footer={<PurchaseFooter logic={logic} />}>
        <View style={styles.comparison}>
          <AppText role="heading" variant="title" style={styles.title}>
            {logic.title}
          </AppText>
          <AppText color="textMuted">{logic.subtitle}</AppText>
          <TierTable selectedTier={logic.selectedTier} />
        </View>
        <OfferPicker logic={logic} />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ comparison: { gap: SPACING.sm }, title: { fontSize: 26 } });

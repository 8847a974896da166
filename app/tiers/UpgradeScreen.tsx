import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** Below this height, a pinned button would be in view without the plans that it buys. */
const PINNED_FOOTER_MIN_HEIGHT = 800;

export function UpgradeScreen({
  route,
}: StackScreenProps<RootStackParams, 'Upgrade'>): ReactElement {
  const logic = useUpgradeLogic(route.params.reason);
  const isFooterPinned = useWindowDimensions().height >= PINNED_FOOTER_MIN_HEIGHT;
  const footer = <PurchaseFooter logic={logic} />;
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
      <FormScrollView footer={isFooterPinned ? footer : undefined}>
        <View style={styles.group}>
          <AppText role="heading" variant="title" style={styles.title}>
            {logic.title}
          </AppText>
          <AppText color="textMuted">{logic.subtitle}</AppText>
          <TierTable selectedTier={logic.selectedTier} />
        </View>
        <OfferPicker logic={logic} />
        {!isFooterPinned && <View style={styles.group}>{footer}</View>}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm }, title: { fontSize: 26 } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TIER_LABELS } from '@/core/tiers/tiers';
import type { UpgradeLogic } from '@/hooks/tiers/useUpgradeLogic';

export function PurchaseFooter({ logic }: { logic: UpgradeLogic }): ReactElement {
  const { problem, offersStatus, selectedOffer, canPurchase, pendingRequest } = logic;
  const offer = canPurchase ? selectedOffer : undefined;
  const hasTrial = offer !== undefined && offer.trialDayCount > 0;
  return (
    <>
      {problem !== null && <Notice text={problem} />}
      {offersStatus === 'failed' && (
        <Button variant="secondary" label="Try again" onPress={logic.reloadOffers} />
      )}
      {hasTrial && (
        <AppText variant="caption" color="textMuted" style={styles.terms}>
          {offer.trialDayCount} days free, with no payment details.
        </AppText>
      )}
      {offer && (
        <Button
          label={hasTrial ? 'Start free trial' : `Subscribe to ${TIER_LABELS[offer.tier]}`}
          isBusy={pendingRequest === 'purchase'}
          isDisabled={pendingRequest === 'restore'}
          onPress={() => logic.purchaseOffer(offer)}
        />
      )}
      <AppText variant="caption" color="textMuted" style={styles.terms}>
        Your drawings stay yours on every plan.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ terms: { textAlign: 'center' } });

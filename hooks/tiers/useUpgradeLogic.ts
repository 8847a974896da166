import { useCallback, useState } from 'react';

import type { PaidTier } from '@/core/tiers/entitlement';
import { PROJECT_LIMITS, TIER_LABELS, type Tier } from '@/core/tiers/tiers';
import { getUpgradePrompt } from '@/core/tiers/upgradePrompt';
import { useApp, useAppNavigation, useLibraryState } from '@/hooks/app/useApp';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import type { BillingOutcome, Offer } from '@/services/billing/Billing';

import { useTier } from './useFeatureGate';

const FAILURE_MESSAGES: Readonly<Record<Exclude<BillingOutcome, 'success'>, string>> = {
  cancelled: 'Cancelled. You have not been charged.',
  unreachable: "Couldn't reach the store. Check your connection and try again.",
  refused: 'The store declined this. Check your payment method and try again.',
  unavailable: "Subscriptions aren't available in this version of Plumbleaf.",
};

type BillingRequest = 'purchase' | 'restore';

export interface UpgradeLogic {
  readonly title: string;
  readonly subtitle: string;
  readonly currentTier: Tier;
  readonly selectedTier: PaidTier;
  readonly offersStatus: 'loading' | 'failed' | 'ready';
  readonly offers: readonly Offer[];
  readonly selectedOffer: Offer | undefined;
  readonly pendingRequest: BillingRequest | null;
  readonly problem: string | null;
  selectTier(tier: PaidTier): void;
  reloadOffers(): void;
  purchaseOffer(offer: Offer): Promise<void>;
  restorePurchase(): Promise<void>;
}

export function useUpgradeLogic(reason: string | undefined): UpgradeLogic {
  const { services, entitlementStore, refreshEntitlement, feedback } = useApp();
  const { billing } = services;
  const navigation = useAppNavigation();
  const currentTier = useTier();
  const projectCount = useLibraryState(
    (state) => Object.values(state.projects).filter(({ deletedAt }) => deletedAt === null).length,
  );
  const { title, suggestedTier } = getUpgradePrompt(reason, currentTier, projectCount);
  const [selectedTier, selectTier] = useState(suggestedTier);
  const [pendingRequest, setPendingRequest] = useState<BillingRequest | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const offersState = useAsyncValue(useCallback(() => billing.getOffers(), [billing]));
  const offers = offersState.status === 'ready' ? offersState.value : [];

  /** Resolves to the problem to show, or to null once the user has a paid plan. */
  async function applyOutcome(outcome: BillingOutcome): Promise<string | null> {
    if (outcome !== 'success') return FAILURE_MESSAGES[outcome];
    if (!(await refreshEntitlement())) {
      return "Couldn't confirm your plan. Tap Restore when you are back online.";
    }
    const { tier } = entitlementStore.getState();
    if (tier === 'free') return 'No active subscription was found.';
    feedback.showMessage({ text: `You now have Plumbleaf ${TIER_LABELS[tier]}.` });
    if (navigation.isFocused()) navigation.goBack();
    return null;
  }

  async function sendRequest(
    request: BillingRequest,
    send: () => Promise<BillingOutcome>,
  ): Promise<void> {
    setPendingRequest(request);
    setProblem(null);
    setProblem(await send().then(applyOutcome, () => FAILURE_MESSAGES.unreachable));
    setPendingRequest(null);
  }

  return {
    title,
    subtitle:
      reason === 'projectLimit' && currentTier !== 'pro'
        ? `You have ${projectCount} of ${PROJECT_LIMITS[currentTier]} projects. Upgrade, or delete some you no longer need.`
        : 'One subscription for your phone and tablet.',
    currentTier,
    selectedTier,
    offersStatus: offersState.status,
    offers,
    selectedOffer: offers.find((offer) => offer.tier === selectedTier),
    pendingRequest,
    problem: problem ?? (offersState.status === 'failed' ? FAILURE_MESSAGES.unreachable : null),
    selectTier,
    reloadOffers() {
      setProblem(null);
      offersState.retry();
    },
    purchaseOffer: ({ tier, trialDayCount }) =>
      sendRequest('purchase', () => billing.purchase(tier, trialDayCount > 0)),
    restorePurchase: () => sendRequest('restore', () => billing.restore()),
  };
}

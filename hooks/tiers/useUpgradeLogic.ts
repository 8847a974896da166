import { format } from 'date-fns/format';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import type { PaidTier } from '@/core/tiers/entitlement';
import { includesTier, PROJECT_LIMITS, TIER_LABELS, type Tier } from '@/core/tiers/tiers';
import { getUpgradePrompt } from '@/core/tiers/upgradePrompt';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';
import { useAsyncValue } from '@/hooks/app/useAsyncValue';
import { useSignInGate } from '@/hooks/auth/useSignInGate';
import { useActiveProjects } from '@/hooks/projects/useActiveProjects';
import type { BillingOutcome, Offer } from '@/services/billing/Billing';

const FAILURE_MESSAGES: Readonly<Record<Exclude<BillingOutcome, 'success'>, string>> = {
  cancelled: 'Cancelled. You have not been charged.',
  unreachable: "Couldn't reach the store. Check your connection and try again.",
  refused: 'The store declined this. Check your payment method and try again.',
  unavailable: "Purchases aren't available in this version of Plumbleaf.",
};

type BillingRequest = Offer | 'restore';

export interface UpgradeLogic {
  readonly title: string;
  readonly subtitle: string;
  /** The current tier, unless that is a trial. */
  readonly paidTier: Tier;
  readonly selectedTier: PaidTier;
  readonly offersStatus: 'loading' | 'failed' | 'ready';
  readonly offers: readonly Offer[];
  readonly selectedOffer: Offer | undefined;
  /** False when the user already pays for the selected tier or a higher one. */
  readonly canPurchase: boolean;
  readonly pendingRequest: 'purchase' | 'restore' | null;
  readonly problem: string | null;
  selectTier(tier: PaidTier): void;
  reloadOffers(): void;
  purchaseOffer(offer: Offer): void;
  restorePurchase(): void;
}

export function useUpgradeLogic(reason: string | undefined): UpgradeLogic {
  const { services, entitlementStore, refreshEntitlement, feedback } = useApp();
  const { billing } = services;
  const navigation = useAppNavigation();
  const entitlement = useStore(entitlementStore);
  const currentTier = entitlement.tier;
  const paidTier = entitlement.source === 'trial' ? 'free' : currentTier;
  const projectCount = useActiveProjects().length;
  const { title, suggestedTier } = getUpgradePrompt(reason, currentTier, projectCount);
  const [selectedTier, selectTier] = useState(suggestedTier);
  const [pendingRequest, setPendingRequest] = useState<UpgradeLogic['pendingRequest']>(null);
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

  async function sendRequest(request: BillingRequest): Promise<string | null> {
    if (request === 'restore') return applyOutcome(await billing.restore());
    const isTrial = request.trialDayCount > 0;
    const outcome = await billing.purchase(request.tier, isTrial);
    if (!isTrial || outcome !== 'refused') return applyOutcome(outcome);
    // A trial involves no payment. Another device may have used it since the offers loaded.
    offersState.retry();
    return 'The free trial was declined. This account may have used it already.';
  }

  /** The offer was chosen while signed out, and the account may own it or have used its trial. */
  async function resumeRequest(request: BillingRequest): Promise<string | null> {
    offersState.retry();
    if (request === 'restore') return sendRequest(request);
    const { tier } = await billing.currentEntitlement();
    if (includesTier(tier, request.tier)) return applyOutcome('success');
    const offer = (await billing.getOffers()).find((each) => each.tier === request.tier);
    const isSameOffer = offer?.trialDayCount === request.trialDayCount;
    return isSameOffer ? sendRequest(request) : 'This account has no free trial left.';
  }

  async function runRequest(request: BillingRequest, send = sendRequest): Promise<void> {
    setPendingRequest(request === 'restore' ? 'restore' : 'purchase');
    setProblem(null);
    setProblem(await send(request).catch(() => FAILURE_MESSAGES.unreachable));
    setPendingRequest(null);
  }

  const requireUser = useSignInGate<BillingRequest>((request) =>
    runRequest(request, resumeRequest),
  );

  function startRequest(request: BillingRequest): void {
    if (requireUser(request)) void runRequest(request);
  }

  function getSubtitle(): string {
    if (reason === 'projectLimit' && currentTier !== 'pro') {
      return `You have ${projectCount} of ${PROJECT_LIMITS[currentTier]} projects. Upgrade, or delete some you no longer need.`;
    }
    return entitlement.source === 'trial' && entitlement.expiresAt !== null
      ? `Your free trial ends on ${format(entitlement.expiresAt, 'd MMMM')}.`
      : 'One subscription for your phone and tablet.';
  }

  return {
    title,
    subtitle: getSubtitle(),
    paidTier,
    selectedTier,
    offersStatus: offersState.status,
    offers,
    selectedOffer: offers.find((offer) => offer.tier === selectedTier),
    canPurchase: !includesTier(paidTier, selectedTier),
    pendingRequest,
    problem: problem ?? (offersState.status === 'failed' ? FAILURE_MESSAGES.unreachable : null),
    selectTier,
    reloadOffers() {
      setProblem(null);
      offersState.retry();
    },
    purchaseOffer: startRequest,
    restorePurchase: () => startRequest('restore'),
  };
}

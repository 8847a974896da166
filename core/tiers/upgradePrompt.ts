import { FEATURES, PROJECT_LIMITS, TIER_LABELS, type Feature, type Tier } from './tiers';

interface UpgradePrompt {
  readonly title: string;
  readonly suggestedTier: Exclude<Tier, 'free'>;
}

/** `reason` is a key of FEATURES, "projectLimit", or undefined when the user came on their own. */
export function getUpgradePrompt(
  reason: string | undefined,
  tier: Tier,
  projectCount: number,
): UpgradePrompt {
  if (tier === 'pro') return { title: 'You have Pro', suggestedTier: 'pro' };
  if (reason !== undefined && reason in FEATURES) {
    const { label, tier: suggestedTier } = FEATURES[reason as Feature];
    return { title: `${label} is part of ${TIER_LABELS[suggestedTier]}`, suggestedTier };
  }
  const suggestedTier = tier === 'free' && projectCount < PROJECT_LIMITS.plus ? 'plus' : 'pro';
  const title = reason === 'projectLimit' ? 'Make room for more projects' : 'Choose your plan';
  return { title, suggestedTier };
}

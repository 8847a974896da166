import { useStore } from 'zustand';

import { hasFeature, type Feature, type Tier } from '@/core/tiers/tiers';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';

export function useTier(): Tier {
  return useStore(useApp().entitlementStore, (entitlement) => entitlement.tier);
}

interface FeatureGate {
  /** An undefined feature is free. */
  isLocked(feature: Feature | undefined): boolean;
  /** Returns true when the tier includes `feature`. Otherwise opens Upgrade and returns false. */
  requireFeature(feature: Feature | undefined): boolean;
}

export function useFeatureGate(): FeatureGate {
  const tier = useTier();
  const navigation = useAppNavigation();
  const isLocked: FeatureGate['isLocked'] = (feature) =>
    feature !== undefined && !hasFeature(tier, feature);
  return {
    isLocked,
    requireFeature(feature) {
      if (!isLocked(feature)) return true;
      navigation.navigate('Upgrade', { reason: feature });
      return false;
    },
  };
}

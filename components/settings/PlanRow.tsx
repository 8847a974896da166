import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { TIER_LABELS } from '@/core/tiers/tiers';
import { useApp, useAppNavigation } from '@/hooks/app/useApp';

export function PlanRow(): ReactElement {
  const navigation = useAppNavigation();
  const { tier, source, expiresAt } = useStore(useApp().entitlementStore);
  const isTrial = source === 'trial' && expiresAt !== null;
  return (
    <ListRow
      label="Plan"
      description={isTrial ? `Free trial until ${format(expiresAt, 'd MMM yyyy')}` : undefined}
      value={TIER_LABELS[tier]}
      onPress={() => navigation.navigate('Upgrade', {})}
    />
  );
}

import { hasFeature, type Tier } from '@/core/tiers/tiers';
import type { PenKind } from '@/types/elements';

import { PENS } from './pens';

/** Returns `pen`, or the technical pen while `tier` does not include it. */
export function getUsablePen(pen: PenKind, tier: Tier): PenKind {
  const { feature } = PENS[pen];
  return feature && !hasFeature(tier, feature) ? 'technical' : pen;
}

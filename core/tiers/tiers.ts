export type Tier = 'free' | 'plus' | 'pro';

const TIER_RANKS: Readonly<Record<Tier, number>> = { free: 0, plus: 1, pro: 2 };

export const TIER_LABELS: Readonly<Record<Tier, string>> = {
  free: 'Free',
  plus: 'Plus',
  pro: 'Pro',
};

export const PROJECT_LIMITS: Readonly<Record<Tier, number>> = { free: 5, plus: 20, pro: Infinity };

/** The one table that decides every gate. Whatever is not listed is free. */
export const FEATURES = {
  allPens: { tier: 'plus', label: 'The full pen set' },
  lasso: { tier: 'plus', label: 'Magic lasso' },
  superRuler: { tier: 'plus', label: 'Super ruler' },
  triangle: { tier: 'plus', label: 'Triangle' },
  protractor: { tier: 'plus', label: 'Protractor' },
  stencils: { tier: 'plus', label: 'The stencil library' },
  pdfImport: { tier: 'plus', label: 'PDF markup' },
  revisionMarkup: { tier: 'plus', label: 'Revision markup' },
  photoRectification: { tier: 'plus', label: 'Photo rectification' },
  folders: { tier: 'pro', label: 'Filing in folders' },
  perspective: { tier: 'pro', label: 'Perspective drawing' },
  maps: { tier: 'pro', label: 'Drawing over maps' },
  smartFill: { tier: 'pro', label: 'Smart fill' },
  hatches: { tier: 'pro', label: 'Hatching' },
  areaSchedule: { tier: 'pro', label: 'The area schedule' },
  arPerspectiveFinder: { tier: 'pro', label: 'AR perspective finder' },
  arSketchWalk: { tier: 'pro', label: 'AR sketch walk' },
  models: { tier: 'pro', label: 'Sketching over 3D models' },
  psdExport: { tier: 'pro', label: 'PSD export' },
  dxfExport: { tier: 'pro', label: 'DXF export' },
} as const satisfies Record<string, { tier: Tier; label: string }>;

export type Feature = keyof typeof FEATURES;

export function includesTier(tier: Tier, requiredTier: Tier): boolean {
  return TIER_RANKS[tier] >= TIER_RANKS[requiredTier];
}

export function hasFeature(tier: Tier, feature: Feature): boolean {
  return includesTier(tier, FEATURES[feature].tier);
}

import { hasFeature } from '@/core/tiers/tiers';

import { createReopenModelAction } from './modelAction';

it.each([
  ['free', false],
  ['plus', false],
  ['pro', true],
])('allows reopening a 3D view on %s: %s', (tier, expected) => {
  const { feature } = createReopenModelAction({ sheet: { underlay: { model: {} } } });
  expect(hasFeature(tier, feature)).toBe(expected);
});

it('offers nothing on a sheet without a model', () => {
  expect(createReopenModelAction({ sheet: { underlay: { type: 'image' } } })).toBeNull();
});

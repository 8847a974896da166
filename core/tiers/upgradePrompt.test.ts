import { getUpgradePrompt } from './upgradePrompt';

it('names a locked feature and its tier', () => {
  const expected = { title: 'Smart fill is part of Pro', suggestedTier: 'pro' };
  expect(getUpgradePrompt('smartFill', 'free', 0)).toEqual(expected);
});

it.each([
  ['free', 5, 'plus'],
  ['free', 20, 'pro'],
  ['plus', 20, 'pro'],
] as const)('suggests a tier with room for a %s user with %i projects', (tier, count, expected) => {
  expect(getUpgradePrompt('projectLimit', tier, count).suggestedTier).toBe(expected);
});

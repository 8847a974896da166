import { matchesWordStems } from './matchesWordStems';

it('finds a name with accents from a query without them', () => {
  expect(matchesWordStems('Café table', 'cafe tables')).toBe(true);
});

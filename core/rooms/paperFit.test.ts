import { createTestSheet } from '@/testing/createToolDriver';
import { createTestRoom, L_READINGS } from '@/testing/draftingFixtures';

import { getPaperFit } from './paperFit';

const ROOM = createTestRoom(L_READINGS, { start: { x: 1900, y: 100 } });

it('offers a start that brings a room back onto the paper', () => {
  const sheet = createTestSheet({ paper: { widthMm: 210, heightMm: 297 } });
  const { centeredStart } = getPaperFit(ROOM, sheet);
  expect(getPaperFit({ ...ROOM, start: centeredStart }, sheet).state).toBe('within');
});

it('reports a room that is larger than the paper', () => {
  const sheet = createTestSheet({ paper: { widthMm: 50, heightMm: 50 } });
  expect(getPaperFit(ROOM, sheet).state).toBe('tooLarge');
});

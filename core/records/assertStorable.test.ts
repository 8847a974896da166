import { createElementEdit } from '@/core/document/operations';
import { createLineStroke } from '@/testing/createSelectionDriver';
import { createTestNote, createTestRoom } from '@/testing/draftingFixtures';

import { assertStorable } from './assertStorable';

it('accepts a valid element', () => {
  const step = [createElementEdit('layer', [], [createTestNote('Hall')])];
  expect(() => assertStorable(step)).not.toThrow();
});

it.each([
  ['a room without walls', createTestRoom([])],
  ['a stroke with a coordinate that is NaN', createLineStroke(0, 0, NaN, 0)],
])('rejects %s', (_, element) => {
  expect(() => assertStorable([createElementEdit('layer', [], [element])])).toThrow();
});

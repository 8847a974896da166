import { createTestNote, getTextPrimitives, getTexts } from '@/testing/draftingFixtures';

import { noteDefinition } from './note';

it('draws each line, whichever line break was typed', () => {
  expect(getTexts(createTestNote('Oak\r\nfloor\n\nКухня'))).toEqual(['Oak', 'floor', '', 'Кухня']);
});

it('wraps a long line between words', () => {
  const note = createTestNote('Replace the window frame', { maxLineLength: 12 });
  expect(getTexts(note)).toEqual(['Replace the', 'window frame']);
});

it('moves a long word to the next line instead of splitting it', () => {
  const note = createTestNote('New waterproofing', { maxLineLength: 14 });
  expect(getTexts(note)).toEqual(['New', 'waterproofing']);
});

it('stays readable, and on the mirrored side, when flipped left to right', () => {
  const note = createTestNote('Oak', { leaderTip: { x: 0, y: 50 } });
  expect(noteDefinition.transform(note, [-1, 0, 0, 1, 500, 0])).toMatchObject({
    angleRadians: expect.closeTo(0),
    align: 'right',
    position: { x: 400, y: 100 },
    leaderTip: { x: 500, y: 50 },
  });
});

it('keeps its lines in order, in the mirrored area, when flipped top to bottom', () => {
  const flipped = noteDefinition.transform(createTestNote('Oak\nfloor'), [1, 0, 0, -1, 0, 0]);
  const actual = getTextPrimitives(flipped).map(({ text, y }) => [text, Math.round(y)]);
  expect(actual).toEqual([
    ['Oak', -135],
    ['floor', -87],
  ]);
});

it('keeps its size on paper when the drawing is resized', () => {
  const resized = noteDefinition.transform(createTestNote('Oak'), [2, 0, 0, 2, 0, 0]);
  expect(resized).toMatchObject({ position: { x: 200, y: 200 }, textSizeMm: 3.5 });
});

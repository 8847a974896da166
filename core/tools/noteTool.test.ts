import { createToolDriver } from '@/testing/createToolDriver';
import { createSheetWith, createTestNote } from '@/testing/draftingFixtures';

import { createNoteTool } from './noteTool';

const NOTE = createTestNote('Oak floor', { leaderTip: { x: 0, y: 200 } });

function createDriver() {
  const onEdit = jest.fn();
  const sheet = createSheetWith([NOTE]);
  return { ...createToolDriver(createNoteTool({ onEdit }), sheet), onEdit };
}

it('starts a note where the user taps', () => {
  const { drag, onEdit } = createDriver();
  drag([600, 500]);
  expect(onEdit.mock.calls).toMatchObject([[{ text: '', position: { x: 600, y: 500 } }]]);
});

it('draws a leader from its tip, with the text running away from it', () => {
  const { drag, onEdit } = createDriver();
  drag([600, 500], [450, 420]);
  const expected = { leaderTip: { x: 600, y: 500 }, position: { x: 450, y: 420 }, align: 'right' };
  expect(onEdit.mock.calls).toMatchObject([[expected]]);
});

it('edits a note that is tapped', () => {
  const { drag, onEdit } = createDriver();
  drag([150, 100]);
  expect(onEdit).toHaveBeenCalledWith(NOTE);
});

it('moves the text and keeps the leader on its target', () => {
  const { drag, getElements } = createDriver();
  drag([150, 100], [180, 60]);
  expect(getElements()).toEqual([{ ...NOTE, position: { x: 130, y: 60 } }]);
});

it('moves the tip of the leader', () => {
  const { drag, getElements } = createDriver();
  drag([2, 200], [22, 260]);
  expect(getElements()).toEqual([{ ...NOTE, leaderTip: { x: 20, y: 260 } }]);
});

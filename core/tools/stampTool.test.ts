import { stampDefinition } from '@/core/elements/stamp';
import { createToolDriver } from '@/testing/createToolDriver';
import { getTexts } from '@/testing/draftingFixtures';

import { createStampTool } from './stampTool';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 2, 4, 23, 30) }));

function placeStamp() {
  const driver = createToolDriver(createStampTool('Approved'));
  driver.drag([300, 200]);
  return { ...driver, stamp: driver.getElements()[0] };
}

it('stamps its wording with the local date', () => {
  expect(getTexts(placeStamp().stamp)).toEqual(['APPROVED', '4 MAR 2027']);
});

it('moves a stamp that is dragged', () => {
  const { drag, getElements } = placeStamp();
  drag([310, 195], [410, 295]);
  expect(getElements()).toMatchObject([{ center: { x: 400, y: 300 } }]);
});

it('is not duplicated by an undo during its drag', () => {
  const { drag, pointerDown, pointerUp, editor, getElements } = placeStamp();
  drag([2000, 200]);
  pointerDown(300, 200);
  editor.undo();
  pointerUp(350, 250);
  expect(getElements().map(({ center }) => center.x)).toEqual([350, 2000]);
});

it('stays readable when mirrored', () => {
  const actual = stampDefinition.transform(placeStamp().stamp, [-1, 0, 0, 1, 0, 0]);
  expect(actual).toMatchObject({ center: { x: -300, y: 200 }, angleRadians: expect.closeTo(0) });
});

it('can be stored', () => {
  expect(stampDefinition.schema.validate(placeStamp().stamp).error).toBeUndefined();
});

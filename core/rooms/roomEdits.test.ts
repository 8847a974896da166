import { createTestRoom, L_READINGS, toPoints } from '@/testing/draftingFixtures';

import { formatWallDirection, parseTurnDegrees } from './directions';
import { getRoomOutline } from './outline';
import {
  addClosingWall,
  canAddClosingWall,
  deleteReading,
  getTurnedDirection,
  setReading,
} from './roomEdits';

const RIGHT = { x: 1, y: 0 };
const THREE_WALLS = createTestRoom([
  [400, 0],
  [0, 300],
  [-100, 0],
]);

it('moves the walls that follow a corrected reading', () => {
  const { corners } = getRoomOutline(setReading(THREE_WALLS, 0, RIGHT, 450));
  expect(corners).toEqual(
    toPoints([
      [0, 0],
      [450, 0],
      [450, 300],
      [350, 300],
    ]),
  );
});

it('moves the walls that follow a deleted reading', () => {
  const { corners } = getRoomOutline(deleteReading(THREE_WALLS, 0));
  expect(corners).toEqual(
    toPoints([
      [0, 0],
      [0, 300],
      [-100, 300],
    ]),
  );
});

it('asks again about the closing error after a correction', () => {
  const room = createTestRoom(L_READINGS, { isErrorAccepted: true });
  expect(getRoomOutline(setReading(room, 0, RIGHT, 505)).state).toBe('returned');
});

it('refuses a wall that goes back along the last one', () => {
  expect(() => setReading(THREE_WALLS, 3, RIGHT, 50)).toThrow('goes back along the last wall');
});

it('measures a 45° wall along the wall', () => {
  const { vector } = setReading(THREE_WALLS, 3, { x: -1, y: -1 }, 200).walls[3];
  expect(vector).toEqual({ x: expect.closeTo(-141.421, 3), y: expect.closeTo(-141.421, 3) });
});

it('turns right from the wall before', () => {
  expect(formatWallDirection(getTurnedDirection(THREE_WALLS, 2, 30))).toBe('240°');
});

it.each(['', '.', '1.2.3', '180'])('refuses the turn “%s”', (text) => {
  expect(() => parseTurnDegrees(text)).toThrow('Enter a turn');
});

it('closes a room with the wall that was not measured', () => {
  const room = addClosingWall(
    createTestRoom([
      [400, 0],
      [0, 300],
    ]),
  );
  expect(getRoomOutline(room).areaPx).toBeCloseTo(60_000, 6);
});

it.each([
  ['turns a corner', [0, 300], true],
  ['continues straight on', [200, 0], false],
  ['ends at the start', [-400, 0], false],
])('decides whether a closing wall can follow a second wall that %s', (_, reading, expected) => {
  expect(canAddClosingWall(createTestRoom([[400, 0], reading]))).toBe(expected);
});

import { createToolDriver } from '@/testing/createToolDriver';
import { createSheetWith, createTestRoom, L_READINGS } from '@/testing/draftingFixtures';

import { createRoomTool } from './roomTool';

const CLOSED_ROOM = createTestRoom(L_READINGS);
const OPEN_ROOM = createTestRoom(L_READINGS.slice(0, 2));

/** Returns the rooms that a tap opens. */
function tapSheet(point, room, options = {}) {
  const onOpen = jest.fn();
  const tool = createRoomTool({ wallThicknessMm: 200, onOpen, ...options });
  createToolDriver(tool, createSheetWith([room])).drag(point);
  return onOpen.mock.calls.flat();
}

it('starts the next room at the tap, with the real wall thickness', () => {
  const expected = { name: 'Room 2', start: { x: 900, y: 50 }, walls: [], wallThicknessPx: 20 };
  expect(tapSheet([900, 50], CLOSED_ROOM)).toMatchObject([expected]);
});

it('reopens a room that is tapped inside', () => {
  expect(tapSheet([60, 60], CLOSED_ROOM)).toEqual([CLOSED_ROOM]);
});

it('reopens an unfinished room at its last corner', () => {
  expect(tapSheet([500, 200], OPEN_ROOM)).toEqual([OPEN_ROOM]);
});

it('starts a neighbor exactly on the other side of a wall', () => {
  expect(tapSheet([523, 3], CLOSED_ROOM)).toMatchObject([{ start: { x: 520, y: 0 }, walls: [] }]);
});

it('ignores a stray tap while a room is half measured', () => {
  expect(tapSheet([900, 50], OPEN_ROOM, { active: { room: OPEN_ROOM, wallIndex: 2 } })).toEqual([]);
});

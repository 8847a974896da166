import { createSheetWith, createTestRoom, L_READINGS } from '@/testing/draftingFixtures';
import { runInSlices } from '@/utils/runInSlices';

import { findWalls } from './walls';

const IDENTITY = [1, 0, 0, 1, 0, 0] as const;

const findRoomWalls = (room) => runInSlices(findWalls(createSheetWith([room]), IDENTITY));

it('raises each wall of a measured room', async () => {
  expect(await findRoomWalls(createTestRoom(L_READINGS))).toHaveLength(L_READINGS.length);
});

it('leaves out the opening in a measured wall', async () => {
  const walls = [{ vector: { x: 400, y: 0 }, openings: [[200, 300]] }];
  const actual = await findRoomWalls(createTestRoom([], { walls }));
  expect(actual.flat().map(({ x }) => x)).toEqual([0, 200, 300, 400]);
});

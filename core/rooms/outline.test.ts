import { createTestRoom, L_READINGS, toPoints } from '@/testing/draftingFixtures';

import { getRoomOutline } from './outline';
import { getRoomStatus } from './roomStatus';

const SHORT_BY_3_CM = [
  [400, 0],
  [0, 300],
  [-397, 0],
  [0, -300],
];

function getStatusText(readings, properties) {
  return getRoomStatus(getRoomOutline(createTestRoom(readings, properties)), 100, 'm').text;
}

it('closes an L-shaped room with its exact area', () => {
  expect(getStatusText(L_READINGS)).toBe('Area 16.00 m²');
});

it('gives an open room the distance to its start, and no area', () => {
  expect(
    getStatusText([
      [400, 0],
      [0, 300],
    ]),
  ).toBe('5.00 m from start');
});

it('shows the closing error when the outline returns near its start', () => {
  expect(getStatusText(SHORT_BY_3_CM)).toBe('Closing error 30 mm');
});

it('shows a closing error of one millimeter', () => {
  expect(
    getStatusText([
      [400, 0],
      [0, 300],
      [-399.9, 0],
      [0, -300],
    ]),
  ).toBe('Closing error 1 mm');
});

it('shares an accepted error between opposite walls, and keeps right angles', () => {
  const { corners } = getRoomOutline(createTestRoom(SHORT_BY_3_CM, { isErrorAccepted: true }));
  const width = expect.closeTo(398.5, 1);
  const expected = [
    [0, 0],
    [width, 0],
    [width, 300],
    [expect.closeTo(0, 9), 300],
    [0, 0],
  ];
  expect(corners).toEqual(toPoints(expected));
});

it('gives no area for walls that cross', () => {
  expect(
    getStatusText([
      [400, 0],
      [-400, 300],
      [200, 0],
      [-200, -300],
    ]),
  ).toBe('Walls cross: no area');
});

import { getCoordinateBounds } from '@/core/geometry/bounds';
import { createTestRoom, getTexts, L_READINGS, METRIC_SCALE } from '@/testing/draftingFixtures';

import { getElementPrimitives } from './elements';
import { isPrimitiveTouched } from './hitTest';
import { getTextCorners } from './primitiveBounds';
import { roomDefinition } from './room';

const L_ROOM = createTestRoom(L_READINGS);
const getWalls = (room) => getElementPrimitives(room, METRIC_SCALE)[0];
const createDot = (x, y, radius = 0.01) => ({ start: { x, y }, end: { x, y }, radius });
const isInWall = (room, x, y) => isPrimitiveTouched(getWalls(room), createDot(x, y));

describe.each([
  [
    'clockwise',
    [
      [400, 0],
      [0, 300],
      [-400, 0],
      [0, -300],
    ],
  ],
  [
    'counterclockwise',
    [
      [0, 300],
      [400, 0],
      [0, -300],
      [-400, 0],
    ],
  ],
])('measured %s', (_, readings) => {
  const room = createTestRoom(readings);

  it('grows its walls outward', () => {
    const actual = getCoordinateBounds(getWalls(room).contours.flat());
    expect(actual).toEqual({ minX: -20, minY: -20, maxX: 420, maxY: 320 });
  });

  it('fills each corner to its point', () => {
    expect([isInWall(room, -19, -19), isInWall(room, 419, 319)]).toEqual([true, true]);
  });
});

it('keeps a partition that is thinner than the walls out of the room', () => {
  const readings = [
    [200, 0],
    [0, 100],
    [10, 0],
    [0, -100],
    [190, 0],
    [0, 300],
    [-400, 0],
    [0, -300],
  ];
  const room = createTestRoom(readings);
  expect([195, 202, 208, 215].map((x) => isInWall(room, x, 50))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it('labels each wall, and the room with its area', () => {
  const lengths = ['5.00 m', '2.00 m', '2.00 m', '2.00 m', '3.00 m', '4.00 m'];
  expect(getTexts(L_ROOM)).toEqual([...lengths, 'Room 1', '16.00 m²']);
});

it('keeps every label clear of the walls', () => {
  const texts = getElementPrimitives(L_ROOM, METRIC_SCALE).filter(({ type }) => type === 'text');
  expect(texts.flatMap(getTextCorners).filter(({ x, y }) => isInWall(L_ROOM, x, y))).toEqual([]);
});

it('prints the readings as typed, with an accepted closing error', () => {
  const room = createTestRoom(
    [
      [400, 0],
      [0, 300],
      [-396, 0],
      [0, -300],
    ],
    { isErrorAccepted: true },
  );
  const lengths = ['4.00 m', '3.00 m', '3.96 m', '3.00 m'];
  expect(getTexts(room)).toEqual([...lengths, 'Room 1', '11.94 m²', 'Closing error 40 mm']);
});

it('shows no number on a sheet that is not to scale', () => {
  expect(getTexts(L_ROOM, { scaleRatio: null, units: 'm' })).toEqual([]);
});

it('reports its name and area to the schedule', () => {
  expect(roomDefinition.getScheduleEntry(L_ROOM)).toEqual({ name: 'Room 1', areaPx: 160_000 });
});

it.each([
  ['mirrored', [-1, 0, 0, 1, 0, 0], 100],
  ['rotated', [0.6, 0.8, -0.8, 0.6, 70, 10], 100],
  ['resized to 1:50', [2, 0, 0, 2, 0, 0], 50],
])('keeps its readings and area when %s', (_, matrix, scaleRatio) => {
  const actual = getTexts(roomDefinition.transform(L_ROOM, matrix), { scaleRatio, units: 'm' });
  expect(actual).toEqual(getTexts(L_ROOM));
});

describe('erasing', () => {
  const [erased] = roomDefinition.erase(L_ROOM, createDot(200, -10, 40));

  it('cuts an opening in the wall', () => {
    const actual = [155, 165, 235, 245].map((x) => isInWall(erased, x, -10));
    expect(actual).toEqual([true, false, false, true]);
  });

  it('keeps the readings and the area', () => {
    expect(getTexts(erased)).toEqual(getTexts(L_ROOM));
  });

  it('joins openings that overlap', () => {
    const [{ walls }] = roomDefinition.erase(erased, createDot(250, -10, 40));
    expect(walls[0].openings).toEqual([[expect.closeTo(160), expect.closeTo(290)]]);
  });

  it('leaves a room that can be stored', () => {
    expect(roomDefinition.schema.validate(erased).error).toBeUndefined();
  });

  it('removes the room with its last wall', () => {
    expect(roomDefinition.erase(L_ROOM, createDot(200, 200, 1000))).toEqual([]);
  });
});

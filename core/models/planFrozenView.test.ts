import { getPxPerUnit } from '@/core/units/scale';

import { fitPose, INITIAL_POSE } from './fitPose';
import { getModelSpaceSize, getSectionPlane } from './modelSpace';
import { panPose, zoomPose } from './orbitPose';
import { planFrozenView } from './planFrozenView';

/** 10 × 6 m and 3 m high, in millimeters with y up. */
const FILE_SIZE = [10_000, 3000, 6000];
const VIEWPORT = { width: 400, height: 500 };

function createView(projection, azimuthRadians = 0) {
  const modelSize = getModelSpaceSize(FILE_SIZE, 'y');
  const cameraPose = fitPose({ projection, azimuthRadians }, modelSize, VIEWPORT);
  return { metersPerUnit: 0.001, upAxis: 'y', cameraPose, sectionFraction: 1 };
}

it.each([
  ['plan', 0, 'm', 50, 10],
  ['plan', 0, 'ft', 48, 10],
  ['elevation', Math.PI / 2, 'm', 25, 6],
])(
  'freezes a %s at azimuth %d in %s at exactly 1:%d',
  (projection, azimuth, units, ratio, width) => {
    const plan = planFrozenView(createView(projection, azimuth), FILE_SIZE, VIEWPORT, units);
    expect(plan.scaleRatio).toBe(ratio);
    const modelWidthPx = 0.8 * plan.imageSize.width * plan.scale;
    expect(modelWidthPx / getPxPerUnit(ratio, 'm')).toBeCloseTo(width, 9);
  },
);

it('leaves a perspective not to scale', () => {
  expect(planFrozenView(createView('perspective'), FILE_SIZE, VIEWPORT, 'm').scaleRatio).toBeNull();
});

it('puts the vanishing points of a level 45° view one focal length from the center', () => {
  const cameraPose = { ...INITIAL_POSE, azimuthRadians: Math.PI / 4, pitchRadians: 0 };
  const { perspective } = planFrozenView({ cameraPose }, FILE_SIZE, VIEWPORT, 'm');
  const expected = [1280 - 3072, 1280 + 3072].map((x) => ({
    x: expect.closeTo(x),
    y: expect.closeTo(1600),
  }));
  expect(perspective.vanishingPoints).toEqual(expected);
});

it('cuts a plan at a fraction of the height', () => {
  const actual = getSectionPlane({ ...createView('plan'), sectionFraction: 0.75 }, FILE_SIZE);
  expect(actual).toEqual({
    normal: [0, 0, 1],
    offset: expect.closeTo(750 / Math.hypot(...FILE_SIZE), 9),
  });
});

it('keeps the point under a pinch', () => {
  const getFocusPoint = (pose) => panPose(pose, { x: 100, y: 150 }, VIEWPORT).target;
  const actual = getFocusPoint(zoomPose(INITIAL_POSE, 2, { x: 100, y: 100 }, VIEWPORT));
  expect(actual).toEqual(getFocusPoint(INITIAL_POSE).map((value) => expect.closeTo(value, 9)));
});

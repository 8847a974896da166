import { createSample } from '@/testing/motionFixtures';

import { getPhotoPose } from './getPhotoPose';
import { getCameraAxes } from './motionSample';

function createPose(screenAngleDegrees, pitchDegrees = -20) {
  const sample = createSample({ headingDegrees: 30, pitchDegrees });
  return { ...getCameraAxes({ ...sample, screenAngleDegrees }), position: [0, 0, 1.6] };
}

it.each([0, 90, 180, -90])('is upright when the interface is locked %d° from upright', (angle) => {
  const { right, down } = getPhotoPose(createPose(angle), Math.abs(angle) === 90);
  const upright = createPose(0);
  const expected = [...upright.right, ...upright.down].map((value) => expect.closeTo(value));
  expect([...right, ...down]).toEqual(expected);
});

it('keeps the pose of a camera that is tipped just past the ground below it', () => {
  const expected = createPose(0, -100);
  expect(getPhotoPose(expected, false)).toEqual(expected);
});

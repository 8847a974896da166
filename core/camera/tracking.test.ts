import { createSample, createWalkSamples } from '@/testing/motionFixtures';

import { readSensorEvent } from './motionSample';
import { createLens, getCameraPoint, projectCameraPoint, projectPolygon } from './projection';
import { applyMotionSample, createTracking, getPose, moveUser, recenterScene } from './tracking';

const RADIANS_PER_DEGREE = Math.PI / 180;
const PORTRAIT_LENS = { width: 400, height: 800, focalLengthPx: 600 };
const LANDSCAPE_LENS = { width: 800, height: 400, focalLengthPx: 600 };

const track = (samples, tracking = createTracking(true)) =>
  samples.reduce(applyMotionSample, tracking);
const approximate = (values) => values.map((value) => expect.closeTo(value, 1));

function createEvent([alpha, beta, gamma], orientation) {
  const rotation = {
    alpha: alpha * RADIANS_PER_DEGREE,
    beta: beta * RADIANS_PER_DEGREE,
    gamma: gamma * RADIANS_PER_DEGREE,
    timestamp: 0,
  };
  return { rotation, acceleration: { x: 0, y: 0, z: 0 }, orientation };
}

function trackEvents(platform, lens, events) {
  const context = {
    platform,
    isScreenLandscape: lens.width > lens.height,
    previousAngleDegrees: 0,
  };
  return track(events.flatMap((event) => readSensorEvent(event, context) ?? []));
}

function projectPoint(tracking, lens, worldPoint) {
  const { x, y } = projectCameraPoint(lens, getCameraPoint(getPose(tracking), worldPoint));
  return [x - lens.width / 2, y - lens.height / 2];
}

// The Euler angles of a level camera, then of that camera turned 10° left, then tipped 10° up.
const PORTRAIT = { level: [30, 90, 0], turned: [40, 90, 0], tipped: [210, 80, 180] };
const TOP_LEFT = { level: [120, 0, -90], turned: [130, 0, -90], tipped: [120, 0, -100] };
const TOP_RIGHT = { level: [-60, 0, 90], turned: [-50, 0, 90], tipped: [-60, 0, 100] };
const OFFSET_AT_10_DEGREES = 105.8;

describe.each([
  ['ios', 'portrait', 0, PORTRAIT, PORTRAIT_LENS],
  ['ios', 'landscape, top to the left', -90, TOP_LEFT, LANDSCAPE_LENS],
  ['ios', 'landscape, top to the right', 90, TOP_RIGHT, LANDSCAPE_LENS],
  ['android', 'portrait', 0, PORTRAIT, PORTRAIT_LENS],
  ['android', 'landscape, top to the left', 90, TOP_LEFT, LANDSCAPE_LENS],
  ['android', 'landscape, top to the right', -90, TOP_RIGHT, LANDSCAPE_LENS],
])('%s in %s', (platform, _, orientation, angles, lens) => {
  const trackAngles = (...sequence) =>
    trackEvents(
      platform,
      lens,
      sequence.map((values) => createEvent(values, orientation)),
    );

  it('projects the ground 4 m ahead and 1 m to the right below and right of the center', () => {
    expect(projectPoint(trackAngles(angles.level), lens, [1, 4, 0])).toEqual(
      approximate([150, 240]),
    );
  });

  it('moves the scene right when the user turns left', () => {
    const actual = projectPoint(trackAngles(angles.level, angles.turned), lens, [0, 4, 1.6]);
    expect(actual).toEqual(approximate([OFFSET_AT_10_DEGREES, 0]));
  });

  it('lowers the horizon when the camera tips up', () => {
    const actual = projectPoint(trackAngles(angles.level, angles.tipped), lens, [0, 4, 1.6]);
    expect(actual).toEqual(approximate([0, OFFSET_AT_10_DEGREES]));
  });
});

it('keeps the portrait axes on an iPhone that is turned while rotation is locked', () => {
  const tracking = trackEvents('ios', PORTRAIT_LENS, [createEvent(TOP_LEFT.level, -90)]);
  expect(projectPoint(tracking, PORTRAIT_LENS, [0, 4, 0])).toEqual(approximate([-240, 0]));
});

it.each([
  ['no rotation yet', { orientation: 0 }],
  ['a pitch that is not a number', createEvent([0, NaN, 0], 0)],
])('ignores an Android event with %s', (_, event) => {
  expect(getPose(trackEvents('android', PORTRAIT_LENS, [event]))).toBeNull();
});

describe('walking', () => {
  it.each([
    ['ios', -1],
    ['android', 1],
  ])('moves 14 m in 20 steps reported by %s', (platform, sign) => {
    const events = createWalkSamples(20).map(({ attitude, timeSeconds, acceleration }) => {
      const [x, y, z] = acceleration.map((value) => value * sign);
      return {
        rotation: { ...attitude, timestamp: timeSeconds },
        acceleration: { x, y, z },
        orientation: 0,
      };
    });
    expect(trackEvents(platform, PORTRAIT_LENS, events).position).toEqual(
      approximate([0, 14, 1.6]),
    );
  });

  it.each([
    ['slowly and softly', { stepsPerSecond: 1.2, amplitude: 1.1 }],
    ['briskly', { stepsPerSecond: 2.4, amplitude: 4 }],
    ['with the phone flat', { pitchDegrees: -90 }],
  ])('moves 14 m, within 10%%, in 20 steps taken %s', (_, options) => {
    const [, actual] = track(createWalkSamples(20, options)).position;
    expect(Math.abs(actual - 14)).toBeLessThanOrEqual(1.4);
  });

  it('follows the direction that the user faces', () => {
    const samples = [createSample(), ...createWalkSamples(10, { headingDegrees: 90 })];
    expect(track(samples).position).toEqual(approximate([-7, 0, 1.6]));
  });

  it('stays still in a trembling hand', () => {
    expect(track(createWalkSamples(20, { amplitude: 0 })).position).toEqual([0, 0, 1.6]);
  });

  it('ignores steps when it does not follow them', () => {
    expect(track(createWalkSamples(20), createTracking(false)).position).toEqual([0, 0, 1.6]);
  });
});

it('re-centers at the start, facing the scene', () => {
  const moved = moveUser(track([createSample(), createSample({ headingDegrees: 70 })]), 3, 5);
  expect(projectPoint(recenterScene(moved), PORTRAIT_LENS, [1, 4, 0])).toEqual(
    approximate([150, 240]),
  );
});

describe('the near plane', () => {
  const pose = getPose(track([createSample()]));

  it('cuts a line that passes behind the camera', () => {
    const actual = projectPolygon(pose, PORTRAIT_LENS, [
      [0, 4, 0],
      [0, -4, 0],
    ]);
    expect(actual).toEqual(approximate([200, 640, 200, 10_000]));
  });

  it('drops a line that is behind the camera', () => {
    expect(
      projectPolygon(pose, PORTRAIT_LENS, [
        [0, -1, 0],
        [1, -4, 0],
      ]),
    ).toEqual([]);
  });
});

it('gives a photo cropped to the screen the focal length of the whole photo', () => {
  const expected = createLens({ width: 3024, height: 4032 }, 26).focalLengthPx;
  expect(createLens({ width: 1860, height: 4032 }, 26).focalLengthPx).toBe(expected);
});

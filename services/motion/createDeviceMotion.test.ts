import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { createDeviceMotion, SKIPPED_EVENT_COUNT } from './createDeviceMotion';

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

const ROTATION = { alpha: 0, beta: 0, gamma: 0, timestamp: 1 };
const IS_IOS = Platform.OS === 'ios';

function collectSamples(events) {
  const samples = [];
  createDeviceMotion().subscribe((sample) => samples.push(sample));
  const [emitEvent] = DeviceMotion.addListener.mock.lastCall;
  const staleEvents = new Array(SKIPPED_EVENT_COUNT).fill({ rotation: ROTATION, orientation: 0 });
  [...staleEvents, ...events].forEach((event) => emitEvent(event));
  return samples;
}

beforeEach(() => jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 844, height: 390 }));

it.each([true, false])('reports sensors available: %s', async (expected) => {
  DeviceMotion.isAvailableAsync.mockResolvedValue(expected);
  expect(await createDeviceMotion().isAvailable()).toBe(expected);
});

it('skips the stale events at the start', () => {
  expect(collectSamples([])).toEqual([]);
});

it('reports a lift of the device as positive', () => {
  const acceleration = { x: 0, y: 0, z: IS_IOS ? -2 : 2 };
  const [actual] = collectSamples([{ rotation: ROTATION, acceleration, orientation: 0 }]);
  expect(actual.acceleration[2]).toBe(2);
});

it('keeps the screen angle while a device turned clockwise is held flat', () => {
  const orientations = IS_IOS ? [90, 0] : [-90, -90];
  const samples = collectSamples(
    orientations.map((orientation) => ({ rotation: ROTATION, orientation })),
  );
  expect(samples.map((sample) => sample.screenAngleDegrees)).toEqual([-90, -90]);
});

it('stops the sensors on unsubscribing', () => {
  createDeviceMotion().subscribe(() => {})();
  expect(DeviceMotion.addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});

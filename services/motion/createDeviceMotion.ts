import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { readSensorEvent } from '@/core/camera/motionSample';

import type { Motion } from './Motion';

/** Android sends an event on the first frame after this, so it must be less than a frame. */
const UPDATE_INTERVAL_MS = 15;
/** Android starts by repeating the last reading of an earlier subscription. */
export const SKIPPED_EVENT_COUNT = 10;

/** Neither system needs a permission for these sensors: expo-sensors' own is for the pedometer. */
export function createDeviceMotion(): Motion {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    isAvailable: () => DeviceMotion.isAvailableAsync(),
    subscribe(listener) {
      let previousAngleDegrees = 0;
      let eventCount = 0;
      DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = DeviceMotion.addListener((event) => {
        if (eventCount++ < SKIPPED_EVENT_COUNT) return;
        // In Split View the window's shape says nothing about the interface's orientation.
        const { width, height } = Dimensions.get('screen');
        const context = {
          platform,
          isScreenLandscape: width > height,
          previousAngleDegrees,
        } as const;
        const sample = readSensorEvent(event, context);
        if (!sample) return;
        previousAngleDegrees = sample.screenAngleDegrees;
        listener(sample);
      });
      return () => subscription.remove();
    },
  };
}

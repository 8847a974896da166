import { Accuracy, getCurrentPositionAsync } from 'expo-location';

import { UserFacingError } from '@/utils/UserFacingError';
import { withTimeout } from '@/utils/withTimeout';

import type { Location } from './Location';

const TIMEOUT_MS = 20_000;

export function createDeviceLocation(): Location {
  return {
    async getPosition() {
      try {
        const { coords } = await withTimeout(
          getCurrentPositionAsync({ accuracy: Accuracy.High }),
          TIMEOUT_MS,
          () => new Error(`No position within ${TIMEOUT_MS} ms`),
        );
        return { latitude: coords.latitude, longitude: coords.longitude };
      } catch (cause) {
        const message =
          "Couldn't find your location. Check that location is on, or search instead.";
        throw new UserFacingError(message, { cause });
      }
    },
  };
}

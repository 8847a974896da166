import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { createDeviceHaptics } from './createDeviceHaptics';

jest.mock('expo-haptics');

it.each([
  ['snap', selectionAsync],
  ['reorder', impactAsync],
  ['destructive', notificationAsync],
])('plays the system feedback for %s', (feedback, playFeedback) => {
  playFeedback.mockResolvedValue();
  createDeviceHaptics().play(feedback);
  expect(playFeedback).toHaveBeenCalledTimes(1);
});

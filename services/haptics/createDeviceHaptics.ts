import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from './Haptics';

const FEEDBACK_PLAYERS = {
  snap: () => selectionAsync(),
  reorder: () => impactAsync(ImpactFeedbackStyle.Light),
  destructive: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createDeviceHaptics(): Haptics {
  return {
    play(feedback) {
      // A device without a vibration motor must not fail the action that the feedback marks.
      FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
    },
  };
}

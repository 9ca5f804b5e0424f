import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '../user-interface';

const PLAY_FEEDBACK_BY_TYPE = {
  shutter: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  playHaptic(type) {
    // A haptic only accompanies visible feedback, so its failure needs no handling.
    PLAY_FEEDBACK_BY_TYPE[type]().catch(() => {});
  },
};

import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticsService } from '../services';

export const hapticsService: HapticsService = {
  signalSelection() {
    // On Android, `selectionAsync` runs the vibrator and ignores the touch-feedback setting.
    ignoreFailure(
      Platform.OS === 'android'
        ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
        : Haptics.selectionAsync(),
    );
  },
  signalSuccess() {
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
  },
};

/** Feedback is optional: a device without a haptic engine must not fail the user's action. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => {});
}

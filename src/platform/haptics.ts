import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticFeedback, Haptics } from '@/services/haptics';

const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } = ExpoHaptics;

// Every API level has these three. The closer matches, `Confirm` and `Reject`, throw below API 30.
const ANDROID_EFFECTS = {
  light: AndroidHaptics.Virtual_Key,
  selection: AndroidHaptics.Clock_Tick,
  error: AndroidHaptics.Long_Press,
};

function playEffect(feedback: HapticFeedback): Promise<void> {
  // On Android the other functions call `Vibrator` directly instead of using system haptics.
  if (Platform.OS === 'android') {
    return ExpoHaptics.performAndroidHapticsAsync(ANDROID_EFFECTS[feedback]);
  }
  switch (feedback) {
    case 'light':
      return ExpoHaptics.impactAsync(ImpactFeedbackStyle.Light);
    case 'selection':
      return ExpoHaptics.selectionAsync();
    case 'error':
      return ExpoHaptics.notificationAsync(NotificationFeedbackType.Error);
  }
}

export function createHaptics(): Haptics {
  return { playFeedback: (feedback) => void playEffect(feedback) };
}

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import type { Haptics } from '../haptics.ts';
import { VIBRATION_PATTERNS_MS } from '../shared/vibration-patterns.ts';

const IOS_FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playPattern(pattern) {
    // An Android pattern starts with a pause. iOS cannot vary the length of a vibration.
    if (Platform.OS === 'android') Vibration.vibrate([0, ...VIBRATION_PATTERNS_MS[pattern]]);
    else void notificationAsync(IOS_FEEDBACK_TYPES[pattern]);
  },
};

import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export const vibrate = (cue) =>
  cue === 'tick'
    ? impactAsync(ImpactFeedbackStyle.Light)
    : notificationAsync(NotificationFeedbackType.Success);

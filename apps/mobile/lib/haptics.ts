import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK = { success: NotificationFeedbackType.Success, warning: NotificationFeedbackType.Warning };

/** A tap that can be felt. Hardware without a motor is no reason to fail. */
export const feel = (kind: keyof typeof FEEDBACK) =>
  void notificationAsync(FEEDBACK[kind]).catch(() => undefined);

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { DeviceHaptics } from './types';

const feedback = (type: NotificationFeedbackType) => () => void notificationAsync(type).catch(console.warn);

export const haptics: DeviceHaptics = {
  success: feedback(NotificationFeedbackType.Success),
  warning: feedback(NotificationFeedbackType.Warning),
};

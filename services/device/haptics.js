import * as Haptics from 'expo-haptics';

export const haptics = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

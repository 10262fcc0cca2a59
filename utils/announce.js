import { AccessibilityInfo, Platform } from 'react-native';

/** Android and browsers read a live region by themselves. iOS has none. */
export function announce(message) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

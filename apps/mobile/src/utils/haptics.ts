import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const PATTERNS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  hold: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  tick: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  notice: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(pattern: keyof typeof PATTERNS): void {
  // Not every phone has a motor, and nothing depends on the feel.
  if (Platform.OS !== 'web') PATTERNS[pattern]().catch(() => undefined);
}

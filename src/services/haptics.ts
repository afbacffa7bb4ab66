import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

const HAPTICS = {
  send: () => impactAsync(ImpactFeedbackStyle.Light),
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
  approve: () => notificationAsync(NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(name: keyof typeof HAPTICS): void {
  void HAPTICS[name]();
}

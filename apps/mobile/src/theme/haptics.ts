import * as Haptics from "expo-haptics";

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  drag: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(event: keyof typeof HAPTICS): void {
  // A device without a haptic engine rejects the call.
  HAPTICS[event]().catch(() => {});
}

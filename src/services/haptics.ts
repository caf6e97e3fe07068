import * as ExpoHaptics from 'expo-haptics';

export type HapticKind = 'selection' | 'warning' | 'success';

export type PlayHaptic = (kind: HapticKind) => void;

const PLAYERS_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibrator rejects; every haptic also has a visible counterpart.
  PLAYERS_BY_KIND[kind]().catch(() => undefined);
}

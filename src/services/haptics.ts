import * as ExpoHaptics from 'expo-haptics';
import { Vibration } from 'react-native';

export type HapticKind = 'selection' | 'warning' | 'success' | 'getReady' | 'getOff';

export type PlayHaptic = (kind: HapticKind) => void;

/**
 * A system haptic is too faint to feel in a moving jeep. On Android, `patternMs` alternates pauses
 * and vibrations; iOS vibrates for 400 ms after each interval.
 */
function playVibration(patternMs: number[]): Promise<void> {
  return Promise.resolve(Vibration.vibrate(patternMs));
}

const PLAYERS_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  getReady: () => playVibration([0, 500, 500, 500]),
  getOff: () => playVibration([0, 1000, 450, 1000, 450, 1000]),
  selection: () => ExpoHaptics.selectionAsync(),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibrator rejects; every haptic also has a visible counterpart.
  PLAYERS_BY_KIND[kind]().catch(() => undefined);
}

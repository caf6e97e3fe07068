import * as ExpoHaptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

export type HapticKind = 'selection' | 'warning' | 'success' | 'getReady' | 'getOff';

export type PlayHaptic = (kind: HapticKind) => void;

interface VibrationPatterns {
  /** Alternates pauses and vibrations. */
  androidMs: number[];
  /** The intervals between the starts of vibrations, each of which lasts 400 ms. */
  iosMs: number[];
}

/** A system haptic is too faint to feel in a moving jeep. */
function playVibration({ androidMs, iosMs }: VibrationPatterns): Promise<void> {
  // iOS ignores a new pattern while another is playing.
  Vibration.cancel();
  return Promise.resolve(Vibration.vibrate(Platform.OS === 'ios' ? iosMs : androidMs));
}

const PLAYERS_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  getReady: () => playVibration({ androidMs: [0, 500, 500, 500], iosMs: [0, 900] }),
  getOff: () =>
    playVibration({
      androidMs: [0, 1000, 450, 1000, 450, 1000],
      iosMs: [0, 500, 950, 500, 950, 500],
    }),
  selection: () => ExpoHaptics.selectionAsync(),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibrator rejects; every haptic also has a visible counterpart.
  PLAYERS_BY_KIND[kind]().catch(() => undefined);
}

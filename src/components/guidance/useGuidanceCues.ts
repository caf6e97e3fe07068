import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { findCues, type Cue } from '@/domain/guidance/cues';
import type { Guidance, GuidanceSession } from '@/domain/guidance/types';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { usePassengerType } from '@/hooks/usePassengerType';
import { describeCues } from '@/i18n/describeCues';
import { translators } from '@/i18n/translate';
import type { HapticKind } from '@/services/haptics';

function isAlert(cue: Cue): boolean {
  return cue !== 'step' && cue !== 'maneuver';
}

function selectHaptic(cues: Cue[], session: GuidanceSession): HapticKind {
  if (cues.includes('getOff')) return 'getOff';
  if (cues.includes('getReady')) return 'getReady';
  if (cues.some(isAlert)) return 'warning';
  return session.state === 'ended' ? 'success' : 'selection';
}

/** Tells the rider of each change by vibration, voice and screen reader, while `isEnabled`. */
export function useGuidanceCues(
  guidance: Guidance,
  isEnabled: boolean,
  onAlert: (alert: Cue) => void,
): void {
  const { playHaptic, speech } = useServices();
  const language = useAppStore('preferences', (state) => state.language);
  const isVoiceMuted = useAppStore('preferences', (state) => state.isVoiceMuted);
  const passengerType = usePassengerType();
  const previousSessionRef = useRef<GuidanceSession | null>(null);

  const playCues = useEffectEvent((cues: Cue[]) => {
    const text = describeCues(translators[language], cues, guidance, passengerType);
    cues.filter(isAlert).forEach(onAlert);
    playHaptic(selectHaptic(cues, guidance.session));
    AccessibilityInfo.announceForAccessibility(text);
    if (isVoiceMuted) return;

    // A cue supersedes the one being spoken, unless that one is the instruction to get off.
    if (cues.includes('getOff') || !guidance.session.isAlighting) speech.stopSpeaking();
    const englishText = describeCues(translators.en, cues, guidance, passengerType);
    void speech.speakUtterance({ text, language, englishText });
  });

  useEffect(() => {
    if (!isEnabled) return;
    const cues = findCues(previousSessionRef.current, guidance.session);
    previousSessionRef.current = guidance.session;
    if (cues.length > 0) playCues(cues);
  }, [guidance, isEnabled]);

  const isVoiceEnabled = isEnabled && !isVoiceMuted;
  useEffect(() => (isVoiceEnabled ? speech.stopSpeaking : undefined), [isVoiceEnabled, speech]);
}

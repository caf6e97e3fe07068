import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

import type { Language } from '@/i18n/language';

export interface Utterance {
  text: string;
  language: Language;
  /** Spoken instead of `text` on a device that has no voice for `language`. */
  englishText: string;
}

export interface SpeechService {
  /** Queues `utterance`, unless a screen reader is on: that announces the same text. */
  speakUtterance: (utterance: Utterance) => Promise<void>;
  /** Interrupts the current utterance and clears the queue. */
  stopSpeaking: () => void;
}

/** Android passes the code to `Locale(language)`, which does not parse a region suffix. */
const ENGLISH_CODE = 'en';
const FILIPINO_CODE = 'fil';

async function hasFilipinoVoice(): Promise<boolean> {
  // Android rejects when its speech engine cannot list voices.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return voices.some((voice) => voice.language.startsWith(FILIPINO_CODE));
}

export function createSpeechService(): SpeechService {
  let stopCount = 0;

  return {
    async speakUtterance({ text, language, englishText }) {
      const initialStopCount = stopCount;
      // No engine has a Hiligaynon voice. Filipino has the same spelling rules and sounds.
      const usesFilipinoVoice = language !== 'en' && (await hasFilipinoVoice());
      const isScreenReaderEnabled = await AccessibilityInfo.isScreenReaderEnabled();
      if (isScreenReaderEnabled || stopCount !== initialStopCount) return;

      Speech.speak(usesFilipinoVoice ? text : englishText, {
        language: usesFilipinoVoice ? FILIPINO_CODE : ENGLISH_CODE,
        // iOS then manages the audio session: it ducks other audio rather than stopping it.
        useApplicationAudioSession: false,
      });
    },

    stopSpeaking() {
      stopCount++;
      void Speech.stop();
    },
  };
}

import * as Speech from 'expo-speech';

import type { SpeechService } from '@/services/speech';

/** The phone's service stays silent here: react-native-web always reports a screen reader. */
export const previewSpeech: SpeechService = {
  speakUtterance({ englishText }) {
    Speech.speak(englishText, { language: 'en' });
    return Promise.resolve();
  },
  stopSpeaking: () => void Speech.stop(),
};

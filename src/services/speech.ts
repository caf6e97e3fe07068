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

const START_TIMEOUT_MS = 5000;
const FILIPINO_RETRY_DELAY_MS = 10 * 60_000;

async function isFilipinoVoiceListed(): Promise<boolean> {
  // Android rejects when its speech engine cannot list voices.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  return voices.some((voice) => voice.language.startsWith(FILIPINO_CODE));
}

/** Resolves when `text` ends or is stopped, or when the engine fails or does not start in time. */
function speakText(text: string, languageCode: string): Promise<'ended' | 'failed'> {
  return new Promise((resolve) => {
    const startTimer = setTimeout(() => resolve('failed'), START_TIMEOUT_MS);
    Speech.speak(text, {
      language: languageCode,
      // iOS then manages the audio session: it ducks other audio rather than stopping it.
      useApplicationAudioSession: false,
      onStart: () => clearTimeout(startTimer),
      onDone: () => resolve('ended'),
      onStopped: () => resolve('ended'),
      onError: () => resolve('failed'),
    });
  });
}

/**
 * Android also lists voices that are not downloaded. Without data such a voice fails, or waits for
 * the network, so the utterance is then repeated in English.
 */
export function createSpeechService(): SpeechService {
  let queue = Promise.resolve();
  let controller = new AbortController();
  let filipinoRetryAtMs = 0;

  async function speakWithFallback(utterance: Utterance, signal: AbortSignal): Promise<void> {
    // No engine has a Hiligaynon voice. Filipino has the same spelling rules and sounds.
    const usesFilipinoVoice =
      utterance.language !== 'en' &&
      Date.now() >= filipinoRetryAtMs &&
      (await isFilipinoVoiceListed());
    if ((await AccessibilityInfo.isScreenReaderEnabled()) || signal.aborted) return;

    if (!usesFilipinoVoice) {
      await speakText(utterance.englishText, ENGLISH_CODE);
    } else if ((await speakText(utterance.text, FILIPINO_CODE)) === 'failed') {
      await repeatInEnglish(utterance, signal);
    }
  }

  async function repeatInEnglish(utterance: Utterance, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    filipinoRetryAtMs = Date.now() + FILIPINO_RETRY_DELAY_MS;
    await Speech.stop();
    await speakWithFallback(utterance, signal);
  }

  return {
    speakUtterance(utterance) {
      const { signal } = controller;
      // In the engine's own queue, waiting for an earlier utterance would count as a timeout.
      queue = queue.then(() => speakWithFallback(utterance, signal)).catch(console.warn);
      return queue;
    },

    stopSpeaking() {
      controller.abort();
      controller = new AbortController();
      queue = Promise.resolve();
      void Speech.stop();
    },
  };
}

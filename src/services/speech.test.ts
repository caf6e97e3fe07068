import * as Speech from 'expo-speech';
import { AccessibilityInfo, Platform } from 'react-native';

import { createSpeechService, type Utterance } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const expoSpeech = jest.mocked(Speech);
const isScreenReaderEnabled = jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled');

const UTTERANCE: Utterance = {
  text: 'Naog na diri.',
  language: 'hil',
  englishText: 'Get off here.',
};

const SPEECH_DURATION_MS = 8000;

function mockVoices(...languages: string[]) {
  expoSpeech.getAvailableVoicesAsync.mockResolvedValue(
    languages.map((language) => ({ language }) as Speech.Voice),
  );
}

function listSpokenTexts() {
  return expoSpeech.speak.mock.calls.map(([text, options]) => `${options?.language}: ${text}`);
}

/** `filipinoVoice` is how the engine answers a request for the Filipino voice. */
function mockEngine(filipinoVoice: 'speaks' | 'fails' | 'hangs') {
  expoSpeech.speak.mockImplementation((_, options) => {
    if (options?.language === 'en' || filipinoVoice === 'speaks') {
      void options?.onStart?.();
      setTimeout(() => void options?.onDone?.(), SPEECH_DURATION_MS);
    } else if (filipinoVoice === 'fails') {
      void options?.onError?.(new Error());
    }
  });
}

async function speakUtterances(utteranceCount = 1, speech = createSpeechService()) {
  for (let index = 0; index < utteranceCount; index++) void speech.speakUtterance(UTTERANCE);
  await jest.runAllTimersAsync();
  return speech;
}

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  isScreenReaderEnabled.mockResolvedValue(false);
  mockVoices('en-US', 'fil-PH');
  mockEngine('speaks');
});

test('speaks Hiligaynon with the Filipino voice', async () => {
  await speakUtterances();
  expect(listSpokenTexts()).toEqual(['fil: Naog na diri.']);
});

test('speaks English on a device without a Filipino voice', async () => {
  mockVoices('en-US', 'fi-FI');
  await speakUtterances();
  expect(listSpokenTexts()).toEqual(['en: Get off here.']);
});

test('does not speak over a screen reader', async () => {
  isScreenReaderEnabled.mockResolvedValue(true);
  await speakUtterances();
  expect(listSpokenTexts()).toEqual([]);
});

test('stopping cancels an utterance that is still selecting its voice', async () => {
  const speech = createSpeechService();
  const pendingUtterance = speech.speakUtterance(UTTERANCE);
  speech.stopSpeaking();
  await pendingUtterance;
  expect(listSpokenTexts()).toEqual([]);
});

test('an utterance that waits for a long one keeps its language', async () => {
  await speakUtterances(2);
  expect(listSpokenTexts()).toEqual(['fil: Naog na diri.', 'fil: Naog na diri.']);
});

describe('a Filipino voice that is listed but not downloaded', () => {
  // iOS has no error event.
  const failures = Platform.OS === 'android' ? (['hangs', 'fails'] as const) : (['hangs'] as const);

  test.each(failures)('is replaced by English when it %s', async (failure) => {
    mockEngine(failure);
    await speakUtterances();
    expect(listSpokenTexts()).toEqual(['fil: Naog na diri.', 'en: Get off here.']);
  });

  test('does not delay the next utterance', async () => {
    mockEngine('hangs');
    await speakUtterances(2);
    expect(listSpokenTexts().slice(2)).toEqual(['en: Get off here.']);
  });

  test('is tried again after ten minutes', async () => {
    mockEngine('hangs');
    const speech = await speakUtterances();
    mockEngine('speaks');
    jest.advanceTimersByTime(10 * 60_000);

    await speakUtterances(1, speech);

    expect(listSpokenTexts().slice(2)).toEqual(['fil: Naog na diri.']);
  });
});

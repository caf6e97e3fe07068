import * as Speech from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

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

function mockVoices(...languages: string[]) {
  expoSpeech.getAvailableVoicesAsync.mockResolvedValue(
    languages.map((language) => ({ language }) as Speech.Voice),
  );
}

function listSpokenTexts() {
  return expoSpeech.speak.mock.calls.map(([text, options]) => `${options?.language}: ${text}`);
}

beforeEach(() => {
  jest.clearAllMocks();
  isScreenReaderEnabled.mockResolvedValue(false);
  mockVoices('en-US', 'fil-PH');
});

test('speaks Hiligaynon with the Filipino voice', async () => {
  await createSpeechService().speakUtterance(UTTERANCE);
  expect(listSpokenTexts()).toEqual(['fil: Naog na diri.']);
});

test('speaks English on a device without a Filipino voice', async () => {
  mockVoices('en-US', 'fi-FI');
  await createSpeechService().speakUtterance(UTTERANCE);
  expect(listSpokenTexts()).toEqual(['en: Get off here.']);
});

test('does not speak over a screen reader', async () => {
  isScreenReaderEnabled.mockResolvedValue(true);
  await createSpeechService().speakUtterance(UTTERANCE);
  expect(listSpokenTexts()).toEqual([]);
});

test('stopping cancels an utterance that is still selecting its voice', async () => {
  const speech = createSpeechService();
  const pendingUtterance = speech.speakUtterance(UTTERANCE);
  speech.stopSpeaking();
  await pendingUtterance;
  expect(listSpokenTexts()).toEqual([]);
});

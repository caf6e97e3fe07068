import type { AppServices } from '@/services/appServices';
import { createDataset } from '@test/fixtures/dataset';

import { createFakeLocation } from './location';

export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    bundledDataset: createDataset(),
    deviceLanguage: 'en',
    playHaptic: jest.fn(),
    shareText: jest.fn(() => Promise.resolve()),
    location: createFakeLocation(),
    speech: { speakUtterance: jest.fn(() => Promise.resolve()), stopSpeaking: jest.fn() },
    acquireWakeLock: () => jest.fn(),
    ...overrides,
  };
}

import type { AppServices } from '@/services/appServices';
import { createConnectivityStore } from '@/services/connectivity';
import { createPlaceSearch } from '@/services/placeSearch';
import { createDataset } from '@test/fixtures/dataset';

import { createFakeLocation } from './location';
import { createFakeMap, writeFakeMapSource } from './map';
import { createFakeReleaseServer } from './releaseServer';
import { createFakeFileStorage, createFakeKeyValueStorage } from './storage';

export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    appVersion: '1.0.0',
    openUrl: jest.fn(() => Promise.resolve()),
    restartApp: jest.fn(() => Promise.resolve()),
    bundledDataset: createDataset(),
    deviceLanguage: 'en',
    createPlaceSearch,
    playHaptic: jest.fn(),
    shareText: jest.fn(() => Promise.resolve()),
    subscribeToLinks: () => jest.fn(),
    keyValueStorage: createFakeKeyValueStorage(),
    fileStorage: createFakeFileStorage(),
    connectivity: createConnectivityStore(),
    downloadFile: createFakeReleaseServer().downloadFile,
    MapView: createFakeMap().MapView,
    writeMapSource: writeFakeMapSource,
    location: createFakeLocation(),
    speech: { speakUtterance: jest.fn(() => Promise.resolve()), stopSpeaking: jest.fn() },
    acquireWakeLock: () => jest.fn(),
    ...overrides,
  };
}

import type { AppServices } from '@/services/appServices';
import { createDataset } from '@test/fixtures/dataset';

export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    bundledDataset: createDataset(),
    deviceLanguage: 'en',
    playHaptic: jest.fn(),
    shareText: jest.fn(() => Promise.resolve()),
    ...overrides,
  };
}

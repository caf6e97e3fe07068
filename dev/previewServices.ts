import type { AppServices } from '@/services/appServices';
import { bundledDataset } from '@/services/bundledDataset';
import { getDeviceLanguage } from '@/services/deviceLanguage';

import { previewSpeech } from './previewSpeech';
import { previewLocation } from './scenario/previewLocation';

export function createPreviewServices(): AppServices {
  return {
    bundledDataset,
    deviceLanguage: getDeviceLanguage(),
    playHaptic: () => undefined,
    shareText: (text) => navigator.clipboard.writeText(text),
    location: previewLocation,
    speech: previewSpeech,
    acquireWakeLock: () => () => undefined,
  };
}

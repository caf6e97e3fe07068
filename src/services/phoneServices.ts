import type { AppServices } from './appServices';
import { bundledDataset } from './bundledDataset';
import { getDeviceLanguage } from './deviceLanguage';
import { playHaptic } from './haptics';
import { phoneLocation } from './location/phoneLocation';
import { shareText } from './share';
import { createSpeechService } from './speech';
import { acquireWakeLock } from './wakeLock';

export function createPhoneServices(): AppServices {
  return {
    bundledDataset,
    deviceLanguage: getDeviceLanguage(),
    playHaptic,
    shareText,
    location: phoneLocation,
    speech: createSpeechService(),
    acquireWakeLock,
  };
}

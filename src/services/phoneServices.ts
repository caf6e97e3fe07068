import type { AppServices } from './appServices';
import { bundledDataset } from './bundledDataset';
import { getDeviceLanguage } from './deviceLanguage';
import { playHaptic } from './haptics';
import { shareText } from './share';

export function createPhoneServices(): AppServices {
  return {
    bundledDataset,
    deviceLanguage: getDeviceLanguage(),
    playHaptic,
    shareText,
  };
}

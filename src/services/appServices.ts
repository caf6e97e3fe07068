import type { Dataset } from '@/domain/dataset/types';
import type { Language } from '@/i18n/language';

import type { PlayHaptic } from './haptics';
import type { LocationService } from './location/types';
import type { ShareText } from './share';
import type { SpeechService } from './speech';
import type { AcquireWakeLock } from './wakeLock';

/** Everything that the app needs from its platform. Each entry point supplies its own set. */
export interface AppServices {
  bundledDataset: Dataset;
  deviceLanguage: Language;
  playHaptic: PlayHaptic;
  shareText: ShareText;
  location: LocationService;
  speech: SpeechService;
  acquireWakeLock: AcquireWakeLock;
}

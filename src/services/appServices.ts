import type { Dataset } from '@/domain/dataset/types';
import type { Language } from '@/i18n/language';

import type { PlayHaptic } from './haptics';
import type { ShareText } from './share';

/** Everything that the app needs from its platform. Each entry point supplies its own set. */
export interface AppServices {
  bundledDataset: Dataset;
  deviceLanguage: Language;
  playHaptic: PlayHaptic;
  shareText: ShareText;
}

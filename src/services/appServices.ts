import type { Dataset } from '@/domain/dataset/types';
import type { Language } from '@/i18n/language';

import type { Connectivity } from './connectivity';
import type { PlayHaptic } from './haptics';
import type { SubscribeToLinks } from './links';
import type { LocationService } from './location/types';
import type { MapViewComponent, WriteMapSource } from './map/types';
import type { CreatePlaceSearch } from './placeSearch';
import type { ShareText } from './share';
import type { SpeechService } from './speech';
import type { FileStorage } from './storage/fileStorage';
import type { KeyValueStorage } from './storage/recordStorage';
import type { DownloadFile } from './updater/releaseClient';
import type { AcquireWakeLock } from './wakeLock';

/** Everything that the app needs from its platform. Each entry point supplies its own set. */
export interface AppServices {
  appVersion: string;
  /** Where riders report mistakes in the route data. */
  contactEmail?: string;
  /** Rejects if no app handles `url`. */
  openUrl: (url: string) => Promise<unknown>;
  restartApp: () => Promise<void>;
  bundledDataset: Dataset;
  deviceLanguage: Language;
  createPlaceSearch: CreatePlaceSearch;
  playHaptic: PlayHaptic;
  shareText: ShareText;
  subscribeToLinks: SubscribeToLinks;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  connectivity: Connectivity;
  downloadFile: DownloadFile;
  MapView: MapViewComponent;
  writeMapSource: WriteMapSource;
  location: LocationService;
  speech: SpeechService;
  acquireWakeLock: AcquireWakeLock;
}

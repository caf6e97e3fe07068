import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';

import type { AppServices } from '@/services/appServices';
import { bundledDataset } from '@/services/bundledDataset';
import { getDeviceLanguage } from '@/services/deviceLanguage';
import { createFileDownloader } from '@/services/updater/releaseClient';

import { version } from '../package.json';
import { getDatasetBaseUrl } from './datasetBaseUrl';
import { writeBlobMapSource } from './map/previewSources';
import { previewConnectivity } from './previewConnectivity';
import { previewFileStorage } from './previewFileStorage';
import { selectPlaceSearch, subscribeToPreviewLink } from './previewPlaceSearch';
import { previewSpeech } from './previewSpeech';
import { previewLocation } from './scenario/previewLocation';
import { ScenarioMapView } from './scenario/ScenarioMapView';

export function createPreviewServices(): AppServices {
  return {
    appVersion: version,
    contactEmail: 'routes@pakadto.example',
    openUrl: (url) => Promise.resolve(window.open(url)),
    restartApp: reloadAppAsync,
    bundledDataset,
    deviceLanguage: getDeviceLanguage(),
    createPlaceSearch: selectPlaceSearch(),
    playHaptic: () => undefined,
    shareText: (text) => navigator.clipboard.writeText(text),
    subscribeToLinks: subscribeToPreviewLink,
    keyValueStorage: AsyncStorage,
    fileStorage: previewFileStorage,
    connectivity: previewConnectivity,
    downloadFile: createFileDownloader(getDatasetBaseUrl(), { allowsHttp: true }),
    MapView: ScenarioMapView,
    writeMapSource: writeBlobMapSource,
    location: previewLocation,
    speech: previewSpeech,
    acquireWakeLock: () => () => undefined,
  };
}

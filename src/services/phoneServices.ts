import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { openURL } from 'expo-linking';

import { getAppConfig } from './appConfig';
import type { AppServices } from './appServices';
import { bundledDataset } from './bundledDataset';
import { createPhoneConnectivity } from './connectivity';
import { getDeviceLanguage } from './deviceLanguage';
import { playHaptic } from './haptics';
import { subscribeToLinks } from './links';
import { phoneLocation } from './location/phoneLocation';
import { createMapboxMapView } from './map/mapbox/createMapboxMapView';
import { createMapSourceWriter } from './map/mapbox/mapFiles';
import { createPlaceSearch } from './placeSearch';
import { shareText } from './share';
import { createSpeechService } from './speech';
import { createPhoneFileStorage } from './storage/fileStorage';
import { createFileDownloader } from './updater/releaseClient';
import { acquireWakeLock } from './wakeLock';

export function createPhoneServices(): AppServices {
  return {
    appVersion: getAppConfig().version,
    contactEmail: getAppConfig().contactEmail,
    openUrl: openURL,
    restartApp: reloadAppAsync,
    bundledDataset,
    deviceLanguage: getDeviceLanguage(),
    createPlaceSearch,
    playHaptic,
    shareText,
    subscribeToLinks,
    keyValueStorage: AsyncStorage,
    fileStorage: createPhoneFileStorage(),
    connectivity: createPhoneConnectivity(),
    downloadFile: createFileDownloader(getAppConfig().datasetBaseUrl),
    MapView: createMapboxMapView(getAppConfig().mapboxToken),
    writeMapSource: createMapSourceWriter(),
    location: phoneLocation,
    speech: createSpeechService(),
    acquireWakeLock,
  };
}

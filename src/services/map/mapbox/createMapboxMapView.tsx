import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, Platform } from 'react-native';

import { mapImageNames } from '../assetTypes';
import { mapAssets } from '../mapAssets';
import type { MapViewComponent, MapViewProps } from '../types';
import { MapboxMap } from './MapboxMap';
import { writeGlyphFiles } from './mapFiles';
import { createTileAvailability } from './useHostedStyle';

/** Android's MapView throws on a blank token, even under a local style. */
const PLACEHOLDER_TOKEN = 'pk.placeholder';

/**
 * iOS's image loader creates its loaders, decoders and cache on first use, which is not thread-safe,
 * and the map loads all its images on concurrent threads. One earlier load creates them.
 */
async function initializeImageLoader(): Promise<void> {
  if (Platform.OS === 'ios') await Image.prefetch(mapAssets.imagesByName[mapImageNames.blank].uri);
}

async function initializeMapbox(accessToken: string | undefined): Promise<void> {
  await setAccessToken(accessToken || PLACEHOLDER_TOKEN);
  // On Android this call creates a MapView, so it must follow the token.
  setTelemetryEnabled(false);
  await initializeImageLoader().catch(console.warn);
  writeGlyphFiles();
}

/** Returns the phone's map component. Without `accessToken` it draws only our own base map. */
export function createMapboxMapView(accessToken: string | undefined): MapViewComponent {
  const tileAvailability = createTileAvailability(Boolean(accessToken));
  let initialization: Promise<void> | undefined;

  return function MapboxMapView(props: MapViewProps): ReactElement | null {
    const [isInitialized, setIsInitialized] = useState(false);

    useEffect(() => {
      // If storage is full, the glyph files are missing and the map is drawn without labels.
      initialization ??= initializeMapbox(accessToken).catch(console.warn);
      void initialization.then(() => setIsInitialized(true));
    }, []);

    return isInitialized ? <MapboxMap {...props} tileAvailability={tileAvailability} /> : null;
  };
}

import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useState, type ReactElement } from 'react';

import type { MapViewComponent, MapViewProps } from '../types';
import { MapboxMap } from './MapboxMap';
import { writeGlyphFiles } from './mapFiles';

/** Android's MapView throws on a blank token, even under a local style. */
const PLACEHOLDER_TOKEN = 'pk.placeholder';

async function initializeMapbox(accessToken: string | undefined): Promise<void> {
  await setAccessToken(accessToken || PLACEHOLDER_TOKEN);
  // On Android this call creates a MapView, so it must follow the token.
  setTelemetryEnabled(false);
  writeGlyphFiles();
}

/** Returns the phone's map component. Without `accessToken` it draws only our own base map. */
export function createMapboxMapView(accessToken: string | undefined): MapViewComponent {
  let initialization: Promise<void> | undefined;

  return function MapboxMapView(props: MapViewProps): ReactElement | null {
    const [isInitialized, setIsInitialized] = useState(false);

    useEffect(() => {
      // If storage is full, the glyph files are missing and the map is drawn without labels.
      initialization ??= initializeMapbox(accessToken).catch(console.warn);
      void initialization.then(() => setIsInitialized(true));
    }, []);

    return isInitialized ? <MapboxMap {...props} hasAccessToken={Boolean(accessToken)} /> : null;
  };
}

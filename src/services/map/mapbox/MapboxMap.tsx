import { Images, MapView, type MapState } from '@rnmapbox/maps';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fromLngLat, type LngLat } from '@/domain/geo/coordinates';
import type { ColorScheme } from '@/theme/colors';

import { MAP_IMAGE_SCALE } from '../assetTypes';
import { createLocalStyle } from '../localStyle';
import { mapAssets } from '../mapAssets';
import type { MapViewProps } from '../types';
import { MapboxCamera } from './MapboxCamera';
import { MapboxOverlay } from './MapboxOverlay';
import { getGlyphDirectory } from './mapFiles';
import { useHostedStyle } from './useHostedStyle';

const HOSTED_STYLE_URLS: Record<ColorScheme, string> = {
  light: 'mapbox://styles/mapbox/streets-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

const IMAGES = Object.fromEntries(
  Object.entries(mapAssets.imagesByName).map(([name, { uri, isSdf }]) => [
    name,
    { image: { uri, scale: MAP_IMAGE_SCALE }, sdf: isSdf },
  ]),
);

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

interface MapboxMapProps extends MapViewProps {
  hasAccessToken: boolean;
}

export function MapboxMap({
  hasAccessToken,
  scheme,
  baseMap,
  overlays,
  camera,
  bottomInset,
  onCameraChange,
}: MapboxMapProps): ReactElement {
  const { status, onStyleLoad, onLoadError } = useHostedStyle(hasAccessToken);
  const isHosted = status === 'loading' || status === 'loaded';
  const styleProps = useMemo(
    () =>
      isHosted
        ? { styleURL: HOSTED_STYLE_URLS[scheme] }
        : { styleJSON: JSON.stringify(createLocalStyle(scheme, baseMap, getGlyphDirectory().uri)) },
    [isHosted, scheme, baseMap],
  );

  const reportCameraChange = useCallback(
    ({ properties, gestures }: MapState) =>
      onCameraChange?.({
        center: fromLngLat(properties.center as LngLat),
        isGesture: gestures.isGestureActive,
      }),
    [onCameraChange],
  );

  const ornamentBottom = Math.round(bottomInset) + ORNAMENT_MARGIN;
  return (
    <MapView
      // A new native map discards the pending style request. Once a style has loaded, it is
      // replaced in place, which keeps the user's camera and gesture.
      key={status === 'styleUnavailable' ? 'local' : 'hosted'}
      {...styleProps}
      style={StyleSheet.absoluteFill}
      // A SurfaceView ignores the opacity and transforms of the stack's transitions.
      surfaceView={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onCameraChanged={onCameraChange && reportCameraChange}
      onDidFinishLoadingStyle={onStyleLoad}
      onMapLoadingError={onLoadError}
    >
      <MapboxCamera camera={camera} />
      <Images images={IMAGES} />
      {overlays.map((overlay) => (
        <MapboxOverlay key={`${overlay.id}-${isHosted}`} {...overlay} isOnHostedStyle={isHosted} />
      ))}
    </MapView>
  );
}

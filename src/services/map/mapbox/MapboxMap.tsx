import {
  Camera,
  Images,
  MapView,
  type CameraStop,
  type MapState,
  type ScreenPointPayload,
} from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fromLngLat, toLngLat, type LngLat } from '@/domain/geo/coordinates';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/camera';
import type { ColorScheme } from '@/theme/colors';

import { MAP_IMAGE_SCALE } from '../assetTypes';
import { IS_PRESSABLE, PRESS_RADIUS } from '../layers/layerBuilders';
import { createLocalStyle } from '../localStyle';
import { mapAssets } from '../mapAssets';
import type { MapCamera, MapViewProps } from '../types';
import { MapboxOverlay } from './MapboxOverlay';
import { getGlyphDirectory } from './mapFiles';

/** No layer is drawn until a style has loaded, so a slow style must not be awaited for long. */
export const STYLE_TIMEOUT_MS = 2500;

type HostedStyleStatus = 'loading' | 'loaded' | 'styleUnavailable' | 'tilesUnavailable';

interface HostedStyle {
  status: HostedStyleStatus;
  onStyleLoad: () => void;
  onLoadError: () => void;
}

const STATUS_AFTER_ERROR: Partial<Record<HostedStyleStatus, HostedStyleStatus>> = {
  loading: 'styleUnavailable',
  loaded: 'tilesUnavailable',
};

/**
 * Tracks whether Mapbox's style can be shown. It is tried offline too, because Mapbox's cache
 * serves the style and the tiles that were viewed before.
 */
function useHostedStyle(hasAccessToken: boolean): HostedStyle {
  const [status, setStatus] = useState<HostedStyleStatus>(
    hasAccessToken ? 'loading' : 'styleUnavailable',
  );

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('styleUnavailable'), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const onStyleLoad = useCallback(
    () => setStatus((current) => (current === 'loading' ? 'loaded' : current)),
    [],
  );
  const onLoadError = useCallback(
    () => setStatus((current) => STATUS_AFTER_ERROR[current] ?? current),
    [],
  );
  return { status, onStyleLoad, onLoadError };
}

function toCameraStop({ center, zoom, transitionMs }: MapCamera): CameraStop {
  return {
    centerCoordinate: toLngLat(center),
    zoomLevel: zoom,
    animationDuration: transitionMs,
    animationMode: transitionMs > 0 ? 'easeTo' : 'none',
  };
}

/**
 * Moves the camera by command. As a prop, an unchanged position would not reach the native view,
 * so the map could not return to it after a pan.
 */
function MapboxCamera({ camera }: { camera: MapCamera }): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const [initialCamera] = useState(camera);
  const [initialStop] = useState(() => toCameraStop({ ...camera, transitionMs: 0 }));

  useEffect(() => {
    cameraRef.current?.setCamera(camera === initialCamera ? initialStop : toCameraStop(camera));
  }, [camera, initialCamera, initialStop]);

  return (
    <Camera
      ref={cameraRef}
      defaultSettings={initialStop}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
}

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

type PressEvent = Feature<Point, ScreenPointPayload>;
type QueryFilter = Parameters<MapView['queryRenderedFeaturesInRect']>[1];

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
  onPress,
  onLongPress,
}: MapboxMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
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

  // A source's own `onPress` cannot reach the base style's layers, and Android reads its hitbox in
  // pixels. This query takes dp on both platforms.
  async function reportPress({ geometry, properties }: PressEvent): Promise<void> {
    const { screenPointX: x, screenPointY: y } = properties;
    const collection = await mapRef.current?.queryRenderedFeaturesInRect(
      [y - PRESS_RADIUS, x - PRESS_RADIUS, y + PRESS_RADIUS, x + PRESS_RADIUS],
      IS_PRESSABLE as QueryFilter,
      [],
    );
    onPress?.({
      point: fromLngLat(geometry.coordinates as LngLat),
      features: collection?.features ?? [],
    });
  }

  const ornamentBottom = Math.round(bottomInset) + ORNAMENT_MARGIN;
  return (
    <MapView
      // A new native map discards the pending style request. Once a style has loaded, it is
      // replaced in place, which keeps the user's camera and gesture.
      key={status === 'styleUnavailable' ? 'local' : 'hosted'}
      ref={mapRef}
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
      onPress={onPress && ((event) => void reportPress(event).catch(console.warn))}
      onLongPress={({ geometry }) => onLongPress?.(fromLngLat(geometry.coordinates as LngLat))}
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

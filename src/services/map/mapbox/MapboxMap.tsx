import {
  Camera,
  Images,
  MapView,
  type CameraStop,
  type MapState,
  type ScreenPointPayload,
} from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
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
import { useHostedStyle, type TileAvailability } from './useHostedStyle';

function toCameraStop({ center, zoom, transitionMs }: MapCamera): CameraStop {
  return {
    centerCoordinate: toLngLat(center),
    zoomLevel: zoom,
    animationDuration: transitionMs,
    animationMode: transitionMs > 0 ? 'easeTo' : 'none',
  };
}

interface MapboxCameraProps {
  camera: MapCamera;
  /** On a cold cache, Android leaves a camera that was set before the style at latitude 0. */
  hasStyle: boolean;
}

/**
 * Moves the camera by command. As a prop, an unchanged position would not reach the native view,
 * so the map could not return to it after a pan.
 */
function MapboxCamera({ camera, hasStyle }: MapboxCameraProps): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const [initialCamera] = useState(camera);
  const [initialStop] = useState(() => toCameraStop({ ...camera, transitionMs: 0 }));

  useEffect(() => {
    cameraRef.current?.setCamera(camera === initialCamera ? initialStop : toCameraStop(camera));
  }, [camera, hasStyle, initialCamera, initialStop]);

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

/** Android reports latitude 0 until it has applied the first camera. */
const UNSET_LATITUDE_TOLERANCE = 0.001;

const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;

type PressEvent = Feature<Point, ScreenPointPayload>;
type QueryFilter = Parameters<MapView['queryRenderedFeaturesInRect']>[1];

interface MapboxMapProps extends MapViewProps {
  tileAvailability: TileAvailability;
}

export function MapboxMap({
  tileAvailability,
  scheme,
  baseMap,
  allowsTiles,
  isVisible,
  overlays,
  camera,
  bottomInset,
  onCameraChange,
  onLoad,
  onPress,
  onLongPress,
  ref,
}: MapboxMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({ takeSnapshot: async () => mapRef.current?.takeSnap() }), []);

  const { status, hasStyle, onStyleLoad, onLoadError, onMove, onIdle } = useHostedStyle(
    tileAvailability,
    { allowsTiles, isVisible },
  );
  const isHosted = status === 'loading' || status === 'loaded';
  const styleProps = useMemo(
    () =>
      isHosted
        ? { styleURL: HOSTED_STYLE_URLS[scheme] }
        : { styleJSON: JSON.stringify(createLocalStyle(scheme, baseMap, getGlyphDirectory().uri)) },
    [isHosted, scheme, baseMap],
  );

  const reportCameraChange = useCallback(
    ({ properties, gestures: { isGestureActive: isGesture } }: MapState) => {
      const center = fromLngLat(properties.center as LngLat);
      if (Math.abs(center[0]) < UNSET_LATITUDE_TOLERANCE) return;
      onMove(isGesture);
      onCameraChange?.({ center, zoom: properties.zoom, isGesture });
    },
    [onMove, onCameraChange],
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
      onCameraChanged={reportCameraChange}
      onPress={onPress && ((event) => void reportPress(event).catch(console.warn))}
      onLongPress={({ geometry }) => onLongPress?.(fromLngLat(geometry.coordinates as LngLat))}
      onDidFinishLoadingStyle={onStyleLoad}
      onDidFinishLoadingMap={onLoad}
      onMapIdle={onIdle}
      onMapLoadingError={onLoadError}
    >
      <MapboxCamera camera={camera} hasStyle={hasStyle} />
      <Images images={IMAGES} />
      {overlays.map((overlay) => (
        <MapboxOverlay key={`${overlay.id}-${isHosted}`} {...overlay} isOnHostedStyle={isHosted} />
      ))}
    </MapView>
  );
}

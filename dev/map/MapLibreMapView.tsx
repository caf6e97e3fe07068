import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, prewarm, type MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';

import { toLatLng, toLngLat, type LatLng } from '@/domain/geo/coordinates';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/camera';
import type { MapPress } from '@/domain/map/mapPress';
import { IS_PRESSABLE, PRESS_RADIUS } from '@/services/map/layers/layerBuilders';
import type { MapViewProps } from '@/services/map/types';

import { addMapImages, createPreviewStyle } from './previewSources';

const LONG_PRESS_DELAY_MS = 500;
const PRESS_END_EVENT_NAMES = ['mouseup', 'touchend', 'touchcancel', 'movestart'];

function createMap(container: HTMLElement): MapLibreMap {
  // Keeps the workers while no map is mounted.
  prewarm();
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    keyboard: false,
    attributionControl: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();

  // Screenshots wait until this attribute is "false".
  for (const eventName of ['dataloading', 'movestart']) {
    map.on(eventName, () => container.setAttribute('data-rendering', 'true'));
  }
  map.on('idle', () => {
    if (map.getLayersOrder().length > 0) container.setAttribute('data-rendering', 'false');
  });
  return map;
}

/** The phone's map is also created after its screen's first frame, on a layout event. */
function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setHasPainted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}

/** Creates an empty map in the container. Returns null until the map has its images. */
function useMapLibreMap(containerRef: RefObject<HTMLElement | null>): MapLibreMap | null {
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const hasPainted = useHasPainted();

  useEffect(() => {
    if (!containerRef.current || !hasPainted) return;
    const map = createMap(containerRef.current);
    const loading = Promise.resolve(map.once('style.load'))
      .then(() => addMapImages(map))
      .then(() => setLoadedMap(map));
    return () => void loading.then(() => map.remove());
  }, [containerRef, hasPainted]);

  return loadedMap;
}

function queryPress({ target: map, point: { x, y }, lngLat }: MapMouseEvent): MapPress {
  const features = map.queryRenderedFeatures(
    [
      [x - PRESS_RADIUS, y - PRESS_RADIUS],
      [x + PRESS_RADIUS, y + PRESS_RADIUS],
    ],
    { filter: IS_PRESSABLE },
  );
  return { point: toLatLng(lngLat), features };
}

/** MapLibre has no long press event, and reports the release of one as a click. */
function usePressEvents(
  map: MapLibreMap | null,
  { onPress, onLongPress }: Pick<MapViewProps, 'onPress' | 'onLongPress'>,
): void {
  const reportPress = useEffectEvent((event: MapMouseEvent) => onPress?.(queryPress(event)));
  const reportLongPress = useEffectEvent((point: LatLng) => onLongPress?.(point));

  useEffect(() => {
    if (!map) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isLongPress = false;

    function startTimer({ lngLat }: Pick<MapMouseEvent, 'lngLat'>): void {
      clearTimeout(timer);
      isLongPress = false;
      timer = setTimeout(() => {
        isLongPress = true;
        reportLongPress(toLatLng(lngLat));
      }, LONG_PRESS_DELAY_MS);
    }

    const subscriptions = [
      map.on('mousedown', startTimer),
      map.on('touchstart', startTimer),
      ...PRESS_END_EVENT_NAMES.map((name) => map.on(name, () => clearTimeout(timer))),
      map.on('click', (event) => {
        if (!isLongPress) reportPress(event);
      }),
    ];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
  }, [map]);
}

/** The preview's stand-in for the Mapbox component: it draws the local style in a browser. */
export function MapLibreMapView({
  scheme,
  baseMap,
  overlays,
  camera,
  onCameraChange,
  onPress,
  onLongPress,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useMapLibreMap(containerRef);
  usePressEvents(map, { onPress, onLongPress });

  useEffect(() => {
    if (!map) return;
    const isFirstPosition = map.getLayersOrder().length === 0;
    const duration = isFirstPosition ? 0 : camera.transitionMs;
    // A screen that has just become visible has a stale size, which would offset the target.
    map.resize();
    map.easeTo({ center: toLngLat(camera.center), zoom: camera.zoom, duration });
  }, [map, camera]);

  useEffect(() => {
    map?.setStyle(createPreviewStyle(scheme, baseMap, overlays));
  }, [map, scheme, baseMap, overlays]);

  useEffect(() => {
    const subscription = map?.on('move', ({ originalEvent }) =>
      onCameraChange?.({
        center: toLatLng(map.getCenter()),
        zoom: map.getZoom(),
        isGesture: Boolean(originalEvent),
      }),
    );
    return () => subscription?.unsubscribe();
  }, [map, onCameraChange]);

  return (
    <div ref={containerRef} data-rendering="true" style={{ position: 'absolute', inset: 0 }} />
  );
}

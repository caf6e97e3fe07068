import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, type MapMouseEvent } from 'maplibre-gl';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';

import { toLatLng, toLngLat } from '@/domain/geo/coordinates';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/camera';
import type { MapOverlay, MapViewProps } from '@/services/map/types';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { addMapImages, createPreviewStyle } from './previewSources';

function createMap(container: HTMLElement): MapLibreMap {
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

/** Creates an empty map in the container. Returns null until the map has its images. */
function useMapLibreMap(containerRef: RefObject<HTMLElement | null>): MapLibreMap | null {
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    const loading = Promise.resolve(map.once('style.load'))
      .then(() => addMapImages(map))
      .then(() => setLoadedMap(map));
    return () => void loading.then(() => map.remove());
  }, [containerRef]);

  return loadedMap;
}

function dispatchPress(
  { target: map, point: { x, y } }: MapMouseEvent,
  overlays: MapOverlay[],
): void {
  const radius = MIN_TARGET_SIZE / 2;
  for (const { layers, onPress } of overlays) {
    if (!onPress) continue;
    const features = map.queryRenderedFeatures(
      [
        [x - radius, y - radius],
        [x + radius, y + radius],
      ],
      { layers: layers.map((layer) => layer.id) },
    );
    if (features.length > 0) onPress(features[0]);
  }
}

/** The preview's stand-in for the Mapbox component: it draws the local style in a browser. */
export function MapLibreMapView({
  scheme,
  baseMap,
  overlays,
  camera,
  onCameraChange,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useMapLibreMap(containerRef);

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
    const subscription = map?.on('click', (event) => dispatchPress(event, overlays));
    return () => subscription?.unsubscribe();
  }, [map, scheme, baseMap, overlays]);

  useEffect(() => {
    const subscription = map?.on('move', ({ originalEvent }) =>
      onCameraChange?.({ center: toLatLng(map.getCenter()), isGesture: Boolean(originalEvent) }),
    );
    return () => subscription?.unsubscribe();
  }, [map, onCameraChange]);

  return (
    <div ref={containerRef} data-rendering="true" style={{ position: 'absolute', inset: 0 }} />
  );
}

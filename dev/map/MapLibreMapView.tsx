import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapMouseEvent } from 'maplibre-gl';
import { useEffect, useRef, type ReactElement } from 'react';

import { toLatLng, toLngLat } from '@/domain/geo/coordinates';
import type { MapOverlay, MapViewProps } from '@/services/map/types';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { createPreviewStyle } from './createPreviewStyle';
import { useMapLibreMap } from './useMapLibreMap';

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

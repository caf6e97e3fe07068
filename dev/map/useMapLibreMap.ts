import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type RefObject } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '@/domain/map/camera';

import { addMapImages } from './previewSources';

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
export function useMapLibreMap(containerRef: RefObject<HTMLElement | null>): MapLibreMap | null {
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

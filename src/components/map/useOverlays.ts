import type { Feature } from 'geojson';
import { useMemo } from 'react';

import { createFeatureCollection } from '@/domain/map/geoJson';
import { useScheme } from '@/hooks/useTheme';
import type { MapOverlay, OverlayLayer } from '@/services/map/types';
import { mapColorsByScheme, type MapColors } from '@/theme/mapColors';

/**
 * Returns the overlays that draw `features`, which the caller memoises. Symbol layers get their own
 * source: while a tile waits for glyphs or images, none of its source's layers is drawn. They stay
 * above the base map's labels.
 */
export function useOverlays(
  id: string,
  features: Feature[],
  createLayers: (colors: MapColors) => OverlayLayer[],
  { isBelowBaseLabels }: Pick<MapOverlay, 'isBelowBaseLabels'> = {},
): MapOverlay[] {
  const scheme = useScheme();
  const data = useMemo(() => createFeatureCollection(features), [features]);
  const layerGroups = useMemo(() => {
    const layers = createLayers(mapColorsByScheme[scheme]);
    return [
      { id, isBelowBaseLabels, layers: layers.filter((layer) => layer.type !== 'symbol') },
      { id: `${id}-symbols`, layers: layers.filter((layer) => layer.type === 'symbol') },
    ].filter((group) => group.layers.length > 0);
  }, [id, isBelowBaseLabels, createLayers, scheme]);

  return layerGroups.map((group) => ({ ...group, data }));
}

import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { LOWEST_LABEL_LAYER_ID } from '@/services/map/layers/labelLayers';
import { createLocalStyle } from '@/services/map/localStyle';
import type { BaseMap, MapOverlay } from '@/services/map/types';
import type { ColorScheme } from '@/theme/colors';

import { GLYPH_DIRECTORY_URL } from './previewSources';

/** Returns the local style with `overlays` in it. MapLibre applies the difference between styles. */
export function createPreviewStyle(
  scheme: ColorScheme,
  baseMap: BaseMap,
  overlays: MapOverlay[],
): StyleSpecification {
  const style = createLocalStyle(scheme, baseMap, GLYPH_DIRECTORY_URL);
  for (const { id, data, layers, isBelowBaseLabels } of overlays) {
    const insertionIndex = isBelowBaseLabels
      ? style.layers.findIndex((layer) => layer.id === LOWEST_LABEL_LAYER_ID)
      : style.layers.length;
    const sourceLayers = layers.map((layer): LayerSpecification => ({ ...layer, source: id }));
    style.sources[id] = { type: 'geojson', data };
    style.layers.splice(insertionIndex, 0, ...sourceLayers);
  }
  return style;
}

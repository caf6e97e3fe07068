import {
  addProtocol,
  type LayerSpecification,
  type Map as MapLibreMap,
  type StyleSpecification,
} from 'maplibre-gl';

import type { IncrementalTask } from '@/domain/incrementalTask';
import { GLYPH_RANGE, MAP_IMAGE_SCALE } from '@/services/map/assetTypes';
import { LOWEST_LABEL_LAYER_ID } from '@/services/map/layers/labelLayers';
import { createLocalStyle } from '@/services/map/localStyle';
import { mapAssets } from '@/services/map/mapAssets';
import type { BaseMap, MapOverlay } from '@/services/map/types';
import type { ColorScheme } from '@/theme/colors';

const GLYPH_DIRECTORY_URL = 'glyphs://';

// The preview draws text from the phone's glyph files, so a fault in them shows here too.
addProtocol('glyphs', ({ url }) => {
  const fontName = url.slice(GLYPH_DIRECTORY_URL.length).replace(`.${GLYPH_RANGE}.pbf`, '');
  const bytes = Uint8Array.from(atob(mapAssets.glyphsByFont[fontName]), (byte) =>
    byte.charCodeAt(0),
  );
  return Promise.resolve({ data: bytes.buffer });
});

export async function addMapImages(map: MapLibreMap): Promise<void> {
  await Promise.all(
    Object.entries(mapAssets.imagesByName).map(async ([name, { uri, isSdf }]) => {
      const image = Object.assign(new Image(), { src: uri });
      await image.decode();
      map.addImage(name, image, { pixelRatio: MAP_IMAGE_SCALE, sdf: isSdf });
    }),
  );
}

export function* writeBlobMapSource(chunks: Iterable<string>): IncrementalTask<string> {
  const parts: string[] = [];
  for (const chunk of chunks) {
    parts.push(chunk);
    yield;
  }
  return URL.createObjectURL(new Blob(parts));
}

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

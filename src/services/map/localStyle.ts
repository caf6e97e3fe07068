import type { SourceSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { BASE_SOURCE_IDS } from '@/domain/map/baseFeatures';
import { createFeatureCollection } from '@/domain/map/geoJson';
import type { ColorScheme } from '@/theme/colors';
import { mapColorsByScheme } from '@/theme/mapColors';

import { createAreaLayers, createRoadLayers } from './layers/groundLayers';
import { createLabelLayers } from './layers/labelLayers';
import type { BaseMap } from './types';

function createSource(url: string | undefined): SourceSpecification {
  return { type: 'geojson', data: url ?? createFeatureCollection([]), maxzoom: 16 };
}

/** Returns the style of our own base map, which needs no network. */
export function createLocalStyle(
  scheme: ColorScheme,
  baseMap: BaseMap,
  glyphDirectoryUrl: string,
): StyleSpecification {
  const colors = mapColorsByScheme[scheme];
  return {
    version: 8,
    glyphs: `${glyphDirectoryUrl}{fontstack}.{range}.pbf`,
    sources: Object.fromEntries(BASE_SOURCE_IDS.map((id) => [id, createSource(baseMap[id])])),
    layers: [
      ...createAreaLayers(colors),
      ...createRoadLayers(colors),
      ...createLabelLayers(colors),
    ],
  };
}

import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { RoadClass } from '@/domain/mapPack/types';
import type { MapColors } from '@/theme/mapColors';

import { mapFonts } from '../assetTypes';
import { interpolateByZoom } from './expressions';
import { createLabelPaint } from './labelPaint';
import {
  createBarangayLayer,
  createLandmarkLayer,
  createSubdivisionLayer,
  createTownLayer,
} from './placeLayers';

export const LOWEST_LABEL_LAYER_ID = 'minor-street-names';

function createStreetNameLayer(
  colors: MapColors,
  id: string,
  roadClasses: RoadClass[],
  minzoom: number,
): SymbolLayerSpecification {
  return {
    id,
    type: 'symbol',
    source: 'streetNames',
    minzoom,
    filter: ['in', ['get', 'class'], ['literal', roadClasses]],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 200,
      'text-field': ['get', 'name'],
      'text-font': [mapFonts.medium],
      'text-size': interpolateByZoom([minzoom, 9.5], [18, 13]),
      'text-letter-spacing': 0.02,
      'text-max-angle': 30,
    },
    paint: createLabelPaint(colors, colors.streetLabel),
  };
}

/** In ascending priority: the renderer places the top layer's labels first. */
export function createLabelLayers(colors: MapColors): SymbolLayerSpecification[] {
  return [
    createStreetNameLayer(colors, LOWEST_LABEL_LAYER_ID, ['local', 'service', 'footpath'], 14.5),
    createSubdivisionLayer(colors),
    createLandmarkLayer(colors, 'landmark'),
    createStreetNameLayer(colors, 'main-street-names', ['major', 'secondary'], 12),
    createBarangayLayer(colors),
    createLandmarkLayer(colors, 'majorLandmark'),
    createTownLayer(colors),
  ];
}

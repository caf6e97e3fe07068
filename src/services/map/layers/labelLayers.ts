import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { PlaceKind } from '@/domain/map/baseFeatures';
import type { RoadClass } from '@/domain/mapPack/types';
import { placeColorNames, type MapColors } from '@/theme/mapColors';

import { mapFonts, PLACE_IMAGE_PREFIX } from '../assetTypes';
import type { SymbolLayer } from '../types';
import { createLabelPaint, interpolateByZoom, matchProperty } from './layerBuilders';

function selectCategoryColor(colors: MapColors): ExpressionSpecification {
  const [category, color, ...otherCases] = Object.entries(placeColorNames).flatMap(
    ([placeCategory, colorName]) => [placeCategory, colors[colorName]],
  );
  return ['match', ['get', 'category'], category, color, ...otherCases, colors.civicPlace];
}

/** Where labels collide, the place with the lowest `minZoom` stays. */
function createPlaceLayer(
  kind: PlaceKind,
  layout: SymbolLayer['layout'],
  paint: SymbolLayer['paint'],
): SymbolLayerSpecification {
  return {
    id: `${kind}-names`,
    type: 'symbol',
    source: 'places',
    filter: ['all', matchProperty('kind', kind), ['>=', ['zoom'], ['get', 'minZoom']]],
    layout: {
      'symbol-sort-key': ['get', 'minZoom'],
      'text-field': ['get', 'name'],
      'text-font': [mapFonts.medium],
      'text-line-height': 1.15,
      'text-max-width': 8,
      'text-padding': 8,
      ...layout,
    },
    paint,
  };
}

function createLandmarkLayer(colors: MapColors, kind: PlaceKind): SymbolLayerSpecification {
  const color = selectCategoryColor(colors);
  return createPlaceLayer(
    kind,
    {
      'icon-image': ['concat', PLACE_IMAGE_PREFIX, ['get', 'category']],
      'icon-padding': 0,
      'text-size': interpolateByZoom([12, 10], [17, 11.5]),
      'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
      'text-radial-offset': 0.95,
      'text-justify': 'auto',
    },
    {
      ...createLabelPaint(colors, color),
      'icon-color': color,
      'icon-halo-color': colors.labelHalo,
      'icon-halo-width': 1.4,
    },
  );
}

function createTownLayer(colors: MapColors): SymbolLayerSpecification {
  return {
    id: 'town-names',
    type: 'symbol',
    source: 'places',
    maxzoom: 12.5,
    filter: matchProperty('kind', 'town'),
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [mapFonts.bold],
      'text-size': interpolateByZoom([8, 12], [12, 16]),
      'text-variable-anchor': ['right', 'left', 'top', 'bottom'],
      'text-radial-offset': 1,
    },
    paint: createLabelPaint(colors, colors.townLabel, 1.8),
  };
}

function createSubdivisionLayer(colors: MapColors): SymbolLayerSpecification {
  const paint = createLabelPaint(colors, colors.districtLabel);
  return createPlaceLayer('subdivision', { 'text-size': 10.5 }, paint);
}

function createBarangayLayer(colors: MapColors): SymbolLayerSpecification {
  const layout: SymbolLayer['layout'] = {
    'text-size': interpolateByZoom([11, 8.5], [15, 11]),
    'text-transform': 'uppercase',
    'text-letter-spacing': 0.12,
  };
  return createPlaceLayer('barangay', layout, createLabelPaint(colors, colors.districtLabel));
}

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

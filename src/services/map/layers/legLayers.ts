import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '@/theme/mapColors';

import { mapFonts, mapImageNames } from '../assetTypes';
import type { OverlayLayer } from '../types';
import {
  createArrowLayer,
  createCodeLayer,
  createLabelPaint,
  createLineLayer,
  matchProperty,
  selectByFade,
} from './layerBuilders';

const RIDE_WIDTH = 7;
const FEEDER_WIDTH = 5;
const FADED_OPACITY = 0.35;
const WALK_STREET_MIN_ZOOM = 15;

const IS_RIDE = matchProperty('kind', 'ride');
const IS_FEEDER = matchProperty('kind', 'feeder');
const IS_WALK = matchProperty('kind', 'walk');
const IS_PROMINENT = matchProperty('isFaded', false);
const IS_PROMINENT_RIDE: ExpressionSpecification = ['all', IS_RIDE, IS_PROMINENT];

/** A feeder leg is solid along a mapped road, and dashed where it is a straight-line estimate. */
function createFeederLayers(colors: MapColors): OverlayLayer[] {
  const paint = {
    'line-color': colors.feeder,
    'line-width': FEEDER_WIDTH,
    'line-opacity': selectByFade(FADED_OPACITY, 1),
  };
  return [
    createLineLayer('feeder-casings', ['all', IS_FEEDER, IS_PROMINENT], {
      'line-color': colors.lineCasing,
      'line-width': FEEDER_WIDTH + 4,
    }),
    createLineLayer('feeders', ['all', IS_FEEDER, matchProperty('isStraightLine', false)], paint),
    createLineLayer(
      'estimated-feeders',
      ['all', IS_FEEDER, matchProperty('isStraightLine', true)],
      { ...paint, 'line-dasharray': [1.4, 1.7] },
    ),
  ];
}

export function createLegLayers(colors: MapColors): OverlayLayer[] {
  return [
    createLineLayer('walk-casings', ['all', IS_WALK, IS_PROMINENT], {
      'line-color': colors.lineCasing,
      'line-width': RIDE_WIDTH,
      'line-opacity': 0.8,
    }),
    createLineLayer('walks', IS_WALK, {
      'line-color': colors.walk,
      'line-width': 3.5,
      'line-dasharray': [0.8, 1.9],
      'line-opacity': selectByFade(FADED_OPACITY, 1),
    }),
    ...createFeederLayers(colors),
    createLineLayer('faded-rides', ['all', IS_RIDE, matchProperty('isFaded', true)], {
      'line-color': ['get', 'color'],
      'line-width': RIDE_WIDTH - 1,
      'line-opacity': FADED_OPACITY,
    }),
    createLineLayer('ride-casings', IS_PROMINENT_RIDE, {
      'line-color': colors.lineCasing,
      'line-width': RIDE_WIDTH + 4,
    }),
    createLineLayer('rides', IS_PROMINENT_RIDE, {
      'line-color': ['get', 'color'],
      'line-width': RIDE_WIDTH,
    }),
    createArrowLayer('ride-arrows', IS_PROMINENT_RIDE, RIDE_WIDTH),
  ];
}

/** Draws the code of each ride and the vehicle of each feeder leg. */
export function createVehicleLayers(colors: MapColors): OverlayLayer[] {
  return [
    createCodeLayer(colors, 'ride-codes'),
    {
      id: 'feeder-icons',
      type: 'symbol',
      filter: ['has', 'mode'],
      layout: {
        'icon-image': [
          'match',
          ['get', 'mode'],
          'shuttle',
          mapImageNames.shuttle,
          mapImageNames.tricycle,
        ],
        'icon-padding': 0,
      },
    },
  ];
}

/** The label mask of the selected trip confines the codes to where an alternative leaves it. */
export function createAlternativeLayers(colors: MapColors): OverlayLayer[] {
  const codeLayer = createCodeLayer(colors, 'alternative-codes');
  return [
    createLineLayer('alternative-rides', ['has', 'optionId'], {
      'line-color': ['coalesce', ['get', 'color'], colors.feeder],
      'line-width': 3.5,
      'line-opacity': 0.45,
    }),
    {
      ...codeLayer,
      layout: {
        ...codeLayer.layout,
        'symbol-placement': 'line',
        'symbol-spacing': 90,
        'icon-rotation-alignment': 'viewport',
        'text-rotation-alignment': 'viewport',
        'text-max-angle': 360,
      },
      paint: {
        ...codeLayer.paint,
        'icon-color': colors.lineCasing,
        'icon-halo-color': ['get', 'color'],
        'text-color': colors.markerLabel,
      },
    },
  ];
}

/** A walk covers the base map's name of its street, so the name is repeated beside it. */
export function createWalkStreetLayers(colors: MapColors): OverlayLayer[] {
  return [
    {
      id: 'walk-street-names',
      type: 'symbol',
      filter: ['>=', ['zoom'], WALK_STREET_MIN_ZOOM],
      layout: {
        'symbol-placement': 'line-center',
        'text-field': ['get', 'name'],
        'text-font': [mapFonts.bold],
        'text-size': 11.5,
        'text-offset': [0, -1.2],
      },
      paint: createLabelPaint(colors, colors.streetLabel, 1.8),
    },
  ];
}

import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '@/theme/mapColors';

import { mapFonts } from '../assetTypes';
import type { OverlayLayer } from '../types';
import {
  createArrowLayer,
  createLabelPaint,
  createLineLayer,
  matchProperty,
  selectByFade,
} from './layerBuilders';

const RIDE_WIDTH = 7;
const FADED_OPACITY = 0.35;
const WALK_STREET_MIN_ZOOM = 15;

const IS_RIDE = matchProperty('kind', 'ride');
const IS_WALK = matchProperty('kind', 'walk');
const IS_PROMINENT = matchProperty('isFaded', false);
const IS_PROMINENT_RIDE: ExpressionSpecification = ['all', IS_RIDE, IS_PROMINENT];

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

export function createAlternativeLayers(): OverlayLayer[] {
  return [
    createLineLayer('alternative-rides', ['has', 'optionId'], {
      'line-color': ['get', 'color'],
      'line-width': 3.5,
      'line-opacity': 0.45,
    }),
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

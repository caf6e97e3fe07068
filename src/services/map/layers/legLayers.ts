import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '@/theme/mapColors';

import type { OverlayLayer } from '../types';
import { createArrowLayer, createLineLayer } from './lineLayers';
import { matchProperty, selectByFade } from './expressions';

const RIDE_WIDTH = 7;
const FADED_OPACITY = 0.35;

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

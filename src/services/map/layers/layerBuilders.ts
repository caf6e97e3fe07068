import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '@/theme/mapColors';

import { ARROW_IMAGE_SIZE, mapFonts, mapImageNames } from '../assetTypes';
import type { LineLayer, SymbolLayer } from '../types';

export type ZoomStop = [zoom: number, value: number];

export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** In dp. With the width of a line or an icon, this gives a 44 dp target. */
export const PRESS_RADIUS = 20;

/** Routes, trip options, and the named points of our base map or of Mapbox's. */
export const IS_PRESSABLE: ExpressionSpecification = [
  'any',
  ['has', 'routeId'],
  ['has', 'optionId'],
  ['all', ['has', 'name'], ['==', ['geometry-type'], 'Point'], ['!=', ['get', 'kind'], 'town']],
];

export function interpolateByZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops.flat()];
}

export function matchProperty(name: string, value: string | boolean): ExpressionSpecification {
  return ['==', ['get', name], value];
}

/** Selects a value by the feature's `isFaded` property. */
export function selectByFade(fadedValue: number, normalValue: number): ExpressionSpecification {
  return ['case', matchProperty('isFaded', true), fadedValue, normalValue];
}

export function createLabelPaint(
  colors: MapColors,
  textColor: string | ExpressionSpecification,
  haloWidth = 1.4,
): SymbolLayer['paint'] {
  return {
    'text-color': textColor,
    'text-halo-color': colors.labelHalo,
    'text-halo-width': haloWidth,
  };
}

export function createLineLayer(
  id: string,
  filter: ExpressionSpecification,
  paint: LineLayer['paint'],
): LineLayer {
  return { id, type: 'line', filter, layout: ROUND_LINE_LAYOUT, paint };
}

/** `lineWidth` and `lineOffset` are those of the line that the arrows are drawn on. */
export function createArrowLayer(
  id: string,
  filter: ExpressionSpecification,
  lineWidth: number,
  lineOffset = 0,
): SymbolLayer {
  const scale = lineWidth / ARROW_IMAGE_SIZE;
  return {
    id,
    type: 'symbol',
    filter,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 30,
      'icon-image': mapImageNames.arrow,
      'icon-size': scale,
      'icon-offset': [0, lineOffset / scale],
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  };
}

/** Draws a route's code on a chip of its colour. */
export function createCodeLayer(colors: MapColors, id: string): SymbolLayer {
  return {
    id,
    type: 'symbol',
    filter: ['has', 'code'],
    layout: {
      'icon-image': mapImageNames.chip,
      'icon-text-fit': 'width',
      'icon-text-fit-padding': [0, 9, 0, 9],
      'icon-padding': 0,
      'text-field': ['get', 'code'],
      'text-font': [mapFonts.bold],
      'text-size': 11.5,
    },
    paint: {
      'icon-color': ['get', 'color'],
      'icon-halo-color': colors.lineCasing,
      'icon-halo-width': 1.5,
      'text-color': ['get', 'textColor'],
    },
  };
}

import type { MapColors } from '@/theme/mapColors';

import { mapImageNames } from '../assetTypes';
import type { LineLayer, OverlayLayer } from '../types';
import {
  createArrowLayer,
  createCodeLayer,
  createLineLayer,
  interpolateByZoom,
  matchProperty,
} from './layerBuilders';

const IS_ROUTE = matchProperty('kind', 'route');

const ROUTE_WIDTH = 6;

/** Traffic keeps right, so a loop's two passes of one street are drawn side by side. */
const LANE_OFFSET = 3.5;

/** Draws one route with its direction of travel. */
export function createRouteLayers(colors: MapColors): OverlayLayer[] {
  return [
    createLineLayer('route-casing', IS_ROUTE, {
      'line-color': colors.lineCasing,
      'line-width': ROUTE_WIDTH + 3,
      'line-offset': LANE_OFFSET,
    }),
    createLineLayer('route', IS_ROUTE, {
      'line-color': ['get', 'color'],
      'line-width': ROUTE_WIDTH,
      'line-offset': LANE_OFFSET,
    }),
    createArrowLayer('route-arrows', IS_ROUTE, ROUTE_WIDTH, LANE_OFFSET),
  ];
}

/**
 * Draws every route as a thin line. At street level the colours merge into one tint: twenty
 * overlapping routes would only make their street's name illegible.
 */
export function createNetworkLayers(colors: MapColors): LineLayer[] {
  return [
    createLineLayer('network-casings', IS_ROUTE, {
      'line-color': colors.lineCasing,
      'line-width': interpolateByZoom([9, 2.5], [12, 4.5], [14, 5], [15, 0]),
    }),
    createLineLayer('network-routes', IS_ROUTE, {
      // prettier-ignore
      'line-color': [
        'interpolate', ['linear'], ['zoom'],
        14, ['get', 'color'],
        15, colors.servedRoad,
      ],
      'line-width': interpolateByZoom([9, 1.4], [12, 2.5], [14, 3.2], [18, 12]),
    }),
  ];
}

/** Draws the network in that one tint at every zoom, as a background for markers. */
export function createMutedNetworkLayers(colors: MapColors): OverlayLayer[] {
  const [casings, routes] = createNetworkLayers(colors);
  return [
    { ...casings, paint: { ...casings.paint, 'line-width': 0 } },
    { ...routes, paint: { ...routes.paint, 'line-color': colors.servedRoad } },
  ];
}

export function createNetworkCodeLayers(colors: MapColors): OverlayLayer[] {
  return [createCodeLayer(colors, 'network-codes')];
}

/**
 * Labels avoid other symbols but not lines. Transparent symbols along each line, placed first,
 * keep the labels of every lower layer off it.
 */
export function createLabelMaskLayers(): OverlayLayer[] {
  return [
    {
      id: 'line-mask',
      type: 'symbol',
      filter: ['!=', ['get', 'isFaded'], true],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 8,
        'icon-image': mapImageNames.blank,
        'icon-allow-overlap': true,
        'icon-padding': 0,
      },
    },
  ];
}

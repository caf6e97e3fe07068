import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAX_ZOOM } from '@/domain/map/camera';
import type { MapSide } from '@/domain/map/mapLabel';
import type { MapColors } from '@/theme/mapColors';

import { mapFonts, mapImageNames } from '../assetTypes';
import type { CircleLayer, OverlayLayer, SymbolLayer } from '../types';
import { createLabelPaint, matchProperty, selectByFade } from './layerBuilders';

const RING_WIDTH = 3;

/** Returns a white-ringed disc over a soft shadow. */
function createDiscLayers(
  colors: MapColors,
  kind: string,
  fillColor: string | ExpressionSpecification,
  radius: number,
): CircleLayer[] {
  const filter = matchProperty('kind', kind);
  const shadowPaint: CircleLayer['paint'] = {
    'circle-color': colors.markerShadow,
    'circle-radius': radius + RING_WIDTH + 4,
    'circle-blur': 0.6,
    'circle-opacity': selectByFade(0, 0.45),
  };
  const discPaint: CircleLayer['paint'] = {
    'circle-color': fillColor,
    'circle-radius': selectByFade(radius - 1.5, radius),
    'circle-opacity': selectByFade(0.5, 1),
    'circle-stroke-color': colors.markerRing,
    'circle-stroke-width': selectByFade(RING_WIDTH - 1, RING_WIDTH),
    'circle-stroke-opacity': selectByFade(0.5, 1),
  };
  return [
    { id: `${kind}-shadows`, type: 'circle', filter, paint: shadowPaint },
    { id: `${kind}-discs`, type: 'circle', filter, paint: discPaint },
  ];
}

function createOriginLayer(colors: MapColors): CircleLayer {
  return {
    id: 'origin-ring',
    type: 'circle',
    filter: matchProperty('kind', 'origin'),
    paint: {
      'circle-color': colors.lineCasing,
      'circle-radius': 4,
      'circle-stroke-color': colors.markerLabel,
      'circle-stroke-width': 3.5,
    },
  };
}

/** A transparent symbol on each disc keeps labels off it. */
const MARKER_MASK_LAYER: SymbolLayer = {
  id: 'marker-mask',
  type: 'symbol',
  layout: { 'icon-image': mapImageNames.blank, 'icon-padding': 4, 'icon-allow-overlap': true },
};

const DESTINATION_PIN_LAYER: SymbolLayer = {
  id: 'destination-pin',
  type: 'symbol',
  filter: matchProperty('kind', 'destination'),
  layout: { 'icon-image': mapImageNames.pin, 'icon-anchor': 'bottom', 'icon-allow-overlap': true },
};

/** In order of preference. A label that extends away from the map's edge is not clipped by it. */
const LABEL_ANCHORS_BY_SIDE = {
  west: ['left', 'top-left', 'bottom-left', 'bottom', 'top', 'top-right', 'bottom-right', 'right'],
  east: ['right', 'top-right', 'bottom-right', 'bottom', 'top', 'top-left', 'bottom-left', 'left'],
} satisfies Record<MapSide, NonNullable<SymbolLayer['layout']>['text-variable-anchor']>;

function createLabelLayer(colors: MapColors, side: MapSide): SymbolLayer {
  return {
    id: `${side}-marker-labels`,
    type: 'symbol',
    filter: ['all', matchProperty('side', side), ['>=', ['zoom'], ['get', 'labelMinZoom']]],
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [mapFonts.bold],
      'text-size': 12,
      'text-line-height': 1.15,
      'text-max-width': 6,
      'text-variable-anchor': LABEL_ANCHORS_BY_SIDE[side],
      'text-radial-offset': 1.45,
      'text-justify': 'auto',
      'text-padding': 0,
    },
    paint: createLabelPaint(colors, colors.markerLabel, 2),
  };
}

/** Draws a trip's endpoints, and its stops or a route's terminals. */
export function createMarkerLayers(colors: MapColors): OverlayLayer[] {
  return [
    ...createDiscLayers(colors, 'destination', colors.brand, 2),
    ...createDiscLayers(colors, 'stop', ['coalesce', ['get', 'color'], colors.feeder], 5.5),
    createOriginLayer(colors),
    createLabelLayer(colors, 'west'),
    createLabelLayer(colors, 'east'),
    MARKER_MASK_LAYER,
    DESTINATION_PIN_LAYER,
  ];
}

/** Marks the point that the rider pressed. */
export function createSelectionLayers(colors: MapColors): OverlayLayer[] {
  return [
    {
      id: 'selection-halo',
      type: 'circle',
      paint: {
        'circle-color': colors.brand,
        'circle-opacity': 0.2,
        'circle-radius': 18,
        'circle-stroke-color': colors.brand,
        'circle-stroke-width': 1.5,
      },
    },
    { id: 'selection-pin', type: 'symbol', layout: DESTINATION_PIN_LAYER.layout },
  ];
}

export function createPositionLayers(colors: MapColors): OverlayLayer[] {
  return [
    {
      id: 'position-accuracy',
      type: 'circle',
      paint: {
        'circle-color': colors.brand,
        'circle-opacity': 0.14,
        // Doubling with each zoom level keeps the radius constant in metres.
        // prettier-ignore
        'circle-radius': [
          'interpolate', ['exponential', 2], ['zoom'],
          0, 0,
          MAX_ZOOM, ['get', 'accuracyRadiusAtMaxZoom'],
        ],
      },
    },
    // The halo tells the rider's disc from a stop of an orange route.
    {
      id: 'position-halo',
      type: 'circle',
      paint: { 'circle-color': colors.brand, 'circle-opacity': 0.24, 'circle-radius': 20 },
    },
    ...createDiscLayers(colors, 'position', colors.brand, 8),
    {
      id: 'position-heading',
      type: 'symbol',
      filter: ['has', 'headingDeg'],
      layout: {
        'icon-image': mapImageNames.heading,
        'icon-rotate': ['get', 'headingDeg'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
  ];
}

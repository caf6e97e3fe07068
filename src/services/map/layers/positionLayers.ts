import { MAX_ZOOM } from '@/domain/map/camera';
import type { MapColors } from '@/theme/mapColors';

import { mapImageNames } from '../assetTypes';
import type { OverlayLayer } from '../types';
import { createDiscLayers } from './markerLayers';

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

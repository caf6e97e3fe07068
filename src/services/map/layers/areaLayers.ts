import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapColors } from '@/theme/mapColors';

import { interpolateByZoom, matchProperty, ROUND_LINE_LAYOUT } from './expressions';

export function createAreaLayers(colors: MapColors): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.land } },
    {
      id: 'parks',
      type: 'fill',
      source: 'areas',
      filter: matchProperty('kind', 'park'),
      paint: { 'fill-color': colors.park },
    },
    // Below the fill, so that no outline crosses a river's mouth.
    {
      id: 'shore',
      type: 'line',
      source: 'areas',
      filter: matchProperty('kind', 'water'),
      layout: ROUND_LINE_LAYOUT,
      paint: { 'line-color': colors.shore, 'line-width': interpolateByZoom([10, 0.6], [16, 2]) },
    },
    {
      id: 'water',
      type: 'fill',
      source: 'areas',
      filter: matchProperty('kind', 'water'),
      paint: { 'fill-color': colors.water },
    },
  ];
}

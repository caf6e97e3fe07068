import type { LayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { RoadClass } from '@/domain/mapPack/types';
import type { MapColors } from '@/theme/mapColors';

import {
  interpolateByZoom,
  matchProperty,
  ROUND_LINE_LAYOUT,
  type ZoomStop,
} from './layerBuilders';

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

interface RoadStyle {
  roadClass: RoadClass;
  fill: keyof MapColors;
  casing: keyof MapColors;
  /** The road appears at the zoom of the first stop. */
  widthStops: ZoomStop[];
  casingMinZoom: number;
}

// prettier-ignore
const ROAD_STYLES: RoadStyle[] = [
  { roadClass: 'service', fill: 'minorRoad', casing: 'minorRoadCasing', casingMinZoom: 15,
    widthStops: [[13, 0.2], [15, 1.4], [18, 8]] },
  { roadClass: 'local', fill: 'minorRoad', casing: 'minorRoadCasing', casingMinZoom: 13,
    widthStops: [[11, 0.3], [13, 1.1], [15, 3.6], [18, 20]] },
  { roadClass: 'secondary', fill: 'secondaryRoad', casing: 'mainRoadCasing', casingMinZoom: 8,
    widthStops: [[8, 0.5], [12, 1.6], [15, 6], [18, 28]] },
  { roadClass: 'major', fill: 'majorRoad', casing: 'mainRoadCasing', casingMinZoom: 8,
    widthStops: [[8, 1], [12, 2.6], [15, 8], [18, 34]] },
];

function createRoadLayer(
  id: string,
  roadClass: RoadClass,
  minzoom: number,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  const filter = matchProperty('class', roadClass);
  return { id, type: 'line', source: 'roads', minzoom, filter, layout: ROUND_LINE_LAYOUT, paint };
}

function widenForCasing([zoom, width]: ZoomStop): ZoomStop {
  return [zoom, width + (zoom < 15 ? 0.9 : 1.6)];
}

/** Every casing is below every fill, so that roads merge at junctions. */
export function createRoadLayers(colors: MapColors): LineLayerSpecification[] {
  const footpaths = createRoadLayer('footpaths', 'footpath', 15, {
    'line-color': colors.footpath,
    'line-width': interpolateByZoom([15, 0.8], [18, 2]),
    'line-dasharray': [2, 2],
  });
  const casings = ROAD_STYLES.map(({ roadClass, casing, casingMinZoom, widthStops }) =>
    createRoadLayer(`${roadClass}-road-casings`, roadClass, casingMinZoom, {
      'line-color': colors[casing],
      'line-width': interpolateByZoom(...widthStops.map(widenForCasing)),
    }),
  );
  const fills = ROAD_STYLES.map(({ roadClass, fill, widthStops }) =>
    createRoadLayer(`${roadClass}-roads`, roadClass, widthStops[0][0], {
      'line-color': colors[fill],
      'line-width': interpolateByZoom(...widthStops),
    }),
  );
  return [footpaths, ...casings, ...fills];
}

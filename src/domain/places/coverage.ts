import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import type { Area } from '@/domain/dataset/types';
import { computeBounds } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/coordinates';
import { buildSpatialIndex } from '@/domain/geo/spatialIndex';

interface Outlined {
  outline: LatLng[];
}

/** Returns the area that contains `point`, or undefined outside the covered area. */
export function findArea(areas: Area[], point: LatLng): Area | undefined {
  return areas.find((area) => containsPoint(area, point));
}

/** Creates a function that returns the region containing a point, for repeated look-ups. */
export function createRegionLookup<Region extends Outlined>(
  regions: Region[],
): (point: LatLng) => Region | undefined {
  const regionBounds = regions.map(({ outline }) => computeBounds(outline));
  const findNearbyRegions = buildSpatialIndex(regions, regionBounds);
  return (point) => findNearbyRegions(point, 0).find((region) => containsPoint(region, point));
}

/** Containment does not depend on the order of the axes, so neither side is converted. */
function containsPoint({ outline }: Outlined, point: LatLng): boolean {
  return booleanPointInPolygon(point, { type: 'Polygon', coordinates: [outline] });
}

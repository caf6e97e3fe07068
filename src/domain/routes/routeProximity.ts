import { forEachInBatches } from '@/domain/collections';
import type { RouteLine } from '@/domain/dataset/types';
import { computeBounds, type Bounds } from '@/domain/geo/bounds';
import { toLngLat, type LatLng, type LngLat } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import { buildSpatialIndex } from '@/domain/geo/spatialIndex';
import type { IncrementalTask } from '@/domain/incrementalTask';

/** Returns the straight-line distance in metres to each route within `radiusM` of `point`. */
export type FindRoutesNear = (point: LatLng, radiusM: number) => Map<RouteLine, number>;

interface Segment {
  route: RouteLine;
  start: LngLat;
  end: LngLat;
}

export function* buildRouteProximity(routes: RouteLine[]): IncrementalTask<FindRoutesNear> {
  const segments: Segment[] = [];
  const segmentBounds: Bounds[] = [];
  yield* forEachInBatches(routes, (route) => {
    route.path.slice(1).forEach((end, index) => {
      const start = route.path[index];
      segments.push({ route, start: toLngLat(start), end: toLngLat(end) });
      segmentBounds.push(computeBounds([start, end]));
    });
  });
  const findNearbySegments = buildSpatialIndex(segments, segmentBounds);

  return (point, radiusM) => {
    const ruler = createRuler(point);
    const center = toLngLat(point);
    const distancesM = new Map<RouteLine, number>();
    for (const { route, start, end } of findNearbySegments(point, radiusM)) {
      const distanceM = ruler.pointToSegmentDistance(center, start, end);
      if (distanceM <= (distancesM.get(route) ?? radiusM)) distancesM.set(route, distanceM);
    }
    return distancesM;
  };
}

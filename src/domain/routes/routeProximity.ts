import Flatbush from 'flatbush';

import type { RouteLine } from '@/domain/dataset/types';
import { toLngLat, type LatLng, type LngLat } from '@/domain/geo/coordinates';
import { createRuler } from '@/domain/geo/distance';
import type { IncrementalTask } from '@/domain/incrementalTask';
import { sumBy } from '@/domain/sumBy';

/** Returns the straight-line distance in metres to each route within `radiusM` of `point`. */
export type FindRoutesNear = (point: LatLng, radiusM: number) => Map<RouteLine, number>;

interface Segment {
  route: RouteLine;
  start: LngLat;
  end: LngLat;
}

export function* buildRouteProximity(routes: RouteLine[]): IncrementalTask<FindRoutesNear> {
  if (routes.length === 0) return () => new Map();

  const segments: Segment[] = [];
  const tree = new Flatbush(sumBy(routes, (route) => route.path.length - 1));
  for (const route of routes) {
    const path = route.path.map(toLngLat);
    path.slice(1).forEach((end, index) => {
      const start = path[index];
      segments.push({ route, start, end });
      tree.add(
        Math.min(start[0], end[0]),
        Math.min(start[1], end[1]),
        Math.max(start[0], end[0]),
        Math.max(start[1], end[1]),
      );
    });
    yield;
  }
  tree.finish();

  return (point, radiusM) => {
    const ruler = createRuler(point);
    const center = toLngLat(point);
    const distancesM = new Map<RouteLine, number>();
    for (const segmentIndex of tree.search(...ruler.bufferPoint(center, radiusM))) {
      const { route, start, end } = segments[segmentIndex];
      const distanceM = ruler.pointToSegmentDistance(center, start, end);
      if (distanceM <= (distancesM.get(route) ?? radiusM)) distancesM.set(route, distanceM);
    }
    return distancesM;
  };
}

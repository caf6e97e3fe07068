import type { RouteLine } from '@/domain/dataset/types';
import { measurePlanarDistanceM, type Projection } from '@/domain/geo/projection';

import type { Track, TrackPoint } from './types';

function buildTrack(route: RouteLine, projection: Projection): Track {
  const { path, terminals, streets, direction } = route;
  const vertices: TrackPoint[] = [];
  let offsetM = 0;
  for (let index = 0; index < path.length; index++) {
    const point = projection.project(path[index]);
    if (index > 0) offsetM += measurePlanarDistanceM(vertices[index - 1], point);
    vertices.push({ x: point.x, y: point.y, offsetM: Math.round(offsetM), segmentIndex: index });
  }
  const lengthM = Math.round(offsetM);
  return { path, vertices, lengthM, isLoop: direction === 'loop', terminals, streets };
}

function reverseRoute(route: RouteLine): RouteLine {
  const lastIndex = route.path.length - 1;
  const terminals = route.terminals.map(({ name, pathIndex }) => ({
    name,
    pathIndex: lastIndex - pathIndex,
  }));
  const streets = route.streets.map(({ name }, index) => ({
    name,
    startIndex: lastIndex - (route.streets[index + 1]?.startIndex ?? lastIndex),
  }));
  return {
    ...route,
    path: [...route.path].reverse(),
    terminals: terminals.reverse(),
    streets: streets.reverse(),
  };
}

/** Returns one track for each direction in which `route` may be ridden. */
export function buildTracks(route: RouteLine, projection: Projection): Track[] {
  const directedRoutes =
    route.direction === 'bidirectional' ? [route, reverseRoute(route)] : [route];
  return directedRoutes.map((directedRoute) => buildTrack(directedRoute, projection));
}

import { findMinBy } from '@/domain/collections';
import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { MAX_ACCESS_WALK_M } from './limits';
import { projectOntoTrack } from './network/trackGeometry';
import type { Query } from './query';
import { selectTrips } from './selection/findTrips';
import type { DistantEndpoint, Endpoint, NoTripCause } from './types';

const ENDPOINTS: Endpoint[] = ['from', 'to'];

function describeDistantEndpoint(query: Query, endpoint: Endpoint): DistantEndpoint {
  const { index, avoidedRouteIds } = query;
  const { position } = query[endpoint];
  const allowedPatterns = index.patterns.filter(({ route }) => !avoidedRouteIds.includes(route.id));
  const candidates = (allowedPatterns.length > 0 ? allowedPatterns : index.patterns).map(
    ({ track }) => {
      const point = projectOntoTrack(track, position, track.vertices[0], track.lengthM);
      return { track, point, distanceM: Math.round(measurePlanarDistanceM(position, point)) };
    },
  );
  const nearest = findMinBy(candidates, (candidate) => candidate.distanceM);
  return {
    endpoint,
    nearestRouteDistanceM: nearest.distanceM > MAX_ACCESS_WALK_M ? nearest.distanceM : null,
  };
}

/** Explains why `query` has no trip, by lifting one constraint at a time. */
export function findNoTripCause(query: Query): NoTripCause {
  if (query.index.patterns.length === 0) return { kind: 'noConnection' };

  const hasTrip = (avoidedRouteIds: string[]): boolean =>
    selectTrips({ ...query, allowsDetour: true, avoidedRouteIds }).length > 0;
  if (!query.allowsDetour && hasTrip(query.avoidedRouteIds)) return { kind: 'detourOnly' };

  const avoidedRouteCount = query.avoidedRouteIds.length;
  if (avoidedRouteCount > 0 && hasTrip([])) return { kind: 'avoidedRoutes', avoidedRouteCount };

  const distantEndpoints = ENDPOINTS.filter(
    (endpoint) => query[endpoint].shortestWalkM > MAX_ACCESS_WALK_M,
  ).map((endpoint) => describeDistantEndpoint(query, endpoint));
  return distantEndpoints.length > 0
    ? { kind: 'tooFarFromRoute', distantEndpoints }
    : { kind: 'noConnection' };
}

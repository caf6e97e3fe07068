import { measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';

import { MAX_ACCESS_WALK_M } from './limits';
import { projectOntoTrack } from './network/trackGeometry';
import type { Track } from './network/types';
import type { Query } from './query';
import { selectTrips } from './selection/selectTrips';
import type { DistantEndpoint, Endpoint, NoTripCause } from './types';

const ENDPOINTS: Endpoint[] = ['from', 'to'];

function measureDistanceToTrackM(track: Track, position: PlanarPoint): number {
  const closest = projectOntoTrack(track, position, track.vertices[0], track.lengthM);
  return measurePlanarDistanceM(position, closest);
}

function describeDistantEndpoint(query: Query, endpoint: Endpoint): DistantEndpoint {
  const distancesM = query.index.patterns.map(({ track }) =>
    measureDistanceToTrackM(track, query[endpoint].position),
  );
  const distanceM = Math.ceil(Math.min(...distancesM));
  return { endpoint, nearestRouteDistanceM: distanceM > MAX_ACCESS_WALK_M ? distanceM : null };
}

/** Explains why `query` has no trip, by lifting one constraint at a time. */
export function findNoTripCause(query: Query): NoTripCause {
  if (query.index.patterns.length === 0) return { kind: 'noConnection' };

  const distantEndpoints = ENDPOINTS.filter(
    (endpoint) => query[endpoint].shortestWalkM > MAX_ACCESS_WALK_M,
  ).map((endpoint) => describeDistantEndpoint(query, endpoint));
  if (distantEndpoints.length > 0) return { kind: 'tooFarFromRoute', distantEndpoints };

  const hasTrip = (avoidedRouteIds: string[]): boolean =>
    selectTrips({ ...query, allowsRoundabout: true, avoidedRouteIds }).length > 0;
  if (!query.allowsRoundabout && hasTrip(query.avoidedRouteIds)) return { kind: 'roundaboutOnly' };

  const avoidedRouteCount = query.avoidedRouteIds.length;
  if (avoidedRouteCount > 0 && hasTrip([])) return { kind: 'avoidedRoutes', avoidedRouteCount };
  return { kind: 'noConnection' };
}

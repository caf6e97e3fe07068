import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { MAX_ACCESS_WALK_M, MAX_LONG_WALK_M } from './limits';
import { SAMPLE_SPACING_M } from './network/buildTracks';
import { projectOntoTrack } from './network/trackGeometry';
import type { Pattern, PatternStop } from './network/types';
import type { Query } from './query';
import { findAllDrafts, resolveDraft } from './selection/findTrips';
import { buildWalkOnlyTrip } from './selection/trip';
import type { DistantEndpoint, Endpoint, NoTripCause } from './types';

const ENDPOINTS: Endpoint[] = ['from', 'to'];

/** Measures to the nearest route that is not avoided, unless all are. */
function describeDistantEndpoint(query: Query, endpoint: Endpoint): DistantEndpoint {
  const { patterns, stops } = query.index;
  const { position } = query[endpoint];
  const isAvoided = ({ route }: Pattern): boolean => query.avoidedRouteIds.includes(route.id);
  const areAllAvoided = patterns.every(isAvoided);
  const isUsable = ({ patternIndex }: PatternStop): boolean =>
    areAllAvoided || !isAvoided(patterns[patternIndex]);

  let nearestSample = patterns[0].stops[0];
  let nearestStopM = Infinity;
  stops.forEach((stop) => {
    const stopM = measurePlanarDistanceM(position, stop);
    const sample = stopM < nearestStopM && stop.patternStops.find(isUsable);
    if (!sample) return;
    nearestSample = sample;
    nearestStopM = stopM;
  });
  const { track } = patterns[nearestSample.patternIndex];
  const point = projectOntoTrack(track, position, nearestSample, SAMPLE_SPACING_M);
  const distanceM = Math.round(measurePlanarDistanceM(position, point));
  return { endpoint, nearestRouteDistanceM: distanceM > MAX_ACCESS_WALK_M ? distanceM : null };
}

function hasTrip(query: Query): boolean {
  return findAllDrafts(query, 0).some((draft) => resolveDraft(query, draft));
}

/** Explains why `query` has no trip, by lifting one constraint at a time. */
export function findNoTripCause(query: Query): NoTripCause {
  if (query.index.patterns.length === 0) return { kind: 'noConnection' };

  const hasDetour = !query.allowsDetour && hasTrip({ ...query, allowsDetour: true });
  const avoidedRouteCount = query.avoidedRouteIds.length;
  // Beside a long way round, the avoided routes are the cause only if they give a direct trip.
  if (
    avoidedRouteCount > 0 &&
    hasTrip({ ...query, avoidedRouteIds: [], allowsDetour: !hasDetour })
  ) {
    return { kind: 'avoidedRoutes', avoidedRouteCount, hasDetour };
  }
  if (hasDetour) return { kind: 'detourOnly' };

  const straightLineM = measurePlanarDistanceM(query.from.position, query.to.position);
  if (straightLineM <= MAX_ACCESS_WALK_M && !buildWalkOnlyTrip(query, MAX_LONG_WALK_M)) {
    return { kind: 'noMappedPath', straightLineM };
  }

  const distantEndpoints = ENDPOINTS.filter(
    (endpoint) => query[endpoint].shortestWalkM > MAX_ACCESS_WALK_M,
  ).map((endpoint) => describeDistantEndpoint(query, endpoint));
  return distantEndpoints.length > 0
    ? { kind: 'tooFarFromRoute', distantEndpoints }
    : { kind: 'noConnection' };
}

import type { PatternStop } from '../network/types';
import type { Query } from '../query';
import { createRide, isRideAllowed, type Ride } from '../ride';
import type { RouteIndex } from '../routeIndex';

const MAX_END_DISTANCE_M = 100;
const LENGTH_TOLERANCE_M = 300;
const LENGTH_TOLERANCE_RATIO = 0.1;

function findPatternStopsNear(index: RouteIndex, { stopIndex }: PatternStop): PatternStop[] {
  const { stopIndexes, distancesM } = index.transfers[stopIndex];
  return stopIndexes
    .filter((_, position) => distancesM[position] <= MAX_END_DISTANCE_M)
    .flatMap((nearbyIndex) => index.stops[nearbyIndex].patternStops);
}

/** Returns every ride from near the boarding of `ride` to near its alighting, in route order. */
function findParallelRides(index: RouteIndex, ride: Ride<PatternStop>): Ride<PatternStop>[] {
  const alightingsByPattern: (PatternStop[] | undefined)[] = [];
  findPatternStopsNear(index, ride.alight).forEach((alight) => {
    (alightingsByPattern[alight.patternIndex] ??= []).push(alight);
  });
  const rides: Ride<PatternStop>[] = [];
  findPatternStopsNear(index, ride.board).forEach((board) => {
    alightingsByPattern[board.patternIndex]?.forEach((alight) => {
      rides.push(createRide(index.patterns[board.patternIndex], board, alight));
    });
  });
  return rides.sort((a, b) => a.board.patternIndex - b.board.patternIndex);
}

/** Returns one ride on each other route of the same fare zone that can replace `ride`. */
export function findInterchangeableRides(query: Query, ride: Ride<PatternStop>): Ride[] {
  const ownRoute = ride.pattern.route;
  const toleranceM = Math.max(LENGTH_TOLERANCE_M, ride.distanceM * LENGTH_TOLERANCE_RATIO);
  return findParallelRides(query.index, ride)
    .filter(
      ({ pattern: { route }, board, alight, distanceM }) =>
        Math.abs(distanceM - ride.distanceM) <= toleranceM &&
        route !== ownRoute &&
        route.fareZoneId === ownRoute.fareZoneId &&
        !query.avoidedRouteIds.includes(route.id) &&
        isRideAllowed(board, alight, distanceM),
    )
    .filter(({ pattern }, index, rides) => pattern.route !== rides[index - 1]?.pattern.route);
}

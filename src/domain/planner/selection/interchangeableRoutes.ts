import type { RouteLine } from '@/domain/dataset/types';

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

/** Returns the other routes of the same fare zone that link the ends of `ride` as directly. */
export function findInterchangeableRoutes(query: Query, ride: Ride<PatternStop>): RouteLine[] {
  const { index, avoidedRouteIds } = query;
  const ownRoute = ride.pattern.route;
  const toleranceM = Math.max(LENGTH_TOLERANCE_M, ride.distanceM * LENGTH_TOLERANCE_RATIO);

  const alightingsByPattern: (PatternStop[] | undefined)[] = [];
  findPatternStopsNear(index, ride.alight).forEach((alight) => {
    (alightingsByPattern[alight.patternIndex] ??= []).push(alight);
  });

  const routes = findPatternStopsNear(index, ride.board)
    .filter((board) =>
      alightingsByPattern[board.patternIndex]?.some((alight) => {
        const { distanceM } = createRide(index.patterns[board.patternIndex], board, alight);
        const isSimilarLength = Math.abs(distanceM - ride.distanceM) <= toleranceM;
        return isSimilarLength && isRideAllowed(board, alight, distanceM);
      }),
    )
    .sort((a, b) => a.patternIndex - b.patternIndex)
    .map((board) => index.patterns[board.patternIndex].route);

  return [...new Set(routes)].filter(
    (route) =>
      route !== ownRoute &&
      route.fareZoneId === ownRoute.fareZoneId &&
      !avoidedRouteIds.includes(route.id),
  );
}

import { computeFare } from '@/domain/fares/computeFare';
import { measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';

import { SAMPLE_SPACING_M } from '../network/buildTracks';
import type { Pattern, PatternStop, Stop } from '../network/types';
import type { Query } from '../query';
import { createRide, isRideAllowed, type Ride } from '../ride';

const MAX_END_DISTANCE_M = 110;
const LENGTH_TOLERANCE_M = 300;
const LENGTH_TOLERANCE_RATIO = 0.1;

/** Returns the stops around `point`, which lies near `anchor`, that are also a short walk away. */
function findStopsAround({ index }: Query, point: PlanarPoint, anchor: PatternStop): Stop[] {
  const { stopIndexes, distancesM } = index.transfers[anchor.stopIndex];
  return stopIndexes
    .filter(
      (_, neighborIndex) => distancesM[neighborIndex] <= MAX_END_DISTANCE_M + SAMPLE_SPACING_M / 2,
    )
    .map((stopIndex) => index.stops[stopIndex])
    .filter((stop) => measurePlanarDistanceM(stop, point) <= MAX_END_DISTANCE_M);
}

function hasSameFare({ fareTable }: Query, ride: Ride, other: Pattern): boolean {
  const computePatternFare = ({ route }: Pattern): number =>
    computeFare(fareTable.getPricing(route).fareRule, ride.distanceM, 'regular');
  return (
    other.route.fareZoneId === ride.pattern.route.fareZoneId ||
    computePatternFare(other) === computePatternFare(ride.pattern)
  );
}

function isInterchangeable(query: Query, ride: Ride, other: Ride): boolean {
  const toleranceM = Math.max(LENGTH_TOLERANCE_M, ride.distanceM * LENGTH_TOLERANCE_RATIO);
  return (
    Math.abs(other.distanceM - ride.distanceM) <= toleranceM &&
    other.pattern.route !== ride.pattern.route &&
    !query.avoidedRouteIds.includes(other.pattern.route.id) &&
    isRideAllowed(other.board, other.alight, other.distanceM) &&
    hasSameFare(query, ride, other.pattern)
  );
}

/**
 * Returns one ride on each other route that can replace `ride`, in route order.
 * `stopRide` is `ride` before its refinement.
 */
export function findInterchangeableRides(
  query: Query,
  ride: Ride,
  stopRide: Ride<PatternStop>,
): Ride[] {
  const alightingsByPattern: (PatternStop[] | undefined)[] = [];
  for (const stop of findStopsAround(query, ride.alight, stopRide.alight)) {
    stop.patternStops.forEach((alight) =>
      (alightingsByPattern[alight.patternIndex] ??= []).push(alight),
    );
  }

  const ridesByPattern: Ride[] = [];
  for (const stop of findStopsAround(query, ride.board, stopRide.board)) {
    stop.patternStops.forEach((board) => {
      const { patternIndex } = board;
      if (ridesByPattern[patternIndex]) return;
      const other = alightingsByPattern[patternIndex]
        ?.map((alight) => createRide(query.index.patterns[patternIndex], board, alight))
        .find((candidate) => isInterchangeable(query, ride, candidate));
      if (other) ridesByPattern[patternIndex] = other;
    });
  }
  return Object.values(ridesByPattern);
}

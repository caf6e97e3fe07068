import { measurePlanarDistanceM, type PlanarPoint } from '@/domain/geo/projection';

import type { Ride } from '../ride';
import { GAINS, hasGain, MAX_EXTRA_WALK_M } from './gains';
import type { TripSummary } from './trip';

/** A rider takes boarding or alighting points this close together for the same place. */
const SAME_LOCATION_RADIUS_M = 150;

function includesRoute(
  trip: TripSummary,
  rideIndex: number,
  { pattern: { route } }: Ride,
): boolean {
  return (
    trip.rides[rideIndex].pattern.route === route ||
    trip.interchangeableRides[rideIndex].some((ride) => ride.pattern.route === route)
  );
}

/** Checks whether the card of `trip` lists the route sequence of `rides`. */
function includesRouteSequence(trip: TripSummary, rides: Ride[]): boolean {
  return (
    rides.length === trip.rides.length &&
    rides.every((ride, index) => includesRoute(trip, index, ride))
  );
}

function isSameLocation(first: PlanarPoint, second: PlanarPoint): boolean {
  return measurePlanarDistanceM(first, second) <= SAME_LOCATION_RADIUS_M;
}

/** Aircon alone does not earn the same trip a second card. */
function hasAnyGain(trip: TripSummary, other: TripSummary): boolean {
  return GAINS.some((gain) => gain !== 'aircon' && hasGain(gain, trip.metrics, other.metrics));
}

/** Checks whether the card of `trip` would tell a rider nothing that the card of `other` does not. */
export function isDuplicate(trip: TripSummary, other: TripSummary): boolean {
  const { rides } = trip;
  if (rides.length !== other.rides.length) return false;
  if (includesRouteSequence(other, rides)) {
    return trip.metrics.walkM > other.metrics.walkM - MAX_EXTRA_WALK_M;
  }

  const hasSameEnds = (firstIndex: number, lastIndex: number): boolean =>
    isSameLocation(rides[firstIndex].board, other.rides[firstIndex].board) &&
    isSameLocation(rides[lastIndex].alight, other.rides[lastIndex].alight);
  const isSimilar =
    rides.every((ride, index) => includesRoute(other, index, ride) || hasSameEnds(index, index)) ||
    (hasSameEnds(0, rides.length - 1) && !hasAnyGain(other, trip));
  return isSimilar && !hasAnyGain(trip, other);
}

/** Removes the interchangeable rides that would put a route sequence of `other` on both cards. */
export function removeSharedSequences<Summary extends TripSummary>(
  trip: Summary,
  other: TripSummary,
): Summary {
  const { rides, interchangeableRides } = trip;
  const sharesSequence =
    rides.length === other.rides.length &&
    rides.every((ride, index) =>
      [ride, ...interchangeableRides[index]].some((listed) => includesRoute(other, index, listed)),
    );
  if (!sharesSequence) return trip;

  const distinctIndex = rides.findIndex((ride, index) => !includesRoute(other, index, ride));
  return {
    ...trip,
    interchangeableRides: interchangeableRides.map((substitutes, index) =>
      substitutes.filter((ride) => index !== distinctIndex || !includesRoute(other, index, ride)),
    ),
  };
}

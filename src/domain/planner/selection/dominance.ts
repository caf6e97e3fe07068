import { COST_PER_POINT } from '../cost';
import type { Ride } from '../ride';
import type { RidePreference } from '../types';
import type { Trip, TripMetrics } from './trip';

/** Smaller differences than these are not a reason to choose a trip. */
const MIN_WALK_GAIN_M = 250;
const MIN_FARE_GAIN = 1;
const MIN_DURATION_GAIN_MIN = 3;
const MIN_AIRCON_GAIN_M = 1000;

/** How much more an alternative may cost than another trip: the equivalent of a 900 m walk. */
export const ALTERNATIVE_MARGIN = 9 * COST_PER_POINT;

/** Riding this much further than another trip must improve the score by over the tolerance. */
const MAX_EXTRA_RIDE_M = 1000;
const SCORE_TOLERANCE = 1;

function hasGain(trip: TripMetrics, other: TripMetrics, preference: RidePreference): boolean {
  const airconGainM = Math.min(
    trip.modernRideM - other.modernRideM,
    other.rideM - other.modernRideM,
  );
  return (
    other.walkM - trip.walkM >= MIN_WALK_GAIN_M ||
    other.fare - trip.fare >= MIN_FARE_GAIN ||
    other.durationMin - trip.durationMin >= MIN_DURATION_GAIN_MIN ||
    (preference === 'aircon' && airconGainM >= MIN_AIRCON_GAIN_M)
  );
}

/** Checks whether `trip` gives a rider who prefers aircon the modern ride that `other` lacks. */
export function isAirconUpgrade(
  trip: TripMetrics,
  other: TripMetrics,
  preference: RidePreference,
): boolean {
  return (
    preference === 'aircon' &&
    trip.modernRideM > 0 &&
    other.modernRideM === 0 &&
    trip.rideCount <= other.rideCount
  );
}

/** Checks whether `trip` is pointless to show beside `other`. */
export function isDominated(
  trip: TripMetrics,
  other: TripMetrics,
  preference: RidePreference,
): boolean {
  if (other.rideCount > trip.rideCount || isAirconUpgrade(trip, other, preference)) return false;
  const isDetour =
    trip.rideM > other.rideM + MAX_EXTRA_RIDE_M && other.score <= trip.score + SCORE_TOLERANCE;
  if (isDetour) return true;
  return trip.rideCount > other.rideCount
    ? !hasGain(trip, other, preference)
    : trip.cost > other.cost + ALTERNATIVE_MARGIN;
}

/** A card that lists more routes means a shorter wait, which is worth this much extra cost. */
const ROUTE_SUPERSET_MARGIN = COST_PER_POINT / 2;

function includesRoute(trip: Trip, rideIndex: number, { pattern: { route } }: Ride): boolean {
  return (
    trip.rides[rideIndex].pattern.route === route ||
    trip.interchangeableRides[rideIndex].some((ride) => ride.pattern.route === route)
  );
}

/** Checks whether the card of `trip` lists the route sequence of `rides`. */
export function includesRouteSequence(trip: Trip, rides: Ride[]): boolean {
  return (
    rides.length === trip.rides.length &&
    rides.every((ride, index) => includesRoute(trip, index, ride))
  );
}

function includesAllRoutes(trip: Trip, other: Trip): boolean {
  return (
    includesRouteSequence(trip, other.rides) &&
    other.interchangeableRides.every((rides, index) =>
      rides.every((ride) => includesRoute(trip, index, ride)),
    )
  );
}

/** Checks whether the card of `trip` makes the card of `other` a duplicate. */
function subsumesTrip(trip: Trip, other: Trip, preference: RidePreference): boolean {
  if (isAirconUpgrade(other.metrics, trip.metrics, preference)) return false;
  if (!includesRouteSequence(trip, other.rides)) return false;
  const isRouteSuperset =
    includesAllRoutes(trip, other) && !includesRouteSequence(other, trip.rides);
  return trip.metrics.cost <= other.metrics.cost + (isRouteSuperset ? ROUTE_SUPERSET_MARGIN : 0);
}

/** Removes the interchangeable rides that repeat a route of `trip` or a card in `trips`. */
function removeListedRides(trip: Trip, trips: Trip[]): Trip {
  const interchangeableRides = trip.interchangeableRides.map((substitutes, rideIndex) =>
    substitutes.filter((substitute) => {
      if (trip.rides.some((ride) => ride.pattern.route === substitute.pattern.route)) return false;
      const rides = trip.rides.map((ride, index) => (index === rideIndex ? substitute : ride));
      return !trips.some((other) => includesRouteSequence(other, rides));
    }),
  );
  return { ...trip, interchangeableRides };
}

/** Returns `trips` with `newTrip`, unless it is redundant, and without the trips that it makes so. */
export function insertTrip(trips: Trip[], newTrip: Trip, preference: RidePreference): Trip[] {
  const isRedundant = (trip: Trip, other: Trip): boolean =>
    subsumesTrip(other, trip, preference) || isDominated(trip.metrics, other.metrics, preference);

  if (trips.some((trip) => isRedundant(newTrip, trip))) return trips;
  const keptTrips = trips.filter((trip) => !isRedundant(trip, newTrip));
  return [...keptTrips, removeListedRides(newTrip, keptTrips)];
}

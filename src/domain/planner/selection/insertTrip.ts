import { COST_PER_POINT } from '../cost';
import type { Ride } from '../ride';
import type { RidePreference } from '../types';
import { isAirconUpgrade, isDominated } from './dominance';
import type { Trip } from './trip';

/** A card that lists more routes means a shorter wait, which is worth this much extra cost. */
const ROUTE_SUPERSET_MARGIN = COST_PER_POINT / 2;

function listsRoute(trip: Trip, rideIndex: number, { pattern: { route } }: Ride): boolean {
  return (
    trip.rides[rideIndex].pattern.route === route ||
    trip.interchangeableRides[rideIndex].some((ride) => ride.pattern.route === route)
  );
}

/** Checks whether the card of `trip` lists the route sequence of `rides`. */
export function listsRoutesOf(trip: Trip, rides: Ride[]): boolean {
  return (
    rides.length === trip.rides.length &&
    rides.every((ride, index) => listsRoute(trip, index, ride))
  );
}

function listsAllRoutesOf(trip: Trip, other: Trip): boolean {
  return (
    listsRoutesOf(trip, other.rides) &&
    other.interchangeableRides.every((rides, index) =>
      rides.every((ride) => listsRoute(trip, index, ride)),
    )
  );
}

/** Checks whether the card of `trip` makes the card of `other` a duplicate. */
function subsumesTrip(trip: Trip, other: Trip, preference: RidePreference): boolean {
  if (isAirconUpgrade(other.metrics, trip.metrics, preference)) return false;
  if (!listsRoutesOf(trip, other.rides)) return false;
  const isRouteSuperset = listsAllRoutesOf(trip, other) && !listsRoutesOf(other, trip.rides);
  return trip.metrics.cost <= other.metrics.cost + (isRouteSuperset ? ROUTE_SUPERSET_MARGIN : 0);
}

/** Removes the interchangeable rides that repeat a route of `trip` or a card in `trips`. */
function removeListedRides(trip: Trip, trips: Trip[]): Trip {
  const interchangeableRides = trip.interchangeableRides.map((substitutes, rideIndex) =>
    substitutes.filter((substitute) => {
      if (trip.rides.some((ride) => ride.pattern.route === substitute.pattern.route)) return false;
      const rides = trip.rides.map((ride, index) => (index === rideIndex ? substitute : ride));
      return !trips.some((other) => listsRoutesOf(other, rides));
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

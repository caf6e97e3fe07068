/** What makes one trip worth choosing over another. */
import { UNCONFIRMED_ROUTE_POINTS } from '../cost';
import type { OptionReason, RidePreference } from '../types';
import type { TripMetrics } from './trip';

const MIN_WALK_GAIN_M = 150;
const MIN_DURATION_GAIN_MIN = 3;
const MIN_FARE_GAIN = 1;

/** A trip is much harder than another beyond these differences. */
export const MAX_EXTRA_WALK_M = 300;
export const MAX_EXTRA_DURATION_MIN = 8;

/** Riding this much further than another trip must improve the score by over the tolerance. */
const MAX_EXTRA_RIDE_M = 1000;
const SCORE_TOLERANCE = 1;

export type Gain = Exclude<OptionReason, 'recommended' | 'anotherJeep'>;

/** In the order in which they become a card's headline. */
export const GAINS: Gain[] = [
  'leastWalking',
  'fewerRides',
  'fastest',
  'cheapest',
  'confirmedRoute',
  'aircon',
];

/** Ranks aircon on no ride, on some rides and on every ride. */
function rankAircon({ airconRideCount, rideCount }: TripMetrics): number {
  if (airconRideCount === 0) return 0;
  return airconRideCount < rideCount ? 1 : 2;
}

export function hasGain(gain: Gain, trip: TripMetrics, other: TripMetrics): boolean {
  switch (gain) {
    case 'leastWalking':
      return other.walkM - trip.walkM >= MIN_WALK_GAIN_M;
    case 'fewerRides':
      return trip.rideCount < other.rideCount;
    case 'fastest':
      return other.durationMin - trip.durationMin >= MIN_DURATION_GAIN_MIN;
    case 'cheapest':
      return other.fare - trip.fare >= MIN_FARE_GAIN;
    case 'confirmedRoute':
      return other.hasUnconfirmedRoute && !trip.hasUnconfirmedRoute;
    case 'aircon':
      return other.rideCount > 0 && rankAircon(trip) > rankAircon(other);
  }
}

export function isMuchHarder(trip: TripMetrics, other: TripMetrics): boolean {
  return (
    trip.walkM > other.walkM + MAX_EXTRA_WALK_M ||
    trip.durationMin > other.durationMin + MAX_EXTRA_DURATION_MIN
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
    trip.hasModernRide &&
    !other.hasModernRide &&
    trip.rideCount <= other.rideCount
  );
}

/** Checks whether `trip` rides much further than `other` for about the same score, or a worse one. */
export function ridesNeedlessly(
  trip: TripMetrics,
  other: TripMetrics,
  preference: RidePreference,
): boolean {
  return (
    trip.rideM > other.rideM + MAX_EXTRA_RIDE_M &&
    other.rideCount <= trip.rideCount &&
    other.score <= trip.score + SCORE_TOLERANCE &&
    !hasGain('confirmedRoute', trip, other) &&
    !isAirconUpgrade(trip, other, preference)
  );
}

export function compareByScore(a: TripMetrics, b: TripMetrics): number {
  return a.score - b.score || a.rideM + a.walkM - (b.rideM + b.walkM);
}

export function losesNearTie(trip: TripMetrics, other: TripMetrics): boolean {
  return (
    hasGain('confirmedRoute', other, trip) && other.score <= trip.score + UNCONFIRMED_ROUTE_POINTS
  );
}

/** Checks whether to recommend `trip` rather than `other`: by score, with three exceptions. */
export function outranks(
  trip: TripMetrics,
  other: TripMetrics,
  preference: RidePreference,
): boolean {
  if (isAirconUpgrade(trip, other, preference)) return true;
  if (isAirconUpgrade(other, trip, preference)) return false;
  if (losesNearTie(other, trip) || ridesNeedlessly(other, trip, preference)) return true;
  if (losesNearTie(trip, other) || ridesNeedlessly(trip, other, preference)) return false;
  return compareByScore(trip, other) < 0;
}

import { COST_PER_POINT } from '../cost';
import type { RidePreference } from '../types';
import type { TripMetrics } from './tripMetrics';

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

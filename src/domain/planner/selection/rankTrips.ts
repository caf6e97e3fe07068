import { MAX_OPTION_COUNT } from '../limits';
import type { RidePreference } from '../types';
import { isAirconUpgrade } from './dominance';
import type { Trip } from './trip';

function compareByScore({ metrics: a }: Trip, { metrics: b }: Trip): number {
  return a.score - b.score || a.rideM + a.walkM - (b.rideM + b.walkM);
}

function findRecommendedTrip(trips: Trip[], preference: RidePreference): Trip {
  const [best, ...others] = [...trips].sort(compareByScore);
  return others.find((trip) => isAirconUpgrade(trip.metrics, best.metrics, preference)) ?? best;
}

/** Returns the recommended trip, then the alternatives of lowest search cost, ordered by score. */
export function rankTrips(trips: Trip[], preference: RidePreference): Trip[] {
  const recommended = findRecommendedTrip(trips, preference);
  const alternatives = trips
    .filter((trip) => trip !== recommended)
    .sort((a, b) => a.metrics.cost - b.metrics.cost)
    .slice(0, MAX_OPTION_COUNT - 1);
  return [recommended, ...alternatives.sort(compareByScore)];
}

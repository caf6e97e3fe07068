import { COST_PER_POINT, UNREACHABLE_COST } from '../cost';
import { MAX_OPTION_COUNT } from '../limits';
import type { RidePreference } from '../types';
import { ALTERNATIVE_MARGIN } from './dominance';
import type { Trip } from './trip';

/** A ride adds over 20 points, yet riders take a first or second one to avoid a long walk. */
const EXTRA_RIDE_MARGIN = 20 * COST_PER_POINT;

/** Returns the search cost from which a trip of `rideCount` rides would not be shown. */
export function computeCostLimit(
  trips: Trip[],
  rideCount: number,
  preference: RidePreference,
): number {
  // The cheapest trip with a modern ride must be found, however much it costs.
  const keptMetrics = trips
    .map((trip) => trip.metrics)
    .filter(
      (metrics) =>
        preference !== 'aircon' || metrics.modernRideM > 0 || metrics.rideCount < rideCount,
    )
    .sort((a, b) => a.cost - b.cost);
  const limits = keptMetrics.map((metrics) => {
    const addsRide = metrics.rideCount < rideCount && rideCount < 3;
    return metrics.cost + (addsRide ? EXTRA_RIDE_MARGIN : ALTERNATIVE_MARGIN);
  });
  return Math.min(...limits, keptMetrics[MAX_OPTION_COUNT - 1]?.cost ?? UNREACHABLE_COST);
}

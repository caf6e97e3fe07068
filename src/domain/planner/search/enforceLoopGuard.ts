import { computeRideCost } from '../cost';
import { isRideAllowed } from '../ride';
import type { SearchRide } from './types';

/**
 * Returns `ride` if it is allowed, else the cheapest allowed ride to the same stop that costs
 * under `maxCost`. This tries every boarding, so callers ask only for a ride that they would use.
 */
export function enforceLoopGuard(ride: SearchRide, maxCost: number): SearchRide | null {
  if (ride.isAllowed) return ride;

  const { scan, route, end } = ride;
  const { pattern, curve, direction, boardings } = scan;
  const lapM = pattern.track.isLoop ? pattern.track.lengthM : 0;
  let best: SearchRide | null = null;
  let bestCost = maxCost;
  for (let index = 0; index < boardings.length; index++) {
    const start = boardings[index];
    let distanceM = (end.offsetM - start.stop.offsetM) * direction;
    if (distanceM < 0) distanceM += lapM;
    if (!isRideAllowed(start.stop, end, distanceM)) continue;
    const cost = start.cost + computeRideCost(curve, distanceM);
    if (cost >= bestCost) continue;
    best = { scan, route, start, end, cost, isAllowed: true };
    bestCost = cost;
  }
  return best;
}

import { createRide } from '../ride';
import { enforceLoopGuard } from './enforceLoopGuard';
import type { LabelTable } from './labelTable';
import type { Candidate, SearchRide } from './types';

/** A ride and the ride of the opposite search that continues it, if any. */
interface Join {
  ride: SearchRide;
  oppositeRide: SearchRide | undefined;
  cost: number;
}

function usesRouteOf(ride: SearchRide, other: SearchRide | undefined): boolean {
  return !!other && (ride.route === other.route || ride.start.previous?.route === other.route);
}

/** Joins `ride` to the cheapest label at its end that repeats none of its routes. */
function joinRide(ride: SearchRide, labels: LabelTable): Join | null {
  const { stopIndex } = ride.end;
  const bestRide = labels.bestRides[stopIndex];
  if (!usesRouteOf(ride, bestRide)) {
    return { ride, oppositeRide: bestRide, cost: ride.cost + labels.bestCosts[stopIndex] };
  }
  const runnerUpRide = labels.runnerUpRides[stopIndex];
  if (!runnerUpRide || usesRouteOf(ride, runnerUpRide)) return null;
  return { ride, oppositeRide: runnerUpRide, cost: ride.cost + labels.runnerUpCosts[stopIndex] };
}

/** Returns the rides that lead to `lastRide`, in search order. */
function traceRides(lastRide: SearchRide | undefined): Candidate['rides'] {
  if (!lastRide) return [];
  const { scan, start, end } = lastRide;
  const ride =
    scan.direction > 0
      ? createRide(scan.pattern, start.stop, end)
      : createRide(scan.pattern, end, start.stop);
  return traceRides(start.previous).concat(ride);
}

/**
 * Returns the cheapest trip under `costLimit` that continues one of `rides` with a label of the
 * search from the opposite endpoint.
 */
export function joinRides(
  rides: SearchRide[],
  oppositeLabels: LabelTable,
  costLimit: number,
): Candidate | null {
  let best: Join | null = null;
  let bestCost = costLimit;
  for (let index = 0; index < rides.length; index++) {
    const maxRideCost = bestCost - oppositeLabels.bestCosts[rides[index].end.stopIndex];
    if (rides[index].cost >= maxRideCost) continue;
    const ride = enforceLoopGuard(rides[index], maxRideCost);
    const join = ride && joinRide(ride, oppositeLabels);
    if (!join || join.cost >= bestCost) continue;
    best = join;
    bestCost = join.cost;
  }
  if (!best) return null;

  const tripRides = traceRides(best.ride).concat(traceRides(best.oppositeRide).reverse());
  return { rides: best.ride.scan.direction > 0 ? tripRides : tripRides.reverse(), cost: bestCost };
}

import { createRide } from '../ride';
import type { LabelTable } from './labelTable';
import type { Candidate, SearchDirection, SearchRide } from './types';

function usesRouteOf(ride: SearchRide, other: SearchRide | undefined): boolean {
  if (!other) return false;
  const { route } = other.pattern;
  return ride.pattern.route === route || ride.previous?.pattern.route === route;
}

/** Returns the rides that lead to `lastRide`, in travel order. */
function traceRides(lastRide: SearchRide | undefined, direction: number): Candidate['rides'] {
  if (!lastRide) return [];
  const { pattern, start, end, previous } = lastRide;
  return direction > 0
    ? [...traceRides(previous, direction), createRide(pattern, start, end)]
    : [createRide(pattern, end, start), ...traceRides(previous, direction)];
}

/**
 * Returns the cheapest trip under `costLimit` that continues one of `rides` with a label of the
 * search from the opposite endpoint.
 */
export function joinRides(
  rides: SearchRide[],
  direction: SearchDirection,
  oppositeLabels: LabelTable,
  costLimit: number,
): Candidate | null {
  let bestCost = costLimit;
  let bestRide: SearchRide | undefined;
  let bestOppositeRide: SearchRide | undefined;
  for (let position = 0; position < rides.length; position++) {
    const ride = rides[position];
    const { stopIndex } = ride.end;
    let cost = ride.cost + oppositeLabels.bestCosts[stopIndex];
    if (cost >= bestCost) continue;
    let oppositeRide = oppositeLabels.bestRides[stopIndex];
    if (usesRouteOf(ride, oppositeRide)) {
      cost = ride.cost + oppositeLabels.runnerUpCosts[stopIndex];
      oppositeRide = oppositeLabels.runnerUpRides[stopIndex];
      if (cost >= bestCost || usesRouteOf(ride, oppositeRide)) continue;
    }
    bestCost = cost;
    bestRide = ride;
    bestOppositeRide = oppositeRide;
  }
  if (!bestRide) return null;
  const forwardRide = direction > 0 ? bestRide : bestOppositeRide;
  const backwardRide = direction > 0 ? bestOppositeRide : bestRide;
  return { rides: traceRides(forwardRide, 1).concat(traceRides(backwardRide, -1)), cost: bestCost };
}

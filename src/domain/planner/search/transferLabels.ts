import { COST_PER_POINT, WALK_COST_PER_M } from '../cost';
import type { Stop } from '../network/types';
import type { Query } from '../query';
import { enforceLoopGuard } from './enforceLoopGuard';
import { createLabelTable, insertLabel, type LabelTable } from './labelTable';
import type { SearchRide } from './types';

const MINOR_LANDMARK_PENALTY = 0.05 * COST_PER_POINT;
const NO_LANDMARK_PENALTY = 0.2 * COST_PER_POINT;
const SINGLE_ROUTE_PENALTY = 0.1 * COST_PER_POINT;

/** Breaks ties along a shared street in favour of a landmark, then of a stop with many routes. */
function computeTransferPenalty({ landmark, patternStops }: Stop): number {
  const routePenalty = Math.round(SINGLE_ROUTE_PENALTY / patternStops.length);
  if (!landmark) return routePenalty + NO_LANDMARK_PENALTY;
  return routePenalty + (landmark.isMajor ? 0 : MINOR_LANDMARK_PENALTY);
}

/** Labels the end of each ride whose cost, plus its stop's remaining cost, is under the limit. */
export function labelArrivals(
  ridesByPattern: SearchRide[][],
  remainingCosts: number[],
  costLimit: number,
): LabelTable {
  const labels = createLabelTable(remainingCosts.length);
  const { runnerUpCosts } = labels;

  function labelArrival(ride: SearchRide): void {
    const { stopIndex } = ride.end;
    const maxCost = Math.min(runnerUpCosts[stopIndex], costLimit - remainingCosts[stopIndex]);
    const allowedRide = ride.cost < maxCost && enforceLoopGuard(ride, maxCost);
    if (allowedRide) insertLabel(labels, stopIndex, allowedRide.cost, allowedRide);
  }

  // Allowed rides go first: their labels spare most of the others the search for a new boarding.
  const deferredRides: SearchRide[] = [];
  for (const rides of ridesByPattern) {
    for (let index = 0; index < rides.length; index++) {
      const ride = rides[index];
      if (ride.cost >= runnerUpCosts[ride.end.stopIndex]) continue;
      if (ride.isAllowed) labelArrival(ride);
      else deferredRides.push(ride);
    }
  }
  deferredRides.forEach(labelArrival);
  return labels;
}

/** Labels the stops within a transfer walk of any of `arrivals`. */
export function labelTransfers({ index, walkLimits }: Query, arrivals: LabelTable): LabelTable {
  const labels = createLabelTable(index.stops.length);
  arrivals.bestRides.forEach((bestRide, source) => {
    if (!bestRide) return;
    const { runnerUpCosts } = labels;
    const { stopIndexes, distancesM } = index.transfers[source];
    const runnerUpRide = arrivals.runnerUpRides[source];
    const runnerUpExtraCost = arrivals.runnerUpCosts[source] - bestRide.cost;
    const sourceCost = bestRide.cost + computeTransferPenalty(index.stops[source]);
    for (let position = 0; position < stopIndexes.length; position++) {
      const target = stopIndexes[position];
      const cost = sourceCost + distancesM[position] * WALK_COST_PER_M;
      if (cost >= runnerUpCosts[target] || distancesM[position] > walkLimits.transferM) continue;
      insertLabel(labels, target, cost, bestRide);
      if (runnerUpRide && cost + runnerUpExtraCost < runnerUpCosts[target]) {
        insertLabel(labels, target, cost + runnerUpExtraCost, runnerUpRide);
      }
    }
  });
  return labels;
}

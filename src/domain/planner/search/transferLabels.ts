import { WALK_COST_PER_M } from '../cost';
import type { Query } from '../query';
import { enforceLoopGuard } from './enforceLoopGuard';
import { createLabelTable, insertLabel, type LabelTable } from './labelTable';
import type { SearchRide } from './types';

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

  // Allowed rides are labelled first, so that most deferred rides skip `enforceLoopGuard`.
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
    const sourceCost = bestRide.cost + index.transferPenalties[source];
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

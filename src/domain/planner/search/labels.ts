import { UNREACHABLE_COST, WALK_COST_PER_M } from '../cost';
import { MAX_TRANSFER_WALK_M } from '../limits';
import type { Query } from '../query';
import { enforceLoopGuard } from './scanPattern';
import type { SearchRide } from './types';

/**
 * For each stop, the two cheapest ways to reach it whose last routes differ. A trip never uses a
 * route twice, so the runner-up serves the route that the best label arrived on.
 * A label that was reached on foot from the endpoint has a cost and no ride.
 */
export interface LabelTable {
  /** The stops that have a label. The other arrays are indexed by stop. */
  stopIndexes: number[];
  bestCosts: number[];
  bestRides: (SearchRide | undefined)[];
  runnerUpCosts: number[];
  runnerUpRides: (SearchRide | undefined)[];
}

export function createLabelTable(stopCount: number): LabelTable {
  return {
    stopIndexes: [],
    bestCosts: new Array<number>(stopCount).fill(UNREACHABLE_COST),
    bestRides: new Array<SearchRide | undefined>(stopCount),
    runnerUpCosts: new Array<number>(stopCount).fill(UNREACHABLE_COST),
    runnerUpRides: new Array<SearchRide | undefined>(stopCount),
  };
}

/** Records a label. The caller has checked that `cost` is below the stop's runner-up cost. */
function insertLabel(table: LabelTable, stopIndex: number, cost: number, ride: SearchRide): void {
  const bestCost = table.bestCosts[stopIndex];
  const bestRide = table.bestRides[stopIndex];
  const isBest = cost < bestCost;
  if (isBest) {
    table.bestCosts[stopIndex] = cost;
    table.bestRides[stopIndex] = ride;
  }
  if (!bestRide) {
    table.stopIndexes.push(stopIndex);
  } else if (bestRide.route !== ride.route) {
    table.runnerUpCosts[stopIndex] = isBest ? bestCost : cost;
    table.runnerUpRides[stopIndex] = isBest ? bestRide : ride;
  }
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
export function labelTransfers({ index, walkTolerance }: Query, arrivals: LabelTable): LabelTable {
  const labels = createLabelTable(index.stops.length);
  const maxWalkM = MAX_TRANSFER_WALK_M + walkTolerance.transferM;
  arrivals.bestRides.forEach((bestRide, source) => {
    if (!bestRide) return;
    const { runnerUpCosts } = labels;
    const { stopIndexes, distancesM } = index.transfers[source];
    const runnerUpRide = arrivals.runnerUpRides[source];
    const runnerUpExtraCost = arrivals.runnerUpCosts[source] - bestRide.cost;
    const sourceCost = bestRide.cost + index.transferPenalties[source];
    for (let neighborIndex = 0; neighborIndex < stopIndexes.length; neighborIndex++) {
      const target = stopIndexes[neighborIndex];
      const cost = sourceCost + distancesM[neighborIndex] * WALK_COST_PER_M;
      if (cost >= runnerUpCosts[target] || distancesM[neighborIndex] > maxWalkM) continue;
      insertLabel(labels, target, cost, bestRide);
      if (runnerUpRide && cost + runnerUpExtraCost < runnerUpCosts[target]) {
        insertLabel(labels, target, cost + runnerUpExtraCost, runnerUpRide);
      }
    }
  });
  return labels;
}

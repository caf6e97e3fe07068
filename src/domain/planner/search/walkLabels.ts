import type { NearbyStops } from '@/domain/walking/walkModel';

import { COST_PER_POINT, WALK_COST_PER_M } from '../cost';
import type { Stop } from '../network/types';
import type { RouteIndex } from '../routeIndex';
import { enforceLoopGuard } from './enforceLoopGuard';
import { createLabelTable, insertLabel, type LabelTable } from './labelTable';
import type { SearchRide } from './types';

const MINOR_LANDMARK_PENALTY = COST_PER_POINT / 20;
const NO_LANDMARK_PENALTY = COST_PER_POINT / 5;
const QUIET_STOP_PENALTY = COST_PER_POINT / 10;

/** Breaks ties along a shared street in favour of a landmark, then of a stop with many routes. */
function computeTransferPenalty({ landmark, patternStops }: Stop): number {
  const quietPenalty = Math.round(QUIET_STOP_PENALTY / patternStops.length);
  if (!landmark) return quietPenalty + NO_LANDMARK_PENALTY;
  return quietPenalty + (landmark.isMajor ? 0 : MINOR_LANDMARK_PENALTY);
}

/** Labels the stops that an endpoint reaches within `maxDistanceM` on foot. */
export function labelAccessWalks(
  index: RouteIndex,
  nearbyStops: NearbyStops,
  maxDistanceM: number,
): LabelTable {
  const labels = createLabelTable(index.stops.length);
  nearbyStops.stopIndexes.forEach((stopIndex, position) => {
    const distanceM = nearbyStops.distancesM[position];
    if (distanceM > maxDistanceM) return;
    labels.stopIndexes.push(stopIndex);
    labels.bestCosts[stopIndex] = distanceM * WALK_COST_PER_M;
  });
  return labels;
}

function labelRideEnds(
  ridesByPattern: SearchRide[][],
  remainingCosts: number[],
  costLimit: number,
): LabelTable {
  const labels = createLabelTable(remainingCosts.length);
  const deferredRides: SearchRide[] = [];
  const labelRideEnd = (ride: SearchRide): void => {
    const { stopIndex } = ride.end;
    const maxCost = Math.min(
      labels.runnerUpCosts[stopIndex],
      costLimit - remainingCosts[stopIndex],
    );
    const allowedRide = ride.cost < maxCost && enforceLoopGuard(ride, maxCost);
    if (allowedRide) insertLabel(labels, stopIndex, allowedRide.cost, allowedRide);
  };
  // Allowed rides go first: their labels spare most of the others the search for a new boarding.
  for (const rides of ridesByPattern) {
    for (let position = 0; position < rides.length; position++) {
      const ride = rides[position];
      if (ride.cost >= labels.runnerUpCosts[ride.end.stopIndex]) continue;
      if (ride.isAllowed) labelRideEnd(ride);
      else deferredRides.push(ride);
    }
  }
  deferredRides.forEach(labelRideEnd);
  return labels;
}

/**
 * Labels the stops within a transfer walk of the end of any ride whose cost, plus that stop's
 * entry in `remainingCosts`, is under `costLimit`.
 */
export function labelTransferWalks(
  index: RouteIndex,
  ridesByPattern: SearchRide[][],
  remainingCosts: number[],
  costLimit: number,
  maxDistanceM: number,
): LabelTable {
  const arrivals = labelRideEnds(ridesByPattern, remainingCosts, costLimit);
  const labels = createLabelTable(index.stops.length);
  const { runnerUpCosts } = labels;
  arrivals.bestRides.forEach((bestRide, source) => {
    if (!bestRide) return;
    const runnerUpRide = arrivals.runnerUpRides[source];
    const sourceCost = bestRide.cost + computeTransferPenalty(index.stops[source]);
    const { stopIndexes, distancesM } = index.transfers[source];
    for (let position = 0; position < stopIndexes.length; position++) {
      const target = stopIndexes[position];
      const cost = sourceCost + distancesM[position] * WALK_COST_PER_M;
      if (cost >= runnerUpCosts[target] || distancesM[position] > maxDistanceM) continue;
      insertLabel(labels, target, cost, bestRide);
      if (!runnerUpRide) continue;
      const runnerUpCost = cost + runnerUpRide.cost - bestRide.cost;
      if (runnerUpCost < runnerUpCosts[target])
        insertLabel(labels, target, runnerUpCost, runnerUpRide);
    }
  });
  return labels;
}

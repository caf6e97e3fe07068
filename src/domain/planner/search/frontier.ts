import { sumBy } from '@/domain/collections';

import { WALK_COST_PER_M } from '../cost';
import type { Query, QueryEndpoint } from '../query';
import { createLabelTable, type LabelTable } from './labelTable';
import { prepareScans } from './prepareScans';
import { scanPattern } from './scanPattern';
import { labelArrivals, labelTransfers } from './transferLabels';
import type { SearchDirection, SearchRide } from './types';

/** The stops at which the search from one endpoint can start its next ride. */
export interface Frontier {
  query: Query;
  endpoint: QueryEndpoint;
  direction: SearchDirection;
  labels: LabelTable;
}

/** The rides that leave a frontier. */
export interface RideSet {
  frontier: Frontier;
  ridesByPattern: SearchRide[][];
  /** For each stop, a lower bound on the cost of finishing the trip from it. */
  remainingCosts: number[];
}

/** Labels the stops that are at most `walkSlackM` further from an endpoint than its nearest. */
export function createFrontier(
  query: Query,
  direction: SearchDirection,
  walkSlackM: number,
): Frontier {
  const endpoint = direction > 0 ? query.from : query.to;
  const maxWalkM = Math.min(endpoint.shortestWalkM + walkSlackM, query.walkLimits.accessM);
  const { stopIndexes, distancesM } = endpoint.walkTree.nearbyStops;
  const labels = createLabelTable(query.index.stops.length);
  stopIndexes.forEach((stopIndex, position) => {
    if (distancesM[position] > maxWalkM) return;
    labels.stopIndexes.push(stopIndex);
    labels.bestCosts[stopIndex] = distancesM[position] * WALK_COST_PER_M;
  });
  return { query, endpoint, direction, labels };
}

export function countBoardings({ query, labels }: Frontier): number {
  return sumBy(labels.stopIndexes, (stopIndex) => query.index.stops[stopIndex].patternStops.length);
}

export function scanFrontier(
  frontier: Frontier,
  remainingCosts: number[],
  costLimit: number,
): RideSet {
  const scans = prepareScans(frontier.query, frontier.labels, frontier.direction);
  const ridesByPattern = scans.map((scan) => scanPattern(scan, remainingCosts, costLimit));
  return { frontier, ridesByPattern, remainingCosts };
}

/** Returns the frontier after one of the rides and a transfer walk. */
export function advanceFrontier(
  { frontier, ridesByPattern, remainingCosts }: RideSet,
  costLimit: number,
): Frontier {
  const arrivals = labelArrivals(ridesByPattern, remainingCosts, costLimit);
  return { ...frontier, labels: labelTransfers(frontier.query, arrivals) };
}

import { sumBy } from '@/domain/collections';

import { UNREACHABLE_COST, WALK_COST_PER_M } from '../cost';
import type { Pattern } from '../network/types';
import type { Query, QueryEndpoint } from '../query';
import type { RouteIndex } from '../routeIndex';
import { createLabelTable, labelArrivals, labelTransfers, type LabelTable } from './labels';
import { scanPattern } from './scanPattern';
import type { Boarding, PatternScan, SearchDirection, SearchRide } from './types';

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
  const maxWalkM = Math.min(
    endpoint.shortestWalkM + walkSlackM,
    endpoint.maxWalkM + query.walkTolerance.accessM,
  );
  const { stopIndexes, distancesM } = endpoint.walkTree.nearbyStops;
  const labels = createLabelTable(query.index.stops.length);
  stopIndexes.forEach((stopIndex, index) => {
    if (distancesM[index] > maxWalkM) return;
    labels.stopIndexes.push(stopIndex);
    labels.bestCosts[stopIndex] = distancesM[index] * WALK_COST_PER_M;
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

function findLabelledPatterns({ patterns, stops }: RouteIndex, labels: LabelTable): Pattern[] {
  const isLabelled = new Array<boolean>(patterns.length).fill(false);
  labels.stopIndexes.forEach((stopIndex) => {
    const { patternStops } = stops[stopIndex];
    for (let index = 0; index < patternStops.length; index++) {
      isLabelled[patternStops[index].patternIndex] = true;
    }
  });
  return patterns.filter((_, patternIndex) => isLabelled[patternIndex]);
}

/** Returns the labelled stops of a pattern, without labels that arrive on its own route. */
function collectBoardings({ stops, route }: Pattern, labels: LabelTable): Boarding[] {
  const { bestCosts, bestRides, runnerUpCosts, runnerUpRides } = labels;
  const boardings: Boarding[] = [];
  for (let index = 0; index < stops.length; index++) {
    const stop = stops[index];
    const { stopIndex } = stop;
    if (bestCosts[stopIndex] === UNREACHABLE_COST) continue;
    if (bestRides[stopIndex]?.route !== route) {
      boardings.push({ stop, cost: bestCosts[stopIndex], previous: bestRides[stopIndex] });
    } else if (runnerUpRides[stopIndex]) {
      boardings.push({ stop, cost: runnerUpCosts[stopIndex], previous: runnerUpRides[stopIndex] });
    }
  }
  return boardings;
}

/** Returns a scan for each pattern that passes a labelled stop and is not avoided. */
function prepareScans(query: Query, labels: LabelTable, direction: SearchDirection): PatternScan[] {
  return findLabelledPatterns(query.index, labels)
    .filter((pattern) => !query.avoidedRouteIds.includes(pattern.route.id))
    .map((pattern) => {
      const boardings = collectBoardings(pattern, labels);
      if (direction < 0) boardings.reverse();
      return { pattern, curve: query.fareTable.getPricing(pattern.route), direction, boardings };
    });
}

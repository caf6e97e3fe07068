import { WALK_COST_PER_M } from '../cost';
import type { Query } from '../query';
import { collectBoardings } from './boardings';
import { joinRides } from './joinRides';
import type { LabelTable } from './labelTable';
import { buildLowestCurve, estimateRemainingCosts, findShortestAccessM } from './lowerBounds';
import { scanPattern, type PatternScan } from './scanPattern';
import type { Candidate, SearchDirection } from './types';
import { labelAccessWalks, labelTransferWalks } from './walkLabels';

function prepareScans(query: Query, labels: LabelTable, direction: SearchDirection): PatternScan[] {
  return query.index.patterns
    .filter((pattern) => !query.avoidedRouteIds.includes(pattern.route.id))
    .map((pattern) => ({
      pattern,
      curve: pattern.pricing[query.ridePreference],
      direction,
      boardings: collectBoardings(pattern, labels, direction),
    }))
    .filter((scan) => scan.boardings.length > 0);
}

function sortByCost(candidates: (Candidate | null)[]): Candidate[] {
  return candidates.filter((candidate) => candidate !== null).sort((a, b) => a.cost - b.cost);
}

/** For each scan, finds the cheapest trip in which its ride ends at one of `backwardLabels`. */
function connectScans(
  scans: PatternScan[],
  backwardLabels: LabelTable,
  costLimit: number,
): Candidate[] {
  return sortByCost(
    scans.map((scan) => {
      const rides = scanPattern(scan, backwardLabels.bestCosts, costLimit);
      return joinRides(rides, scan.direction, backwardLabels, costLimit);
    }),
  );
}

/**
 * Searches from both endpoints and yields trips of one, two, then three rides, each group
 * cheapest first. `getCostLimit` is read between groups, so that what the caller keeps from one
 * group prunes the next.
 */
export function* findCandidates(query: Query, getCostLimit: () => number): Generator<Candidate> {
  const { index, from, to } = query;
  const accessLabels = labelAccessWalks(index, from.walkTree.nearbyStops);
  const egressLabels = labelAccessWalks(index, to.walkTree.nearbyStops);
  const firstScans = prepareScans(query, accessLabels, 1);
  if (firstScans.length === 0) return;
  yield* connectScans(firstScans, egressLabels, getCostLimit());

  const costLimit = getCostLimit();
  const lowestCurve = buildLowestCurve(
    index.patterns.map(({ pricing }) => pricing[query.ridePreference]),
  );
  const lowestWalkCost = (findShortestAccessM(from) + findShortestAccessM(to)) * WALK_COST_PER_M;
  if (lowestWalkCost + 2 * lowestCurve.baseCost >= costLimit) return;
  const costsToDestination = estimateRemainingCosts(index.stops, to, lowestCurve);
  const costsToOrigin = estimateRemainingCosts(index.stops, from, lowestCurve);
  const lastScans = prepareScans(query, egressLabels, -1);
  const firstRides = firstScans.map((scan) => scanPattern(scan, costsToDestination, costLimit));
  const lastRides = lastScans.map((scan) => scanPattern(scan, costsToOrigin, costLimit));
  const forwardLabels = labelTransferWalks(index, firstRides);
  const backwardLabels = labelTransferWalks(index, lastRides);
  yield* sortByCost([
    ...firstRides.map((rides) => joinRides(rides, 1, backwardLabels, costLimit)),
    ...lastRides.map((rides) => joinRides(rides, -1, forwardLabels, costLimit)),
  ]);

  if (lowestWalkCost + 3 * lowestCurve.baseCost >= getCostLimit()) return;
  yield* connectScans(prepareScans(query, forwardLabels, 1), backwardLabels, getCostLimit());
}

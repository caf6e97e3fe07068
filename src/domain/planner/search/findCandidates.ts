import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { computeRideCost, RIDE_COST_PER_M, UNREACHABLE_COST, type CostCurve } from '../cost';
import { CELL_RADIUS_M } from '../network/stops';
import type { Pattern } from '../network/types';
import type { Query } from '../query';
import { createRide, measureDetourRatio } from '../ride';
import { createAccessFrontier, createTransferFrontier } from './frontier';
import { enforceLoopGuard, scanPattern } from './scanPattern';
import type { Boarding, Candidate, Frontier, SearchRide } from './types';

/** Refinement does not take a trip from under this ratio to over the loop guard. */
const SAFE_DETOUR_RATIO = 2.3;

export interface SearchBounds {
  rideCount: number;
  costLimit: number;
  /** How much more than the cheapest a candidate may cost. */
  costMargin: number;
}

/** Returns a curve below the cost of covering any distance in `rideCount` rides. */
function buildLowestCurve({ fareTable: { lowestCurve } }: Query, rideCount: number): CostCurve {
  return {
    baseCost: rideCount * lowestCurve.baseCost,
    baseDistanceM: rideCount * lowestCurve.baseDistanceM,
    fareCostPerM: lowestCurve.fareCostPerM,
  };
}

/** For each cell, the least that it costs to reach a frontier's endpoint in `rideCount` rides. */
function estimateRemainingCosts(query: Query, { endpoint }: Frontier, rideCount: number): number[] {
  const curve = buildLowestCurve(query, rideCount);
  const { position, shortestWalkM } = endpoint;
  const walkCost = shortestWalkM * query.walkCostPerM;
  return query.index.cells.map((cell) => {
    const rideM =
      Math.round(measurePlanarDistanceM(cell, position)) - CELL_RADIUS_M - shortestWalkM;
    return computeRideCost(curve, rideM) + walkCost;
  });
}

/**
 * Returns how much further than to the nearest stop a trip can walk at either end and still meet
 * the bounds. It is negative if no such trip exists.
 */
function estimateWalkSlackM(query: Query, { rideCount, costLimit }: SearchBounds): number {
  const { from, to, walkCostPerM, maxTotalWalkM } = query;
  const walkM = from.shortestWalkM + to.shortestWalkM;
  if (walkM === Infinity) return -Infinity;

  const curve = buildLowestCurve(query, rideCount);
  const rideM = measurePlanarDistanceM(from.position, to.position) - walkM;
  const costSlack = costLimit - computeRideCost(curve, rideM) - walkM * walkCostPerM;
  // A metre walked can save a metre ridden.
  const netWalkCostPerM = Math.max(1, walkCostPerM - RIDE_COST_PER_M - curve.fareCostPerM);
  return Math.min(costSlack / netWalkCostPerM, maxTotalWalkM - walkM);
}

function listBoardablePatterns({ index, avoidedRouteIds }: Query, frontier: Frontier): Pattern[] {
  return index.patterns.filter(
    ({ route, patternIndex }) =>
      frontier.patternCosts[patternIndex] < UNREACHABLE_COST && !avoidedRouteIds.includes(route.id),
  );
}

/** Returns the rides that lead to `lastRide`, in search order. */
function traceRides(lastRide: SearchRide | undefined): SearchRide[] {
  return lastRide ? traceRides(lastRide.start.previous).concat(lastRide) : [];
}

function buildCandidate(ride: SearchRide, opposite: Boarding): Candidate {
  const searchRides = traceRides(ride).concat(traceRides(opposite.previous).reverse());
  const rides = searchRides.map(({ scan: { pattern, direction }, start, end }) =>
    direction > 0 ? createRide(pattern, start.stop, end) : createRide(pattern, end, start.stop),
  );
  return {
    rides: ride.scan.direction > 0 ? rides : rides.reverse(),
    walkM: searchRides.reduce((walkM, { start }) => walkM + start.walkM, opposite.walkM),
    cost: ride.cost + opposite.cost,
  };
}

/** Returns the cheapest trip under `costLimit` that continues one of `rides` into `opposite`. */
function joinRides(rides: SearchRide[], opposite: Frontier, costLimit: number): Candidate | null {
  const { stopCosts, cellCosts } = opposite;
  let best: { ride: SearchRide; boarding: Boarding } | undefined;
  let bestCost = costLimit;

  function tryRide(unguardedRide: SearchRide): void {
    const { end } = unguardedRide;
    const ride = enforceLoopGuard(unguardedRide, bestCost - cellCosts[end.cellIndex]);
    const boarding =
      ride &&
      opposite.findBoarding(end, bestCost - ride.cost, ride.route, ride.start.previous?.route);
    if (!boarding) return;
    best = { ride, boarding };
    bestCost = ride.cost + boarding.cost;
  }

  // The best join with no transfer walk is quick to find, and rules out most walks.
  let directRide: SearchRide | null = null;
  let directCost = costLimit;
  for (let index = 0; index < rides.length; index++) {
    const cost = rides[index].cost + stopCosts[rides[index].end.stopIndex];
    if (cost >= directCost) continue;
    directRide = rides[index];
    directCost = cost;
  }
  if (directRide) tryRide(directRide);

  for (let index = 0; index < rides.length; index++) {
    if (rides[index].cost + cellCosts[rides[index].end.cellIndex] < bestCost) tryRide(rides[index]);
  }
  return best ? buildCandidate(best.ride, best.boarding) : null;
}

/** Advances the searches from both endpoints until one ride is left between them. */
function advanceFrontiers(query: Query, bounds: SearchBounds, walkSlackM: number): Frontier[] {
  const sortBySize = (first: Frontier, second: Frontier): Frontier[] =>
    listBoardablePatterns(query, first).length <= listBoardablePatterns(query, second).length
      ? [first, second]
      : [second, first];

  let [smaller, larger] = sortBySize(
    createAccessFrontier(query, 1, walkSlackM),
    createAccessFrontier(query, -1, walkSlackM),
  );
  for (let rideCount = 1; rideCount < bounds.rideCount; rideCount++) {
    const remainingRideCount = bounds.rideCount - smaller.rideCount - 1;
    const remainingCosts = estimateRemainingCosts(query, larger, remainingRideCount);
    const ridesByPattern = listBoardablePatterns(query, smaller).map((pattern) =>
      scanPattern(query, smaller, pattern, { remainingCosts, costLimit: bounds.costLimit }),
    );
    [smaller, larger] = sortBySize(createTransferFrontier(query, smaller, ridesByPattern), larger);
  }
  // A scan is quickest from an endpoint, whose boardings need no transfer.
  return smaller.rideCount > 0 && larger.rideCount === 0 ? [larger, smaller] : [smaller, larger];
}

/** Returns the cheapest trip through each pattern that has one within `bounds`, cheapest first. */
export function findCandidates(query: Query, bounds: SearchBounds): Candidate[] {
  const walkSlackM = estimateWalkSlackM(query, bounds);
  if (walkSlackM < 0) return [];

  const [frontier, opposite] = advanceFrontiers(query, bounds, walkSlackM);
  const candidates: Candidate[] = [];
  let { costLimit } = bounds;

  function addCandidate(rides: SearchRide[], target: Frontier): boolean {
    const candidate = joinRides(rides, target, costLimit);
    if (!candidate) return false;
    candidates.push(candidate);
    if (query.allowsDetour || measureDetourRatio(candidate.rides) < SAFE_DETOUR_RATIO) {
      costLimit = Math.min(costLimit, candidate.cost + bounds.costMargin);
    }
    return true;
  }

  // The most promising patterns come first, so that the limit falls early.
  const estimateCost = ({ patternIndex }: Pattern): number =>
    frontier.patternCosts[patternIndex] + opposite.patternCosts[patternIndex];
  const patterns = listBoardablePatterns(query, frontier)
    .filter((pattern) => estimateCost(pattern) < costLimit)
    .sort((a, b) => estimateCost(a) - estimateCost(b));
  const ridesByPattern: SearchRide[][] = [];
  for (const pattern of patterns) {
    if (estimateCost(pattern) + query.fareTable.lowestCurve.baseCost >= costLimit) break;
    const remainingCosts = opposite.cellCosts;
    const rides = scanPattern(query, frontier, pattern, { remainingCosts, costLimit });
    if (addCandidate(rides, opposite)) ridesByPattern.push(rides);
  }

  // The trips above differ in one ride. These differ in the ride beside it.
  if (opposite.ridesByPattern.length > 1 && ridesByPattern.length > 0) {
    const transfers = createTransferFrontier(query, frontier, ridesByPattern);
    opposite.ridesByPattern.forEach((rides) => addCandidate(rides, transfers));
  }
  return candidates.filter(({ cost }) => cost <= costLimit).sort((a, b) => a.cost - b.cost);
}

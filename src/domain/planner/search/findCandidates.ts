import { UNREACHABLE_COST } from '../cost';
import type { Pattern } from '../network/types';
import type { Query } from '../query';
import { createRide, measureDetourRatio } from '../ride';
import { createAccessFrontier, createTransferFrontier } from './frontier';
import {
  estimateRemainingCosts,
  estimateWalkSlackM,
  listBoardablePatterns,
  restrictToLastRide,
} from './lowerBounds';
import { createScan, enforceLoopGuard, scanPattern, type ScanBounds } from './scanPattern';
import type { Boarding, Candidate, Frontier, PatternScan, SearchBounds, SearchRide } from './types';

/** Refinement does not take a trip from under this ratio to over the loop guard. */
const SAFE_DETOUR_RATIO = 2.3;

/** This many candidates usually fill a list of options. */
const SUFFICIENT_CANDIDATE_COUNT = 6;

/** The best patterns at one end, to which the other end's alternatives connect. */
const RESCANNED_PATTERN_COUNT = 3;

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

/** Returns the frontier one ride and one transfer beyond `frontier`. */
function advanceFrontier(query: Query, frontier: Frontier, bounds: ScanBounds): Frontier {
  const { patternCosts } = frontier;
  const scans = listBoardablePatterns(query, frontier)
    .sort((a, b) => patternCosts[a.patternIndex] - patternCosts[b.patternIndex])
    .flatMap((pattern) => createScan(query, frontier, pattern, bounds) ?? []);
  return createTransferFrontier(query, frontier, scans, bounds);
}

/** Returns two frontiers with one ride left between them. The first is the quicker to scan. */
function buildFrontiers(query: Query, bounds: SearchBounds, walkSlackM: number): Frontier[] {
  const { rideCount, costLimit } = bounds;
  const [smaller, larger] = [
    createAccessFrontier(query, 1, walkSlackM),
    createAccessFrontier(query, -1, walkSlackM),
  ].sort((a, b) => listBoardablePatterns(query, a).length - listBoardablePatterns(query, b).length);
  if (rideCount === 1) return [smaller, larger];

  function advanceToLastRide(frontier: Frontier, opposite: Frontier): Frontier {
    const straightLineCosts = estimateRemainingCosts(query, opposite, rideCount - 1);
    const remainingCosts = restrictToLastRide(query, opposite, straightLineCosts);
    return advanceFrontier(query, frontier, { remainingCosts, costLimit });
  }
  if (rideCount === 2) return [larger, advanceToLastRide(smaller, larger)];

  const remainingCosts = estimateRemainingCosts(query, larger, rideCount - 1);
  const advanced = advanceFrontier(query, smaller, { remainingCosts, costLimit });
  return [advanced, advanceToLastRide(larger, advanced)];
}

/** Where there are many trips to choose from, a third of the margin holds enough of them. */
function computeCostLimit(costs: number[], { costMargin }: SearchBounds): number {
  costs.sort((a, b) => a - b);
  const lastNeededCost = costs[SUFFICIENT_CANDIDATE_COUNT - 1] ?? UNREACHABLE_COST;
  return Math.min(
    costs[0] + costMargin,
    Math.max(costs[0] + Math.round(costMargin / 3), lastNeededCost),
  );
}

/** Returns the cheapest trip through each pattern that has one within `bounds`, cheapest first. */
export function findCandidates(query: Query, bounds: SearchBounds): Candidate[] {
  const walkSlackM = estimateWalkSlackM(query, bounds);
  if (walkSlackM < 0) return [];

  const [frontier, opposite] = buildFrontiers(query, bounds, walkSlackM);
  const candidates = new Map<PatternScan, Candidate>();
  /** The costs of the candidates that will pass the loop guard. Only these lower the limit. */
  const safeCosts: number[] = [];
  let { costLimit } = bounds;

  function joinScan(scan: PatternScan, target: Frontier): void {
    const rides = scanPattern(scan, { remainingCosts: target.cellCosts, costLimit });
    const candidate = joinRides(rides, target, costLimit);
    if (!candidate) return;
    candidates.set(scan, candidate);
    if (!query.allowsDetour && measureDetourRatio(candidate.rides) > SAFE_DETOUR_RATIO) return;
    safeCosts.push(candidate.cost);
    costLimit = Math.min(costLimit, computeCostLimit(safeCosts, bounds));
  }

  // The most promising patterns come first, so that the limit falls early.
  const estimateCost = ({ patternIndex }: Pattern): number =>
    frontier.patternCosts[patternIndex] + opposite.patternCosts[patternIndex];
  const patterns = listBoardablePatterns(query, frontier)
    .filter((pattern) => estimateCost(pattern) < costLimit)
    .sort((a, b) => estimateCost(a) - estimateCost(b));
  for (const pattern of patterns) {
    if (estimateCost(pattern) + query.fareTable.lowestCurve.baseCost >= costLimit) break;
    const scan = createScan(query, frontier, pattern, {
      remainingCosts: opposite.cellCosts,
      costLimit,
    });
    if (scan) joinScan(scan, opposite);
  }

  // The trips above differ in their ride at one end. These differ at the other.
  const needsAlternatives = bounds.costMargin > 0 && query.maxTotalWalkM === Infinity;
  if (needsAlternatives && bounds.rideCount === 2 && opposite.scans.length > 1) {
    const scans = [...candidates]
      .sort(([, a], [, b]) => a.cost - b.cost)
      .slice(0, RESCANNED_PATTERN_COUNT)
      .map(([scan]) => scan);
    const scanBounds = { remainingCosts: opposite.cellCosts, costLimit };
    const transfers = createTransferFrontier(query, frontier, scans, scanBounds);
    opposite.scans.forEach((scan) => joinScan(scan, transfers));
  }
  return [...candidates.values()]
    .filter(({ cost }) => cost <= costLimit)
    .sort((a, b) => a.cost - b.cost);
}

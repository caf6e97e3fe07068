import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { computeRideCost, RIDE_COST_PER_M, WALK_COST_PER_M, type CostCurve } from '../cost';
import type { Query } from '../query';
import { createRide } from '../ride';
import {
  advanceFrontier,
  countBoardings,
  createFrontier,
  scanFrontier,
  type Frontier,
  type RideSet,
} from './frontier';
import type { LabelTable } from './labels';
import { enforceLoopGuard } from './scanPattern';
import type { Candidate, SearchRide } from './types';

/** Returns a curve below the cost of covering any distance in `rideCount` rides. */
function buildLowestCurve({ index, fareTable }: Query, rideCount: number): CostCurve {
  const curves = index.patterns.map((pattern) => fareTable.getPricing(pattern.route));
  return {
    baseCost: rideCount * Math.min(...curves.map((curve) => curve.baseCost)),
    baseDistanceM: rideCount * Math.max(...curves.map((curve) => curve.baseDistanceM)),
    fareCostPerM: Math.min(...curves.map((curve) => curve.fareCostPerM)),
  };
}

/** For each stop, the least that it costs to reach a frontier's endpoint in `rideCount` rides. */
function estimateRemainingCosts({ query, endpoint }: Frontier, rideCount: number): number[] {
  const curve = buildLowestCurve(query, rideCount);
  const { position, shortestWalkM } = endpoint;
  const walkCost = shortestWalkM * WALK_COST_PER_M;
  const { stops } = query.index;
  const costs = new Array<number>(stops.length);
  for (let stopIndex = 0; stopIndex < stops.length; stopIndex++) {
    const rideM = Math.round(measurePlanarDistanceM(stops[stopIndex], position)) - shortestWalkM;
    costs[stopIndex] = computeRideCost(curve, rideM) + walkCost;
  }
  return costs;
}

/**
 * Returns how much further than to the nearest stop a trip of `rideCount` rides can walk at either
 * end and still cost under `costLimit`. It is negative if no such trip exists.
 */
function estimateWalkSlackM(query: Query, rideCount: number, costLimit: number): number {
  const { from, to } = query;
  const curve = buildLowestCurve(query, rideCount);
  const walkM = from.shortestWalkM + to.shortestWalkM;
  const rideM = measurePlanarDistanceM(from.position, to.position) - walkM;
  const costSlack = costLimit - computeRideCost(curve, rideM) - walkM * WALK_COST_PER_M;
  // A metre walked can save a metre ridden.
  return costSlack / Math.max(1, WALK_COST_PER_M - RIDE_COST_PER_M - curve.fareCostPerM);
}

/** A ride and the ride of the opposite search that continues it, if any. */
interface Join {
  ride: SearchRide;
  oppositeRide: SearchRide | undefined;
  cost: number;
}

function sharesRoute(ride: SearchRide, other: SearchRide | undefined): boolean {
  return !!other && (ride.route === other.route || ride.start.previous?.route === other.route);
}

/** Joins `ride` to the cheapest label at its end that repeats none of its routes. */
function joinRide(ride: SearchRide, labels: LabelTable): Join | null {
  const { stopIndex } = ride.end;
  const bestRide = labels.bestRides[stopIndex];
  if (!sharesRoute(ride, bestRide)) {
    return { ride, oppositeRide: bestRide, cost: ride.cost + labels.bestCosts[stopIndex] };
  }
  const runnerUpRide = labels.runnerUpRides[stopIndex];
  if (!runnerUpRide || sharesRoute(ride, runnerUpRide)) return null;
  return { ride, oppositeRide: runnerUpRide, cost: ride.cost + labels.runnerUpCosts[stopIndex] };
}

/** Returns the rides that lead to `lastRide`, in search order. */
function traceRides(lastRide: SearchRide | undefined): Candidate['rides'] {
  if (!lastRide) return [];
  const { scan, start, end } = lastRide;
  const ride =
    scan.direction > 0
      ? createRide(scan.pattern, start.stop, end)
      : createRide(scan.pattern, end, start.stop);
  return traceRides(start.previous).concat(ride);
}

/**
 * Returns the cheapest trip under `costLimit` that continues one of `rides` with a label of the
 * search from the opposite endpoint.
 */
function joinRides(
  rides: SearchRide[],
  oppositeLabels: LabelTable,
  costLimit: number,
): Candidate | null {
  let best: Join | null = null;
  let bestCost = costLimit;
  for (let index = 0; index < rides.length; index++) {
    const maxRideCost = bestCost - oppositeLabels.bestCosts[rides[index].end.stopIndex];
    if (rides[index].cost >= maxRideCost) continue;
    const ride = enforceLoopGuard(rides[index], maxRideCost);
    const join = ride && joinRide(ride, oppositeLabels);
    if (!join || join.cost >= bestCost) continue;
    best = join;
    bestCost = join.cost;
  }
  if (!best) return null;

  const tripRides = traceRides(best.ride).concat(traceRides(best.oppositeRide).reverse());
  return { rides: best.ride.scan.direction > 0 ? tripRides : tripRides.reverse(), cost: bestCost };
}

export const RIDE_COUNTS = [1, 2, 3] as const;
export type RideCount = (typeof RIDE_COUNTS)[number];

interface Search {
  /** The frontier with fewer boardings, which is the cheaper one to advance without a bound. */
  smaller: Frontier;
  larger: Frontier;
  getCostLimit: () => number;
}

/** Returns the cheapest trip through each pattern of `rideSet`, cheapest first. */
function joinFrontier(rideSet: RideSet, opposite: Frontier, costLimit: number): Candidate[] {
  return rideSet.ridesByPattern
    .flatMap((rides) => joinRides(rides, opposite.labels, costLimit) ?? [])
    .sort((a, b) => a.cost - b.cost);
}

function* connectByOneRide({ smaller, larger, getCostLimit }: Search): Generator<Candidate> {
  const rideSet = scanFrontier(smaller, larger.labels.bestCosts, getCostLimit());
  yield* joinFrontier(rideSet, larger, getCostLimit());
}

function* connectByTwoRides({ smaller, larger, getCostLimit }: Search): Generator<Candidate> {
  const smallerRides = scanFrontier(smaller, estimateRemainingCosts(larger, 1), getCostLimit());
  const transfers = advanceFrontier(smallerRides, getCostLimit());
  const largerRides = scanFrontier(larger, transfers.labels.bestCosts, getCostLimit());
  yield* joinFrontier(largerRides, transfers, getCostLimit());
  // The trips above differ in their route at one end. These differ at the other.
  yield* joinFrontier(smallerRides, advanceFrontier(largerRides, getCostLimit()), getCostLimit());
}

function* connectByThreeRides({ smaller, larger, getCostLimit }: Search): Generator<Candidate> {
  function advanceToward(frontier: Frontier, opposite: Frontier): Frontier {
    const rideSet = scanFrontier(frontier, estimateRemainingCosts(opposite, 2), getCostLimit());
    return advanceFrontier(rideSet, getCostLimit());
  }
  yield* connectByOneRide({
    smaller: advanceToward(smaller, larger),
    larger: advanceToward(larger, smaller),
    getCostLimit,
  });
}

const CONNECTORS = { 1: connectByOneRide, 2: connectByTwoRides, 3: connectByThreeRides };

/**
 * Yields trips of `rideCount` rides, starting with the cheapest. `getCostLimit` may fall as the
 * caller keeps trips, which prunes the rest of the search.
 */
export function* findCandidates(
  query: Query,
  rideCount: RideCount,
  getCostLimit: () => number,
): Generator<Candidate> {
  if (query.from.shortestWalkM === Infinity || query.to.shortestWalkM === Infinity) return;
  const walkSlackM = estimateWalkSlackM(query, rideCount, getCostLimit());
  if (walkSlackM < 0) return;

  const frontiers = [createFrontier(query, 1, walkSlackM), createFrontier(query, -1, walkSlackM)];
  const [smaller, larger] = frontiers.sort((a, b) => countBoardings(a) - countBoardings(b));
  yield* CONNECTORS[rideCount]({ smaller, larger, getCostLimit });
}

import type { Query } from '../query';
import {
  advanceFrontier,
  countBoardings,
  createFrontier,
  scanFrontier,
  type Frontier,
  type RideSet,
} from './frontier';
import { joinRides } from './joinRides';
import { estimateRemainingCosts, estimateWalkSlackM } from './lowerBounds';
import type { Candidate } from './types';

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

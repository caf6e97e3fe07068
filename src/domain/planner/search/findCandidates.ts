import { sumBy } from '@/domain/sumBy';

import { MAX_ACCESS_WALK_M, MAX_TRANSFER_WALK_M } from '../limits';
import type { Query, QueryEndpoint } from '../query';
import { joinRides } from './joinRides';
import type { LabelTable } from './labelTable';
import { estimateRemainingCosts, estimateSpareWalkM } from './lowerBounds';
import { prepareScans } from './prepareScans';
import { scanPattern } from './scanPattern';
import type { Candidate, SearchDirection, SearchRide } from './types';
import { labelAccessWalks, labelTransferWalks } from './walkLabels';

/** The stops that the search from one endpoint has reached. */
interface Frontier {
  endpoint: QueryEndpoint;
  direction: SearchDirection;
  labels: LabelTable;
}

interface Search {
  query: Query;
  /** The frontier that fewer routes pass, which is the cheaper one to extend. */
  quiet: Frontier;
  busy: Frontier;
  getCostLimit: () => number;
}

/** Returns, for each pattern that `frontier` reaches, its rides that can lead to a trip. */
function scanFrontier(
  { query, getCostLimit }: Search,
  frontier: Frontier,
  remainingCosts: number[],
): SearchRide[][] {
  const scans = prepareScans(query, frontier.labels, frontier.direction);
  return scans.map((scan) => scanPattern(scan, remainingCosts, getCostLimit()));
}

/** Returns the cheapest trip on each pattern, cheapest first. */
function joinPatterns(
  search: Search,
  ridesByPattern: SearchRide[][],
  labels: LabelTable,
): Candidate[] {
  return ridesByPattern
    .flatMap((rides) => joinRides(rides, labels, search.getCostLimit()) ?? [])
    .sort((a, b) => a.cost - b.cost);
}

function labelTransfers(
  search: Search,
  ridesByPattern: SearchRide[][],
  remainingCosts: number[],
): LabelTable {
  return labelTransferWalks(
    search.query.index,
    ridesByPattern,
    remainingCosts,
    search.getCostLimit(),
    MAX_TRANSFER_WALK_M + search.query.walkSlackM,
  );
}

function* findOneRideTrips(search: Search): Generator<Candidate> {
  const { quiet, busy } = search;
  yield* joinPatterns(search, scanFrontier(search, quiet, busy.labels.bestCosts), busy.labels);
}

function* findTwoRideTrips(search: Search): Generator<Candidate> {
  const { query, quiet, busy } = search;
  const estimates = estimateRemainingCosts(query, busy.endpoint, 1);
  const quietRides = scanFrontier(search, quiet, estimates);
  const quietLabels = labelTransfers(search, quietRides, estimates);
  const busyRides = scanFrontier(search, busy, quietLabels.bestCosts);
  yield* joinPatterns(search, busyRides, quietLabels);
  yield* joinPatterns(search, quietRides, labelTransfers(search, busyRides, quietLabels.bestCosts));
}

function* findThreeRideTrips(search: Search): Generator<Candidate> {
  function extendByOneRide(frontier: Frontier, opposite: Frontier): Frontier {
    const estimates = estimateRemainingCosts(search.query, opposite.endpoint, 2);
    const rides = scanFrontier(search, frontier, estimates);
    return { ...frontier, labels: labelTransfers(search, rides, estimates) };
  }
  const { quiet, busy } = search;
  yield* findOneRideTrips({
    ...search,
    quiet: extendByOneRide(quiet, busy),
    busy: extendByOneRide(busy, quiet),
  });
}

const SEARCHES_BY_RIDE_COUNT = { 1: findOneRideTrips, 2: findTwoRideTrips, 3: findThreeRideTrips };

export const RIDE_COUNTS = [1, 2, 3] as const;
export type RideCount = (typeof RIDE_COUNTS)[number];

/**
 * Yields trips of `rideCount` rides, starting with the cheapest. `getCostLimit` may fall as the
 * caller keeps trips, which prunes the rest of the search.
 */
export function* findCandidates(
  query: Query,
  rideCount: RideCount,
  getCostLimit: () => number,
): Generator<Candidate> {
  const { index, from, to } = query;
  if (from.shortestWalkM === Infinity || to.shortestWalkM === Infinity) return;
  const spareWalkM = estimateSpareWalkM(query, rideCount, getCostLimit());
  if (spareWalkM < 0) return;

  const createFrontier = (endpoint: QueryEndpoint, direction: SearchDirection): Frontier => ({
    endpoint,
    direction,
    labels: labelAccessWalks(
      index,
      endpoint.walkTree.nearbyStops,
      Math.min(endpoint.shortestWalkM + spareWalkM, MAX_ACCESS_WALK_M + query.walkSlackM),
    ),
  });
  const countPatternStops = ({ labels }: Frontier): number =>
    sumBy(labels.stopIndexes, (stopIndex) => index.stops[stopIndex].patternStops.length);
  const [quiet, busy] = [createFrontier(from, 1), createFrontier(to, -1)].sort(
    (a, b) => countPatternStops(a) - countPatternStops(b),
  );
  yield* SEARCHES_BY_RIDE_COUNT[rideCount]({ query, quiet, busy, getCostLimit });
}

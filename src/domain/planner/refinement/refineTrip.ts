import { measurePlanarDistanceM } from '@/domain/geo/projection';
import type { Walk } from '@/domain/walking/walkModel';

import { computeRideCost, WALK_COST_PER_M } from '../cost';
import { MAX_ACCESS_WALK_M, MAX_TRANSFER_WALK_M, MIN_WALK_M } from '../limits';
import { SAMPLE_SPACING_M } from '../network/sampleTrack';
import type { Query } from '../query';
import { isRideAllowed, type Ride } from '../ride';
import { moveToClosestApproach, moveToward, trimRoadsideWalk, type Connection } from './connection';

const EMPTY_WALK: Walk = {
  distanceM: 0,
  geometry: [],
  isStraightLine: true,
  getManeuvers: () => [],
};

/** A trip with exact boarding and alighting points. */
export interface RefinedTrip {
  rides: Ride[];
  /** The walk before each ride, then the walk to the destination. A negligible walk is 0 m. */
  walks: Walk[];
}

interface MeasuredConnection extends Connection {
  walk: Walk | null;
  /** Infinite if the connection breaks a rule. */
  cost: number;
}

function findConnectionWalk(
  { index, from, to }: Query,
  { before, after }: Connection,
): Walk | null {
  const start = before?.alight ?? from.position;
  const end = after?.board ?? to.position;
  if (measurePlanarDistanceM(start, end) < MIN_WALK_M) return EMPTY_WALK;
  const { unproject } = index.projection;
  if (!before) return from.walkTree.findWalkTo(unproject(end));
  if (!after) return to.walkTree.findWalkFrom(unproject(start));
  // A walk slightly over the limit may yet be trimmed to fit.
  const maxDistanceM = MAX_TRANSFER_WALK_M + SAMPLE_SPACING_M;
  return index.walkRouter.findWalk(unproject(start), unproject(end), maxDistanceM);
}

function computeAllowedRideCost(query: Query, ride: Ride | null): number {
  if (!ride) return 0;
  if (!isRideAllowed(ride.board, ride.alight, ride.distanceM)) return Infinity;
  return computeRideCost(query.fareTable.getPricing(ride.pattern.route), ride.distanceM);
}

function measureConnection(query: Query, connection: Connection): MeasuredConnection {
  const { before, after } = connection;
  const rideCost = computeAllowedRideCost(query, before) + computeAllowedRideCost(query, after);
  const walk = rideCost < Infinity ? findConnectionWalk(query, connection) : null;
  const maxWalkM = before && after ? MAX_TRANSFER_WALK_M : MAX_ACCESS_WALK_M;
  const walkCost = walk && walk.distanceM <= maxWalkM ? walk.distanceM * WALK_COST_PER_M : Infinity;
  return { before, after, walk, cost: rideCost + walkCost };
}

function shortenWalk(query: Query, connection: MeasuredConnection): Connection {
  const { before, after, walk } = connection;
  if (walk && !walk.isStraightLine)
    return trimRoadsideWalk(connection, walk, query.index.projection);
  if (before && after) return moveToClosestApproach(before, after);
  return moveToward(connection, before ? query.to.position : query.from.position);
}

function refineConnection(query: Query, connection: Connection): MeasuredConnection {
  const original = measureConnection(query, connection);
  if (original.walk === EMPTY_WALK) return original;
  const shortened = measureConnection(query, shortenWalk(query, original));
  return shortened.cost < original.cost ? shortened : original;
}

/**
 * Moves each boarding and alighting from its stop to the best point nearby, because a jeepney
 * stops anywhere. Returns null if an exactly measured walk exceeds its limit.
 */
export function refineTrip(query: Query, candidateRides: Ride[]): RefinedTrip | null {
  const trip: RefinedTrip = { rides: [], walks: [] };
  let currentRide: Ride | null = null;
  for (const nextRide of [...candidateRides, null]) {
    const { before, after, walk, cost } = refineConnection(query, {
      before: currentRide,
      after: nextRide,
    });
    if (!walk || cost === Infinity) return null;
    if (before) trip.rides.push(before);
    trip.walks.push(walk);
    currentRide = after;
  }
  return trip;
}

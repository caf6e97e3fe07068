import type { LatLng } from '@/domain/geo/coordinates';
import { measurePlanarDistanceM, type PlanarPoint, type Projection } from '@/domain/geo/projection';
import type { Walk } from '@/domain/walking/walkModel';

import { computeRideCost } from '../cost';
import { MAX_TRANSFER_WALK_M, MIN_WALK_M } from '../limits';
import { SAMPLE_SPACING_M } from '../network/buildTracks';
import { projectOntoTrack } from '../network/trackGeometry';
import type { TrackPoint } from '../network/types';
import type { Query } from '../query';
import { canBoardAt, createRide, isRideAllowed, type Ride } from '../ride';

/** A street vertex this close to a route's path is on the route's street. */
const ROADSIDE_DISTANCE_M = 25;
const CLOSEST_APPROACH_ITERATIONS = 3;

/** The rides on either side of one walk. Null stands for the trip's origin or destination. */
interface RidePair {
  before: Ride | null;
  after: Ride | null;
}

function projectNear(ride: Ride, anchor: TrackPoint, target: PlanarPoint): TrackPoint {
  return projectOntoTrack(ride.pattern.track, target, anchor, SAMPLE_SPACING_M);
}

function moveAlighting(ride: Ride, target: PlanarPoint): Ride {
  return createRide(ride.pattern, ride.board, projectNear(ride, ride.alight, target));
}

/** Keeps the boarding as it is if `board` is too near a stand. */
function setBoarding(ride: Ride, board: TrackPoint): Ride {
  return canBoardAt(ride.pattern.track, board)
    ? createRide(ride.pattern, board, ride.alight)
    : ride;
}

function moveBoarding(ride: Ride, target: PlanarPoint): Ride {
  return setBoarding(ride, projectNear(ride, ride.board, target));
}

/** Slides the alighting and the boarding along their tracks to the points nearest `target`. */
function moveToward({ before, after }: RidePair, target: PlanarPoint): RidePair {
  return {
    before: before && moveAlighting(before, target),
    after: after && moveBoarding(after, target),
  };
}

/** Slides a transfer to where its two tracks come closest, by projecting each onto the other. */
function moveToClosestApproach(before: Ride, after: Ride): RidePair {
  const pair = { before, after };
  for (let iteration = 0; iteration < CLOSEST_APPROACH_ITERATIONS; iteration++) {
    const { board } = pair.after;
    pair.before = moveAlighting(pair.before, board);
    pair.after = moveBoarding(pair.after, pair.before.alight);
    if (pair.after.board === board) break;
  }
  return pair;
}

/** Follows `path` from `anchor` and returns the point where it leaves the ride's street. */
function findDivergencePoint(
  ride: Ride,
  anchor: TrackPoint,
  path: LatLng[],
  projection: Projection,
): TrackPoint {
  let divergencePoint = anchor;
  for (let index = 1; index < path.length; index++) {
    const vertex = projection.project(path[index]);
    const trackPoint = projectNear(ride, divergencePoint, vertex);
    if (measurePlanarDistanceM(vertex, trackPoint) > ROADSIDE_DISTANCE_M) break;
    divergencePoint = trackPoint;
  }
  return divergencePoint;
}

/** Removes the parts of a street walk that run alongside the ride before or after it. */
function trimRoadsideWalk(
  { before, after }: RidePair,
  walk: Walk,
  projection: Projection,
): RidePair {
  const reversedPath = [...walk.geometry].reverse();
  return {
    before:
      before &&
      createRide(
        before.pattern,
        before.board,
        findDivergencePoint(before, before.alight, walk.geometry, projection),
      ),
    after:
      after &&
      setBoarding(after, findDivergencePoint(after, after.board, reversedPath, projection)),
  };
}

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

interface MeasuredRidePair extends RidePair {
  walk: Walk | null;
  /** Infinite if a ride or the walk breaks a rule. */
  cost: number;
}

function findWalkBetween({ index, from, to }: Query, { before, after }: RidePair): Walk | null {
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

function measureRidePair(query: Query, pair: RidePair): MeasuredRidePair {
  const { before, after } = pair;
  const rideCost = computeAllowedRideCost(query, before) + computeAllowedRideCost(query, after);
  const walk = rideCost < Infinity ? findWalkBetween(query, pair) : null;
  const endpoint = before ? query.to : query.from;
  const maxWalkM = before && after ? MAX_TRANSFER_WALK_M : endpoint.maxWalkM;
  const walkCost =
    walk && walk.distanceM <= maxWalkM ? walk.distanceM * query.walkCostPerM : Infinity;
  return { before, after, walk, cost: rideCost + walkCost };
}

function shortenWalk(query: Query, pair: MeasuredRidePair): RidePair {
  const { before, after, walk } = pair;
  if (walk && !walk.isStraightLine) return trimRoadsideWalk(pair, walk, query.index.projection);
  if (before && after) return moveToClosestApproach(before, after);
  return moveToward(pair, before ? query.to.position : query.from.position);
}

function refineRidePair(query: Query, pair: RidePair): MeasuredRidePair {
  const original = measureRidePair(query, pair);
  if (original.walk === EMPTY_WALK) return original;
  const { before, after } = shortenWalk(query, original);
  if (before?.alight === pair.before?.alight && after?.board === pair.after?.board) return original;
  const shortened = measureRidePair(query, { before, after });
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
    const { before, after, walk, cost } = refineRidePair(query, {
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

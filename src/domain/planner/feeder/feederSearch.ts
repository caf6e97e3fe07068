/**
 * A tricycle costs the same per metre as a walk, plus a constant. It therefore enters the planner's
 * search as a walk that is `TRICYCLE_BOARDING_M` longer than its road.
 */
import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { measurePlanarDistanceM } from '@/domain/geo/projection';
import type { Walk, WalkTree } from '@/domain/walking/walkModel';

import { WALK_COST_PER_M } from '../cost';
import { MIN_WALK_M } from '../limits';
import { buildLegs, buildWalkLeg } from '../options/buildOption';
import { buildEndpointWaypoint } from '../options/waypoints';
import { createQueryEndpoint, resolveEndpoint, type Query, type QueryEndpoint } from '../query';
import { findTrips } from '../selection/findTrips';
import type { Trip } from '../selection/trip';
import { isRideLeg } from '../tripOption';
import type { FeederLeg, Leg, Waypoint } from '../types';
import { buildDriveTree, findDrive, type Drive } from './drives';
import { buildDriveLegs } from './feederLegs';

const MAX_FEEDER_WALK_M = 1500;

/** The walk that costs as much as one more jeep ride at the base fare: 23 points. */
const TRICYCLE_BOARDING_M = 2300;

/** A tricycle ride up to this long is worth offering beside a trip of lower cost. */
export const MAX_SHORT_TRICYCLE_M = 3000;

export interface FeederTrip {
  legs: Leg[];
  /** The search cost. */
  cost: number;
}

interface TricycleAccess extends Walk {
  drive: Drive;
}

function isTricycleAccess(walk: Walk): walk is TricycleAccess {
  return 'drive' in walk;
}

function toTricycleAccess(drive: Drive | null): TricycleAccess | null {
  return (
    drive && {
      ...drive,
      drive,
      distanceM: TRICYCLE_BOARDING_M + drive.costM,
      getManeuvers: () => [],
    }
  );
}

function reverseDrive(drive: Drive | null): Drive | null {
  return drive && { ...drive, geometry: [...drive.geometry].reverse() };
}

function isStopUsable({ index, avoidedRouteIds }: Query, stopIndex: number): boolean {
  return index.stops[stopIndex].patternStops.some(
    ({ patternIndex }) => !avoidedRouteIds.includes(index.patterns[patternIndex].route.id),
  );
}

function canWalkToRoute(query: Query, { walkTree, maxWalkM }: QueryEndpoint): boolean {
  const { stopIndexes, distancesM } = walkTree.nearbyStops;
  return stopIndexes.some(
    (stopIndex, index) => distancesM[index] <= maxWalkM && isStopUsable(query, stopIndex),
  );
}

/** Extends `endpoint` by tricycle to stops up to `slackM` further by road than the nearest. */
function addTricycle(query: Query, endpoint: QueryEndpoint, slackM: number): QueryEndpoint {
  const { place, walkTree, maxWalkM } = endpoint;
  const { costsByStop, findDriveTo } = buildDriveTree(query.index, {
    root: toLatLng(place),
    isStopUsable: (stopIndex) => isStopUsable(query, stopIndex),
    slackM,
  });

  const distancesByStop = new Map<number, number>();
  costsByStop.forEach((costM, stopIndex) => {
    distancesByStop.set(stopIndex, Math.round(TRICYCLE_BOARDING_M + costM));
  });
  walkTree.nearbyStops.distancesM.forEach((walkM, index) => {
    if (walkM <= maxWalkM) distancesByStop.set(walkTree.nearbyStops.stopIndexes[index], walkM);
  });

  const limitWalk = (walk: Walk | null): Walk | null =>
    walk && walk.distanceM <= maxWalkM ? walk : null;
  const tree: WalkTree = {
    ...walkTree,
    nearbyStops: {
      stopIndexes: [...distancesByStop.keys()],
      distancesM: [...distancesByStop.values()],
    },
    findWalkTo: (point) =>
      limitWalk(walkTree.findWalkTo(point)) ?? toTricycleAccess(findDriveTo(point)),
    findWalkFrom: (point) =>
      limitWalk(walkTree.findWalkFrom(point)) ?? toTricycleAccess(reverseDrive(findDriveTo(point))),
  };
  return createQueryEndpoint(query.index, place, tree, Infinity);
}

function toFeederTrip(query: Query, trip: Trip): FeederTrip {
  const legs = buildLegs(query, trip).flatMap((leg, index, { length }) => {
    const isFirst = index === 0;
    const walk = trip.walks[isFirst ? 0 : trip.walks.length - 1];
    if ((!isFirst && index < length - 1) || !isTricycleAccess(walk)) return leg;
    const { from, to } = leg;
    const purpose = isFirst ? 'access' : 'egress';
    return buildDriveLegs(query.index, walk.drive, { from, to, purpose, connection: null });
  });
  return { legs, cost: trip.metrics.cost };
}

/** Checks whether a long walk could replace the ride of `trip` that is next to `endpoint`. */
function hasWalkableRide(trip: FeederTrip, { place }: QueryEndpoint): boolean {
  const isNear = (point: Waypoint): boolean =>
    measureDistanceM(toLatLng(place), toLatLng(point)) <= MAX_FEEDER_WALK_M;
  const rides = trip.legs.filter(isRideLeg);
  return rides.filter((ride) => isNear(ride.from) || isNear(ride.to)).length > 1;
}

function findJeepTrips(query: Query): FeederTrip[] {
  const endpoints = [query.from, query.to];
  // A tricycle that went over half the way further might as well go all the way.
  const maxSlackM = measurePlanarDistanceM(query.from.position, query.to.position) / 2;

  function searchBetween([from, to]: QueryEndpoint[]): FeederTrip[] {
    const extendedQuery = { ...query, from, to };
    return findTrips(extendedQuery).map((trip) => toFeederTrip(extendedQuery, trip));
  }

  function allowLongWalk({ place }: QueryEndpoint): QueryEndpoint {
    return resolveEndpoint(query.index, place, MAX_FEEDER_WALK_M);
  }

  const tricycleEndpoints = endpoints.map((endpoint) =>
    canWalkToRoute(query, endpoint)
      ? endpoint
      : addTricycle(query, endpoint, Math.min(TRICYCLE_BOARDING_M, maxSlackM)),
  );
  const trips = searchBetween(tricycleEndpoints);

  const walkEndpoints = endpoints.map((endpoint, index) => {
    const mayGain =
      trips.length === 0 || !canWalkToRoute(query, endpoint) || hasWalkableRide(trips[0], endpoint);
    const extended = mayGain && allowLongWalk(endpoint);
    return extended && canWalkToRoute(query, extended) ? extended : tricycleEndpoints[index];
  });
  if (walkEndpoints.some((endpoint) => !tricycleEndpoints.includes(endpoint))) {
    trips.push(...searchBetween(walkEndpoints));
  }
  if (trips.length > 0) return trips;

  // The nearest routes do not connect in three rides.
  return searchBetween(endpoints.map((endpoint) => addTricycle(query, endpoint, maxSlackM)));
}

/**
 * Returns trips between the endpoints of `query` by jeep, tricycle and longer walks, in no
 * particular order. A leg that covers the whole way gets `purpose`.
 */
export function findFeederTrips(query: Query, purpose: FeederLeg['purpose']): FeederTrip[] {
  const { index } = query;
  const distanceM = measurePlanarDistanceM(query.from.position, query.to.position);
  if (distanceM < MIN_WALK_M) return [{ legs: [], cost: 0 }];

  const trips = findJeepTrips(query);
  const from = buildEndpointWaypoint(query.from.place);
  const to = buildEndpointWaypoint(query.to.place);
  const points = [from, to].map(toLatLng);

  const walk =
    distanceM <= MAX_FEEDER_WALK_M &&
    index.walkRouter.buildWalkTree(points[0], MAX_FEEDER_WALK_M).findDirectWalk(points[1]);
  if (walk) {
    const legs = [buildWalkLeg(walk, { from, to, purpose })];
    trips.push({ legs, cost: walk.distanceM * WALK_COST_PER_M });
    if (walk.distanceM <= query.from.maxWalkM) return trips;
  }

  const breakEvenM =
    Math.min(...trips.map((trip) => trip.cost)) / WALK_COST_PER_M - TRICYCLE_BOARDING_M;
  const drive = findDrive(index, 'tricycle', points, Math.max(breakEvenM, MAX_SHORT_TRICYCLE_M));
  if (drive) {
    const legs = buildDriveLegs(index, drive, { from, to, purpose, connection: null });
    trips.push({ legs, cost: (TRICYCLE_BOARDING_M + drive.costM) * WALK_COST_PER_M });
  }
  return trips;
}

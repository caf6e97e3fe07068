import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { UNREACHABLE_COST, WALK_COST_PER_M } from '../cost';
import { MAX_ACCESS_WALK_M, MIN_WALK_M } from '../limits';
import { buildLegs, buildWalkLeg } from '../options/buildOption';
import { buildEndpointWaypoint } from '../options/waypoints';
import { resolveEndpoint, type Query, type QueryEndpoint } from '../query';
import { ALTERNATIVE_MARGIN, findTrips } from '../selection/findTrips';
import type { Trip } from '../selection/trip';
import { isRideLeg } from '../tripOption';
import type { FeederLeg, Leg, Waypoint } from '../types';
import { findDriveWithin, reverseDrive } from './drives';
import { buildTricycleLegs, type LegEnds } from './feederLegs';
import {
  addTricycle,
  canWalkToRoute,
  isTricycleAccess,
  TRICYCLE_BOARDING_M,
} from './tricycleEndpoint';

const MAX_FEEDER_WALK_M = 1500;

/** A tricycle ride up to this long is worth offering beside a trip of lower cost. */
export const MAX_SHORT_TRICYCLE_M = 3000;

export interface FeederTrip {
  legs: Leg[];
  /** The search cost. */
  cost: number;
}

function toFeederTrip(query: Query, trip: Trip): FeederTrip {
  const legs = buildLegs(query, trip).flatMap((leg, index, { length }) => {
    const isFirst = index === 0;
    const walk = trip.walks[isFirst ? 0 : trip.walks.length - 1];
    if ((!isFirst && index < length - 1) || !isTricycleAccess(walk)) return leg;
    const { from, to } = leg;
    const purpose = isFirst ? 'access' : 'egress';
    return buildTricycleLegs(query.index, walk.drive, { from, to, purpose });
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

function getLowestCost(trips: FeederTrip[]): number {
  return Math.min(...trips.map((trip) => trip.cost));
}

/** Returns the trips between two extended endpoints that can compete with `knownTrips`. */
function findJeepTrips(
  query: Query,
  [from, to]: QueryEndpoint[],
  knownTrips: FeederTrip[],
): FeederTrip[] {
  const extendedQuery = { ...query, from, to };
  const costLimit = Math.min(getLowestCost(knownTrips) + ALTERNATIVE_MARGIN, UNREACHABLE_COST);
  return findTrips(extendedQuery, costLimit).map((trip) => toFeederTrip(extendedQuery, trip));
}

/** Replaces each of `endpoints` by a long walk, where that could beat the cheapest of `knownTrips`. */
function findLongWalkTrips(
  query: Query,
  endpoints: QueryEndpoint[],
  knownTrips: FeederTrip[],
): FeederTrip[] {
  const walkEndpoints = endpoints.map((endpoint) => {
    const hasTricycle = endpoint !== query.from && endpoint !== query.to;
    if (!hasTricycle && knownTrips.length > 0 && !hasWalkableRide(knownTrips[0], endpoint))
      return endpoint;
    const walkEndpoint = resolveEndpoint(query.index, endpoint.place, MAX_FEEDER_WALK_M);
    return canWalkToRoute(query, walkEndpoint) ? walkEndpoint : endpoint;
  });
  const hasLongWalk = walkEndpoints.some((endpoint) => !endpoints.includes(endpoint));
  return hasLongWalk ? findJeepTrips(query, walkEndpoints, knownTrips) : [];
}

function findDirectWalk({ index }: Query, ends: LegEnds): FeederTrip[] {
  const [from, to] = [ends.from, ends.to].map(toLatLng);
  if (measureDistanceM(from, to) > MAX_FEEDER_WALK_M) return [];
  const walk = index.walkRouter.findDirectWalk(from, to, MAX_FEEDER_WALK_M);
  if (!walk) return [];
  return [{ legs: [buildWalkLeg(walk, ends)], cost: walk.distanceM * WALK_COST_PER_M }];
}

/** Returns a tricycle for the whole way, if it is short or costs less than `knownTrips`. */
function findDirectTricycle(query: Query, ends: LegEnds, knownTrips: FeederTrip[]): FeederTrip[] {
  const { index } = query;
  const [from, to] = [ends.from, ends.to].map(toLatLng);
  const breakEvenM = getLowestCost(knownTrips) / WALK_COST_PER_M - TRICYCLE_BOARDING_M;
  const maxCostM = Math.max(breakEvenM, MAX_SHORT_TRICYCLE_M);
  // A search that starts in the countryside reaches its limit before the dense streets.
  const drive = canWalkToRoute(query, query.from)
    ? reverseDrive(findDriveWithin(index, 'tricycle', [to, from], maxCostM))
    : findDriveWithin(index, 'tricycle', [from, to], maxCostM);
  if (!drive) return [];
  const cost = (TRICYCLE_BOARDING_M + drive.costM) * WALK_COST_PER_M;
  return [{ legs: buildTricycleLegs(index, drive, ends), cost }];
}

/**
 * Returns trips between the endpoints of `query` by jeep, tricycle and longer walks, in no
 * particular order. `purpose` is `direct` unless a connection covers the other part of the way.
 */
export function findFeederTrips(query: Query, purpose: FeederLeg['purpose']): FeederTrip[] {
  const distanceM = measurePlanarDistanceM(query.from.position, query.to.position);
  if (distanceM < MIN_WALK_M) return [{ legs: [], cost: 0 }];

  const endpoints = [query.from, query.to];
  const [from, to] = endpoints.map(({ place }) => buildEndpointWaypoint(place));
  const walks = findDirectWalk(query, { from, to, purpose });
  if (getLowestCost(walks) <= MAX_ACCESS_WALK_M * WALK_COST_PER_M) return walks;

  // A tricycle that went over half the way further might as well go all the way.
  const maxSlackM = distanceM / 2;
  const nearestEndpoints = endpoints.map((endpoint) =>
    canWalkToRoute(query, endpoint)
      ? endpoint
      : addTricycle(query, endpoint, Math.min(TRICYCLE_BOARDING_M, maxSlackM)),
  );
  const repeatsFailedSearch =
    purpose === 'direct' && nearestEndpoints.every((endpoint) => endpoints.includes(endpoint));
  const trips = repeatsFailedSearch ? [] : findJeepTrips(query, nearestEndpoints, []);
  trips.push(...findLongWalkTrips(query, nearestEndpoints, [...trips, ...walks]), ...walks);
  const directTricycles = findDirectTricycle(query, { from, to, purpose }, trips);
  if (trips.length > 0) return [...trips, ...directTricycles];

  // The nearest routes do not connect, so a tricycle may reach others at either end.
  const distantEndpoints = endpoints.map((endpoint) => addTricycle(query, endpoint, maxSlackM));
  return [...findJeepTrips(query, distantEndpoints, directTricycles), ...directTricycles];
}

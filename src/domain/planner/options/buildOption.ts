import { addLazyProperty, sumBy } from '@/domain/collections';
import { computeFare, computeFareQuote } from '@/domain/fares/computeFare';
import type { Walk } from '@/domain/walking/walkModel';

import { estimateRideDurationMin, estimateWalkDurationMin } from '../duration';
import { getVerticesBetween } from '../network/trackGeometry';
import type { Query } from '../query';
import { getRouteSequenceId, isDetour, type Ride } from '../ride';
import type { Trip } from '../selection/trip';
import type { Leg, RideLeg, RouteRide, TripOption, WalkLeg } from '../types';
import { findPassedLandmarks } from './rideLandmarks';
import { findRideTerminals } from './terminals';
import { buildBoardingWaypoint, buildDropOffWaypoint, buildEndpointWaypoint } from './waypoints';

function buildRouteRide({ index, fareTable }: Query, ride: Ride): RouteRide {
  const { pattern, board, alight, distanceM } = ride;
  const { unproject } = index.projection;
  const { fareRules } = fareTable.getPricing(pattern.route);
  const vertices = getVerticesBetween(pattern.track, board, alight);
  return {
    route: pattern.route,
    distanceM,
    geometry: [unproject(board)].concat(vertices, [unproject(alight)]),
    faresByVehicle: Object.fromEntries(
      fareRules.map((rule) => [rule.vehicleKind, computeFareQuote(rule, distanceM)]),
    ),
    isFareEstimated: fareRules.some((rule) => rule.isEstimated),
    ...findRideTerminals(ride),
  };
}

function buildRideLeg(query: Query, ride: Ride, substitutes: Ride[]): RideLeg {
  const { pattern, distanceM } = ride;
  const { fareRule } = query.fareTable.getPricing(pattern.route);
  const routeRide = buildRouteRide(query, ride);
  const interchangeableRides = substitutes.map((substitute) => buildRouteRide(query, substitute));
  const leg: Omit<RideLeg, 'passedLandmarks'> = {
    ...routeRide,
    kind: 'ride',
    from: buildBoardingWaypoint(query.index, ride),
    to: buildDropOffWaypoint(query.index, ride, routeRide.geometry, query.to.place),
    durationMin: estimateRideDurationMin(distanceM),
    interchangeableRides,
    vehicleKind: fareRule.vehicleKind,
    fare: computeFare(fareRule, distanceM, 'regular'),
    // Each vehicle kind is priced by the first route that offers it.
    faresByVehicle: interchangeableRides.reduce(
      (fares, other) => ({ ...other.faresByVehicle, ...fares }),
      routeRide.faresByVehicle,
    ),
  };
  return addLazyProperty(leg, 'passedLandmarks', () =>
    findPassedLandmarks(query.index, leg.geometry, [leg.from.label, leg.to.label]),
  );
}

function getWalkPurpose(
  before: RideLeg | undefined,
  after: RideLeg | undefined,
): WalkLeg['purpose'] {
  if (before) return after ? 'transfer' : 'egress';
  return after ? 'access' : 'direct';
}

export function buildWalkLeg(
  walk: Walk,
  { from, to, purpose }: Pick<WalkLeg, 'from' | 'to' | 'purpose'>,
): WalkLeg {
  const distanceM = Math.round(walk.distanceM);
  const leg: Omit<WalkLeg, 'maneuvers'> = {
    kind: 'walk',
    from,
    to,
    distanceM,
    durationMin: estimateWalkDurationMin(distanceM),
    geometry: walk.geometry,
    purpose,
    isStraightLine: walk.isStraightLine,
  };
  return addLazyProperty(leg, 'maneuvers', () => walk.getManeuvers(from.roadside?.bearingDeg));
}

export function buildLegs(query: Query, trip: Trip): Leg[] {
  const rideLegs = trip.rides.map((ride, index) =>
    buildRideLeg(query, ride, trip.interchangeableRides[index]),
  );
  const legs: Leg[] = [];
  trip.walks.forEach((walk, index) => {
    if (walk.distanceM > 0) {
      const from = rideLegs[index - 1]?.to ?? buildEndpointWaypoint(query.from.place);
      const to = rideLegs[index]?.from ?? buildEndpointWaypoint(query.to.place);
      const purpose = getWalkPurpose(rideLegs[index - 1], rideLegs[index]);
      legs.push(buildWalkLeg(walk, { from, to, purpose }));
    }
    if (index < rideLegs.length) legs.push(rideLegs[index]);
  });
  return legs;
}

/** The trip that walks least may ride further on the same routes as another option. */
function buildOptionId({ rides }: Trip, reason: TripOption['reason']): string {
  if (rides.length === 0) return 'walk';
  return `${reason === 'leastWalking' ? reason : 'ride'}:${getRouteSequenceId(rides)}`;
}

export function buildOption(query: Query, trip: Trip, reason: TripOption['reason']): TripOption {
  const legs = buildLegs(query, trip);
  const { rideCount, rideM, walkM, fare, score } = trip.metrics;
  return {
    id: buildOptionId(trip, reason),
    from: query.from.place,
    to: query.to.place,
    legs,
    rides: rideCount,
    totalKm: (rideM + walkM) / 1000,
    walkM,
    fare,
    durationMin: sumBy(legs, (leg) => leg.durationMin),
    score,
    isRecommended: reason === 'recommended',
    reason,
    isDetour: isDetour(trip.rides),
  };
}

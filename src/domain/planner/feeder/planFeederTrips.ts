import { sumBy } from '@/domain/collections';
import type { Connection } from '@/domain/dataset/types';
import { toLatLng } from '@/domain/geo/coordinates';
import { measureDistanceM } from '@/domain/geo/distance';
import { measurePlanarDistanceM } from '@/domain/geo/projection';

import { COST_PER_POINT, WALK_COST_PER_M } from '../cost';
import { MAX_ACCESS_WALK_M, MAX_DETOUR_RATIO } from '../limits';
import { buildEndpointWaypoint } from '../options/waypoints';
import { avoidUnconfirmedRoutes, resolveEndpoint, type Query, type QueryEndpoint } from '../query';
import { isFeederLeg, isRideLeg, isWalkLeg } from '../tripOption';
import type { Endpoint, Leg, TripOption, Waypoint } from '../types';
import { findDrive } from './drives';
import { addApproachLegs, buildFeederLeg } from './feederLegs';
import { findFeederTrips, type FeederTrip } from './feederSearch';
import { isConfirmed, measureWalkM, selectFeederTrips, sumDistancesM } from './selectFeederTrips';

/** An endpoint this near a connection's place is on its grounds. */
const CONNECTION_RADIUS_M = 600;

/**
 * A shuttle's fare is shared among more riders. Neither mode has a boarding cost, so that a
 * connection that people are known to use beats a slightly shorter tricycle ride.
 */
const CONNECTION_COST_PER_M: Record<Connection['mode'], number> = {
  tricycle: WALK_COST_PER_M,
  shuttle: 0.6 * WALK_COST_PER_M,
};

/** The legs of a connection, if one is used, and the point from which the rest is planned. */
interface TripEnd extends FeederTrip {
  connection: Connection | null;
  endpoint: QueryEndpoint;
}

function toWaypoint({ name, lat, lng }: Connection['place']): Waypoint {
  return buildEndpointWaypoint({ label: name, lat, lng, source: 'search' });
}

/** Returns the legs between the endpoint at `side` and `pickup`, in travel order. */
function buildConnectionLegs(
  query: Query,
  side: Endpoint,
  connection: Connection,
  pickup: Waypoint,
): Leg[] {
  const { index } = query;
  const { mode } = connection;
  const pin = buildEndpointWaypoint(query[side].place);
  // A tricycle goes to the rider's own pin.
  const terminus = { tricycle: pin, shuttle: toWaypoint(connection.place) }[mode];
  const [from, to] = side === 'from' ? [terminus, pickup] : [pickup, terminus];
  const drive = findDrive(index, mode, [from, to].map(toLatLng));

  const purpose = side === 'from' ? 'access' : 'egress';
  const leg = buildFeederLeg(index, drive, { from, to, purpose }, connection);
  return addApproachLegs(index, leg, side === 'from' ? [pin, pickup] : [pickup, pin]);
}

function buildConnectionEnd(query: Query, side: Endpoint, connection: Connection): TripEnd {
  const pickup = toWaypoint(connection.pickup);
  const legs = buildConnectionLegs(query, side, connection, pickup);
  return {
    legs,
    connection,
    cost: sumDistancesM(legs) * CONNECTION_COST_PER_M[connection.mode],
    endpoint: resolveEndpoint(query.index, pickup, MAX_ACCESS_WALK_M),
  };
}

/** Puts the legs of `start` before `legs`. A hired tricycle drives on in place of a first walk. */
function prependStart(query: Query, start: TripEnd, legs: Leg[]): Leg[] {
  const firstLeg = legs.at(0);
  return start.connection?.mode === 'tricycle' && firstLeg && isWalkLeg(firstLeg)
    ? [...buildConnectionLegs(query, 'from', start.connection, firstLeg.to), ...legs.slice(1)]
    : [...start.legs, ...legs];
}

function listTripEnds(query: Query, side: Endpoint): TripEnd[] {
  const endpoint = query[side];
  const connectionEnds = (query.index.dataset.connections ?? [])
    .filter(
      ({ place }) =>
        measureDistanceM(toLatLng(place), toLatLng(endpoint.place)) <= CONNECTION_RADIUS_M,
    )
    .map((connection) => buildConnectionEnd(query, side, connection));
  return [{ legs: [], cost: 0, connection: null, endpoint }, ...connectionEnds];
}

function changesTricycles(legs: Leg[]): boolean {
  const isTricycle = (leg: Leg): boolean => isFeederLeg(leg) && leg.mode === 'tricycle';
  const vehicles = legs.filter((leg) => !isWalkLeg(leg));
  return vehicles.slice(1).some((leg, index) => isTricycle(leg) && isTricycle(vehicles[index]));
}

function joinTripEnds(query: Query, start: TripEnd, end: TripEnd): FeederTrip[] {
  if (start.legs.length + end.legs.length === 0) return findFeederTrips(query, 'direct');

  // A connection does not apply where it leads away from the other endpoint.
  const maxRemainingM =
    MAX_DETOUR_RATIO * measurePlanarDistanceM(query.from.position, query.to.position) -
    sumDistancesM([...start.legs, ...end.legs]);
  const [from, to] = [start.endpoint, end.endpoint];
  if (measurePlanarDistanceM(from.position, to.position) > maxRemainingM) return [];

  const trips = findFeederTrips({ ...query, from, to }, end.legs.length > 0 ? 'access' : 'egress')
    .filter(({ legs }) => sumDistancesM(legs) <= maxRemainingM)
    .map(({ legs, cost }) => ({
      legs: [...prependStart(query, start, legs), ...end.legs],
      cost: start.cost + cost + end.cost,
    }))
    .sort((a, b) => a.cost - b.cost);

  // A direct tricycle beats a change of tricycles, and so every trip that costs more than that.
  const changeIndex = trips.findIndex(({ legs }) => changesTricycles(legs));
  return changeIndex < 0 ? trips : trips.slice(0, changeIndex);
}

function findAllTrips(query: Query): FeederTrip[] {
  const ends = listTripEnds(query, 'to');
  return listTripEnds(query, 'from').flatMap((start) =>
    ends.flatMap((end) => joinTripEnds(query, start, end)),
  );
}

function getLegId(leg: Leg): string {
  switch (leg.kind) {
    case 'walk':
      return 'walk';
    case 'ride':
      return leg.route.id;
    case 'feeder':
      return leg.connection?.id ?? leg.mode;
  }
}

function buildFeederOption(query: Query, trip: FeederTrip, rank: number): TripOption {
  const { legs, cost } = trip;
  const rides = legs.filter(isRideLeg);
  return {
    id: `feeder-${rank}:${legs.map(getLegId).join('>')}`,
    from: query.from.place,
    to: query.to.place,
    legs,
    rides: rides.length,
    totalKm: sumDistancesM(legs) / 1000,
    walkM: measureWalkM(trip),
    fare: sumBy(rides, (ride) => ride.fare),
    durationMin: sumBy(legs, (leg) => leg.durationMin),
    score: Math.round(cost) / COST_PER_POINT,
    isRecommended: rank === 0,
    reason: null,
    isDetour: false,
  };
}

/** Plans up to three trips that exceed the ordinary limits at their ends, cheapest first. */
export function planFeederTrips(request: Query): TripOption[] {
  const query = { ...request, allowsDetour: false };
  const trips = findAllTrips(query);
  if (!trips.some(isConfirmed)) trips.push(...findAllTrips(avoidUnconfirmedRoutes(query)));
  return selectFeederTrips(trips).map((trip, rank) => buildFeederOption(query, trip, rank));
}

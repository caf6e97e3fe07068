import { sumBy } from '@/domain/collections';
import type { Connection } from '@/domain/dataset/types';

import { COST_PER_POINT } from '../cost';
import { MAX_ACCESS_WALK_M } from '../limits';
import { getAllRouteRides, isFeederLeg, isRideLeg, isWalkLeg } from '../tripOption';
import type { Leg } from '../types';
import { MAX_SHORT_TRICYCLE_M, type FeederTrip } from './feederSearch';

const MAX_FEEDER_OPTION_COUNT = 3;

/** Smaller differences than these are not a reason to choose a trip. */
const MIN_WALK_GAIN_M = 500;
const MIN_TRICYCLE_GAIN_M = 2000;

/** How much more than the best trip its backup on another jeep may cost. */
const BACKUP_MARGIN = 3 * COST_PER_POINT;

export function sumDistancesM(legs: Leg[]): number {
  return sumBy(legs, (leg) => leg.distanceM);
}

function listConnections({ legs }: FeederTrip): Connection[] {
  return legs.filter(isFeederLeg).flatMap((leg) => leg.connection ?? []);
}

export function measureWalkM({ legs }: FeederTrip): number {
  return sumDistancesM(legs.filter(isWalkLeg));
}

function measureTricycleM({ legs }: FeederTrip): number {
  return sumDistancesM(legs.filter(isFeederLeg).filter(({ mode }) => mode === 'tricycle'));
}

function countVehicles({ legs }: FeederTrip): number {
  return legs.filter((leg) => !isWalkLeg(leg)).length;
}

function hasShuttle(trip: FeederTrip): boolean {
  return listConnections(trip).some(({ mode }) => mode === 'shuttle');
}

/** Checks whether a rider could prefer `trip` to `other`. A shorter tricycle ride is cheaper. */
function hasGain(trip: FeederTrip, other: FeederTrip): boolean {
  const extraTricycleM = measureTricycleM(trip) - measureTricycleM(other);
  const extraVehicleCount = countVehicles(trip) - countVehicles(other);
  if (-extraTricycleM >= MIN_TRICYCLE_GAIN_M * Math.max(1, extraVehicleCount)) return true;
  const walksLess = measureWalkM(other) - measureWalkM(trip) >= MIN_WALK_GAIN_M;
  return (walksLess || extraVehicleCount < 0) && extraTricycleM <= MAX_SHORT_TRICYCLE_M;
}

function listRouteIds({ legs }: FeederTrip): string[] {
  const rides = legs.filter(isRideLeg).flatMap(getAllRouteRides);
  return rides.map(({ route }) => route.id);
}

export function isConfirmed({ legs }: FeederTrip): boolean {
  return legs.filter(isRideLeg).every(({ route }) => !route.isUnconfirmed);
}

function isBackup(trip: FeederTrip, best: FeederTrip): boolean {
  const bestRouteIds = listRouteIds(best);
  return (
    trip.cost <= best.cost + BACKUP_MARGIN &&
    isConfirmed(trip) &&
    trip.legs.filter(isRideLeg).some(({ route }) => !bestRouteIds.includes(route.id))
  );
}

function hasUnverifiedLongWalk({ legs }: FeederTrip): boolean {
  return legs
    .filter(isWalkLeg)
    .some((leg) => leg.isStraightLine && leg.distanceM > MAX_ACCESS_WALK_M);
}

/** Where people are known to take a vehicle, a long straight line probably crosses fields. */
function removeImplausibleWalks(trips: FeederTrip[]): FeederTrip[] {
  const verifiedTrips = trips.filter((trip) => !hasUnverifiedLongWalk(trip));
  return verifiedTrips.flatMap(listConnections).length > 0 ? verifiedTrips : trips;
}

function sortByCost(trips: FeederTrip[]): FeederTrip[] {
  return [...trips].sort((a, b) => a.cost - b.cost);
}

/** Returns the trips that are worth comparing, cheapest first. */
export function selectFeederTrips(candidates: FeederTrip[]): FeederTrip[] {
  const trips = sortByCost(removeImplausibleWalks(candidates));
  const cheapestByConnection = trips
    .flatMap(listConnections)
    .map((connection) => trips.find((trip) => listConnections(trip).includes(connection)));
  // The account of a shuttle may be out of date.
  const cheapestWithoutShuttle = trips.find((trip) => !hasShuttle(trip));
  const cheapestConfirmed = trips.find(isConfirmed);
  const selectedTrips = [
    ...new Set([trips.at(0), ...cheapestByConnection, cheapestConfirmed, cheapestWithoutShuttle]),
  ].filter((trip) => trip !== undefined);

  for (const trip of trips) {
    if (selectedTrips.every((other) => hasGain(trip, other))) selectedTrips.push(trip);
  }
  const backup = trips.find((trip) => isBackup(trip, trips[0]));
  if (backup && !selectedTrips.includes(backup)) selectedTrips.push(backup);
  return sortByCost(selectedTrips.slice(0, MAX_FEEDER_OPTION_COUNT));
}

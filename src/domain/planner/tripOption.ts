import { copyWithChanges, sumBy } from '@/domain/collections';
import type { RouteLine, VehicleKind } from '@/domain/dataset/types';
import type { PassengerType } from '@/domain/fares/types';
import { roundDistanceM } from '@/domain/geo/distance';

import type { FeederLeg, Leg, RideLeg, RouteRide, TripOption, WalkLeg } from './types';

export function isRideLeg(leg: Leg): leg is RideLeg {
  switch (leg.kind) {
    case 'ride':
      return true;
    case 'feeder':
    case 'walk':
      return false;
  }
}

export function getRideLegs(option: TripOption): RideLeg[] {
  return option.legs.filter(isRideLeg);
}

export function isWalkLeg(leg: Leg): leg is WalkLeg {
  switch (leg.kind) {
    case 'walk':
      return true;
    case 'ride':
    case 'feeder':
      return false;
  }
}

export function isFeederLeg(leg: Leg): leg is FeederLeg {
  switch (leg.kind) {
    case 'feeder':
      return true;
    case 'ride':
    case 'walk':
      return false;
  }
}

export function getFeederLegs(option: TripOption): FeederLeg[] {
  return option.legs.filter(isFeederLeg);
}

/** Returns the fare in pesos. Throws if the ride does not offer `vehicleKind`. */
export function getRideFare(
  ride: RideLeg,
  passengerType: PassengerType,
  vehicleKind: VehicleKind = ride.vehicleKind,
): number {
  const quote = ride.faresByVehicle[vehicleKind];
  if (!quote) throw new Error(`Route ${ride.route.id} does not offer vehicleKind ${vehicleKind}`);
  return quote[passengerType];
}

function getLegFare(leg: Leg, passengerType: PassengerType): number {
  switch (leg.kind) {
    case 'ride':
      return getRideFare(leg, passengerType);
    case 'feeder':
      // Unknown, so whatever shows the total must say that it excludes this fare.
      return 0;
    case 'walk':
      return 0;
  }
}

export function getTripFare(option: TripOption, passengerType: PassengerType): number {
  return sumBy(option.legs, (leg) => getLegFare(leg, passengerType));
}

/** Returns the sum of the rounded walks, so that the steps add up to the total beside them. */
export function getDisplayedWalkM(option: TripOption): number {
  return sumBy(option.legs.filter(isWalkLeg), (leg) => roundDistanceM(leg.distanceM));
}

/** Returns the planned ride of `leg`, then its interchangeable rides, of every vehicle kind. */
export function getAllRouteRides(leg: RideLeg): RouteRide[] {
  return [leg, ...leg.interchangeableRides];
}

/** Returns the rides of `leg` whose route offers `vehicleKind`. The first is the one to name. */
export function getRouteRides(leg: RideLeg, vehicleKind = leg.vehicleKind): RouteRide[] {
  return getAllRouteRides(leg).filter(({ route }) => route.vehicleKinds.includes(vehicleKind));
}

/** Returns the routes that can replace the named one, with the selected vehicle kind. */
export function getInterchangeableRoutes(leg: RideLeg): RouteLine[] {
  return getRouteRides(leg)
    .slice(1)
    .map((ride) => ride.route);
}

/** Returns the id of every route that the rider may take, interchangeable ones included. */
export function getOfferedRouteIds(option: TripOption): string[] {
  return getRideLegs(option).flatMap((leg) => getRouteRides(leg).map(({ route }) => route.id));
}

/**
 * Reprices `option` with `vehicleKind` on the leg at `legIndex`, if that leg offers it.
 * The id, score and geometry references are kept, so that nothing reorders or redraws.
 */
export function selectVehicle(
  option: TripOption,
  legIndex: number,
  vehicleKind: VehicleKind,
): TripOption {
  const legs = option.legs.map((leg, index) =>
    index === legIndex && isRideLeg(leg) && leg.faresByVehicle[vehicleKind]
      ? copyWithChanges(leg, { vehicleKind, fare: getRideFare(leg, 'regular', vehicleKind) })
      : leg,
  );
  return { ...option, legs, fare: getTripFare({ ...option, legs }, 'regular') };
}

import type { PassengerType } from '@/domain/fares/types';
import { getRideFare } from '@/domain/planner/tripOption';
import type { Leg, RideLeg, WalkLeg, Waypoint } from '@/domain/planner/types';
import type { WalkManeuver } from '@/domain/walking/types';

import { formatDistance, formatFare, formatRouteName } from './format';
import type { Translate } from './translate';

export function describeWaypoint(t: Translate, waypoint: Waypoint): string {
  return waypoint.label || t('steps.markedSpot');
}

/** Returns "Lacson Street, near Capitol Park", or as much of that as is known. */
export function describeWaypointAddress(t: Translate, waypoint: Waypoint): string {
  const { streetName, landmarkName } = waypoint;
  if (!streetName || !landmarkName) return describeWaypoint(t, waypoint);
  return `${streetName}, ${t('common.near', { landmark: landmarkName })}`;
}

export function describeWalk(t: Translate, walk: WalkLeg): string {
  const distance = formatDistance(walk.distanceM);
  if (walk.purpose === 'transfer') return t('steps.walkToTransfer', { distance });

  // A jeep is hailed from the roadside, so the street identifies a boarding point best.
  const boardingStreetName = walk.purpose === 'access' ? walk.to.streetName : null;
  return t('steps.walkTo', { distance, place: boardingStreetName ?? describeWaypoint(t, walk.to) });
}

function describeRide(t: Translate, ride: RideLeg, passengerType: PassengerType): string {
  const parameters = {
    route: formatRouteName(ride.route),
    place: describeWaypoint(t, ride.to),
    distance: formatDistance(ride.distanceM),
    fare: formatFare(getRideFare(ride, passengerType)),
  };
  return ride.towardTerminalName
    ? t('steps.rideToward', { ...parameters, terminal: ride.towardTerminalName })
    : t('steps.ride', parameters);
}

/** Returns the leg's instruction as one sentence. */
export function describeLeg(t: Translate, leg: Leg, passengerType: PassengerType): string {
  switch (leg.kind) {
    case 'feeder':
      return t(`steps.feederTo.${leg.mode}`, { place: describeWaypoint(t, leg.to) });
    case 'walk':
      return describeWalk(t, leg);
    case 'ride':
      return describeRide(t, leg, passengerType);
  }
}

/** Returns a sentence such as "Turn left at Capitol Park onto Lacson Street". */
export function describeManeuver(t: Translate, maneuver: WalkManeuver): string {
  const { landmarkName: landmark, streetName: street } = maneuver;
  const action = t(`steps.turn.${maneuver.turn}`, {
    heading: t(`steps.heading.${maneuver.heading}`),
  });
  const turn = landmark ? t('steps.turnAt', { turn: action, landmark }) : action;
  if (!street) return turn;

  return t(maneuver.turn === 'depart' ? 'steps.turnAlong' : 'steps.turnOnto', { turn, street });
}

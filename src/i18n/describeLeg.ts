import type { PassengerType } from '@/domain/fares/types';
import { isAroundCorner } from '@/domain/planner/options/crossings';
import { getRideFare, getRouteRides } from '@/domain/planner/tripOption';
import type { Leg, RideLeg, WalkLeg, Waypoint } from '@/domain/planner/types';

import { describeFeeder } from './describeFeeder';
import { formatRideDirection } from './describeStep';
import { describeWaypoint } from './describeWaypoint';
import {
  formatDistance,
  formatDuration,
  formatFare,
  formatMetres,
  formatRouteName,
} from './format';
import type { Translate } from './translate';

/** A jeep is hailed from the roadside, so a walk to one leads to its street. */
export function describeWalkTarget(t: Translate, waypoint: Waypoint): string {
  const { roadside } = waypoint;
  const { target, location } = describeWaypoint(t, waypoint);
  if (!roadside) return target;
  if (roadside.isStand) return t('steps.place.stand');
  return roadside.streetName ?? t('steps.place.road', { location });
}

export function describeWalk(t: Translate, walk: WalkLeg): string {
  // In metres at any length, so that the walks visibly add up to the trip's total.
  const distance = formatMetres(walk.distanceM);
  if (walk.purpose !== 'transfer') {
    return t('steps.walkTo', { distance, place: describeWalkTarget(t, walk.to) });
  }
  return t(isAroundCorner(walk) ? 'steps.walkAroundCorner' : 'steps.walkToTransfer', { distance });
}

function describeRide(t: Translate, ride: RideLeg, passengerType: PassengerType): string {
  const { landmark, crossStreetName } = ride.to.roadside;
  const { location, address } = describeWaypoint(t, ride.to);
  const isNameEnough = landmark?.relation === 'at' && !crossStreetName;
  return t('steps.ride', {
    route: `${formatRouteName(getRouteRides(ride)[0].route)} ${formatRideDirection(t, ride)}`,
    location: isNameEnough ? location : address,
    distance: formatDistance(ride.distanceM),
    fare: formatFare(getRideFare(ride, passengerType)),
  });
}

/** Returns the leg's instruction as one sentence. */
export function describeLeg(t: Translate, leg: Leg, passengerType: PassengerType): string {
  switch (leg.kind) {
    case 'walk':
      return describeWalk(t, leg);
    case 'ride':
      return describeRide(t, leg, passengerType);
    case 'feeder':
      return `${describeFeeder(t, leg)} (${formatDistance(leg.distanceM)})`;
  }
}

/** Returns a label for each figure of `leg` that is an estimate. */
export function listEstimateLabels(t: Translate, leg: Leg): string[] {
  switch (leg.kind) {
    case 'walk':
      return leg.isStraightLine ? [t('trip.straightLine')] : [];
    case 'ride': {
      const [{ route, isFareEstimated }] = getRouteRides(leg);
      const pathLabels = route.pathQuality === 'estimated' ? [t('trip.estimatedPath')] : [];
      return isFareEstimated ? [...pathLabels, t('trip.estimatedFare')] : pathLabels;
    }
    case 'feeder':
      return leg.isStraightLine ? [t('feeder.estimatedDistance')] : [];
  }
}

/** Returns "3.4 km · about 19 min". */
export function describeLegLength(t: Translate, { distanceM, durationMin }: Leg): string {
  const duration = t('trip.aboutDuration', { duration: formatDuration(t, durationMin) });
  return `${formatDistance(distanceM)} · ${duration}`;
}

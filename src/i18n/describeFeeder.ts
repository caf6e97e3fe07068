import type { FeederLeg } from '@/domain/planner/types';

import { describeWaypoint } from './describeWaypoint';
import { formatDistance } from './format';
import type { Translate } from './translate';

/** A nearer place is in sight, so its distance is left out. */
const MIN_STATED_PICKUP_DISTANCE_M = 100;

/** Returns a sentence such as "Take a tricycle to The Ruins". */
export function describeFeeder(t: Translate, feeder: FeederLeg): string {
  return t(`feeder.take.${feeder.mode}`, { place: describeWaypoint(t, feeder.to).target });
}

/** Says where to look for the vehicle. */
export function describePickup(t: Translate, { pickupHint, from, mode }: FeederLeg): string {
  switch (pickupHint.kind) {
    case 'connection':
      return t(`feeder.pickup.connection.${mode}`, {
        location: describeWaypoint(t, from).location,
      });
    case 'roadside':
      return t('feeder.pickup.roadside');
    case 'stand':
    case 'landmark': {
      const advice = t(`feeder.pickup.${pickupHint.kind}`, { name: pickupHint.name });
      if (pickupHint.distanceM < MIN_STATED_PICKUP_DISTANCE_M) return advice;
      return t('feeder.pickup.distance', {
        advice,
        distance: formatDistance(pickupHint.distanceM),
      });
    }
  }
}

/** Returns what to settle before boarding, then how old the account of a connection is. */
export function listFeederAdvice(t: Translate, feeder: FeederLeg): string[] {
  const advice = [t(`feeder.fareAdvice.${feeder.mode}`)];
  if (feeder.needsReturnArrangement) advice.push(t('feeder.arrangeReturn'));
  if (feeder.connection) advice.push(t('feeder.account', { year: feeder.connection.year }));
  return advice;
}

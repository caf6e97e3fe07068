import { getDepartureDirection } from '@/domain/guidance/direction';
import type { Step } from '@/domain/guidance/types';
import type { Leg, RideLeg, TripOption } from '@/domain/planner/types';

import { describeWalk, describeWaypoint, describeWaypointAddress } from './describeLeg';
import { formatRouteName } from './format';
import type { Translate } from './translate';

export function describeWalkTarget(t: Translate, leg: Leg): string {
  return t('guidance.walkTo', { place: describeWaypointAddress(t, leg.to) });
}

export function describeDropOff(t: Translate, leg: Leg): string {
  return t('trip.getOffAt', { place: describeWaypoint(t, leg.to) });
}

/** Returns a sentence such as "Going north, toward Bata". */
export function describeRideDirection(t: Translate, ride: RideLeg): string {
  const heading = t(`steps.heading.${getDepartureDirection(ride)}`);
  return ride.towardTerminalName
    ? t('guidance.directionToward', { heading, terminal: ride.towardTerminalName })
    : t('guidance.direction', { heading });
}

/** Summarises a step that has not started. */
export function describeUpcomingStep(t: Translate, step: Step, option: TripOption): string {
  switch (step.kind) {
    case 'walk':
      return describeWalk(t, step.leg);
    case 'wait':
      return t('trip.ride', { code: formatRouteName(step.leg.route) });
    case 'ride':
      return describeDropOff(t, step.leg);
    case 'arrival':
      return t('guidance.arriveAt', { place: option.to.label });
  }
}

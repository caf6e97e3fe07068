import { getDepartureDirection } from '@/domain/guidance/direction';
import type { Leg, RideLeg } from '@/domain/planner/types';

import { describeWaypoint } from './describeLeg';
import type { Translate } from './translate';

export function describeDropOff(t: Translate, leg: Leg): string {
  return t('trip.getOffAt', { place: describeWaypoint(t, leg.to) });
}

/** Returns a sentence such as "Toward Bata, leaving north". */
export function describeRideDirection(t: Translate, ride: RideLeg): string {
  const heading = t(`steps.heading.${getDepartureDirection(ride)}`);
  return ride.towardTerminalName
    ? t('guidance.directionToward', { heading, terminal: ride.towardTerminalName })
    : t('guidance.direction', { heading });
}

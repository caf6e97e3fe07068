import { toCardinalDirection } from '@/domain/geo/compass';
import { findBoardingApproach, startsWithCrossing } from '@/domain/planner/options/crossings';
import type { Roadside } from '@/domain/planner/options/waypointTypes';
import { getRouteRides } from '@/domain/planner/tripOption';
import type { Leg, RideLeg, WalkLeg } from '@/domain/planner/types';

import { describeWaypoint } from './describeWaypoint';
import { capitalizeText } from './format';
import type { Translate } from './translate';

/** Returns a sentence such as "Hail it near SM City, Rizal corner San Juan". */
export function describeBoarding(t: Translate, { from }: RideLeg): string {
  const location = describeWaypoint(t, from).address;
  return t(from.roadside.isStand ? 'steps.board' : 'steps.hail', { location });
}

export function describeDropOff(t: Translate, leg: Leg): string {
  return t('steps.getOff', { location: describeWaypoint(t, leg.to).location });
}

/** Returns a phrase such as "toward Fortune Towne, via Central Market". */
export function formatRideDirection(t: Translate, ride: RideLeg): string {
  const [{ towardTerminalName: terminal, viaTerminalNames }] = getRouteRides(ride);
  if (!terminal) {
    const heading = t(`steps.heading.${toCardinalDirection(ride.from.roadside.bearingDeg)}`);
    return t('steps.heads', { heading });
  }
  const direction = t('steps.toward', { terminal });
  const terminals = viaTerminalNames.filter((name) => name !== terminal).join(', ');
  return terminals ? t('steps.via', { direction, terminals }) : direction;
}

export function describeRideDirection(t: Translate, ride: RideLeg): string {
  return capitalizeText(formatRideDirection(t, ride));
}

function describeSideOfRoad(t: Translate, { landmark, bearingDeg }: Roadside): string {
  if (landmark?.relation === 'at' && landmark.side) {
    const key = landmark.side === 'right' ? 'steps.wait.beside' : 'steps.wait.opposite';
    return t(key, { landmark: landmark.name });
  }
  return t('steps.wait.onSide', {
    side: t(`steps.heading.${toCardinalDirection(bearingDeg + 90)}`),
    heading: t(`steps.heading.${toCardinalDirection(bearingDeg)}`),
  });
}

/** Returns advice such as "Cross the road. Wait opposite Robinsons". */
export function describeWhereToWait(
  t: Translate,
  ride: RideLeg,
  previousLeg: Leg | undefined,
): string {
  const { roadside } = ride.from;
  if (roadside.isStand) return t('steps.wait.atStand');
  const approach = findBoardingApproach(ride, previousLeg);
  const side = describeSideOfRoad(t, roadside);
  return approach ? `${t(`steps.approach.${approach}`)}. ${side}` : side;
}

/** Returns null unless `walk` begins on the far side of the jeep's road. */
export function describeCrossing(t: Translate, walk: WalkLeg): string | null {
  return startsWithCrossing(walk) ? t('steps.crossFirst') : null;
}
